import {act, screen} from '@testing-library/react-native';
import {Rect} from 'react-native-svg';

import {getRectCenter} from '@/shared/lib/geometry';
import {CORNER_FRESH, createGridStore} from '@dev/scenarios/sampleStores';
import {createEditorScenario} from '@dev/scenarios/storeScenarios';
import {
  dragOnCanvas,
  layOutCanvas,
  readStoredLayouts,
  startCanvasDrag,
} from '@dev/testing/editorActions';
import {
  advanceTimers,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

const EDITOR = createEditorScenario(CORNER_FRESH);
const A3_CENTER = {x: 18.5, y: 14.5};
const BELOW_A3_CENTER = {x: 18.5, y: 17.6};
const FRAME_MS = 17;

async function saveStore(services) {
  await pressButton('Save');
  return (await readStoredLayouts(services)).stores[0];
}

async function saveAndGetRect(services, aisleName) {
  const {aisles} = await saveStore(services);
  return aisles.find(aisle => aisle.name === aisleName).rect;
}

describe('dragging', () => {
  it('moves an aisle by whole cells', async () => {
    const services = await renderApp(EDITOR);

    await dragOnCanvas(CORNER_FRESH, A3_CENTER, BELOW_A3_CENTER);

    expect(await saveAndGetRect(services, 'A3')).toEqual({
      x: 17,
      y: 10,
      w: 3,
      h: 15,
    });
  });

  it('resizes the selected aisle by a corner', async () => {
    const services = await renderApp(EDITOR);
    await pressControl('radio', 'Aisle A3');

    await dragOnCanvas(CORNER_FRESH, {x: 20, y: 22}, {x: 21, y: 18});

    expect(await saveAndGetRect(services, 'A3')).toEqual({
      x: 17,
      y: 7,
      w: 4,
      h: 11,
    });
  });

  it('draws the next numbered aisle on free floor', async () => {
    const services = await renderApp(EDITOR);

    await dragOnCanvas(CORNER_FRESH, {x: 28.5, y: 25.5}, {x: 34.5, y: 27.5});

    expect(await saveAndGetRect(services, 'A6')).toEqual({
      x: 28,
      y: 25,
      w: 7,
      h: 3,
    });
  });

  it('moves the entrance', async () => {
    const services = await renderApp(EDITOR);

    await dragOnCanvas(CORNER_FRESH, {x: 5, y: 30}, {x: 31, y: 30});

    expect((await saveStore(services)).entrance).toEqual({x: 30, y: 30});
  });

  it('shows the snapped position before the drop', async () => {
    await renderApp(EDITOR);

    await startCanvasDrag(CORNER_FRESH, A3_CENTER, BELOW_A3_CENTER);
    await advanceTimers(FRAME_MS);

    expect(
      screen.getByTestId('drag-preview', {includeHiddenElements: true}),
    ).toHaveAnimatedStyle({left: 170, top: 100, width: 30, height: 150});
  });

  it('changes nothing when a second finger joins', async () => {
    await renderApp(EDITOR);
    const gesture = await startCanvasDrag(
      CORNER_FRESH,
      A3_CENTER,
      BELOW_A3_CENTER,
    );

    await act(() => {
      gesture.update({numberOfPointers: 2});
      gesture.end();
    });
    await advanceTimers();

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  it.each([25, 150])(
    'renders only the dragged aisle of %i, once',
    async aisleCount => {
      const store = createGridStore(aisleCount);
      const from = getRectCenter(store.aisles[11].rect);
      await renderApp(createEditorScenario(store));
      await layOutCanvas();
      const renderRect = jest.spyOn(Rect.prototype, 'render');

      await dragOnCanvas(store, from, {x: from.x + 2, y: from.y + 2});

      const renderedAisleIds = renderRect.mock.contexts
        .map(rect => rect.props.testID)
        .filter(Boolean);
      expect(renderedAisleIds).toEqual(['aisle-A12']);
    },
  );
});

describe('nudging', () => {
  it.each([
    ['Move', 'Move left', {x: 16, y: 7, w: 3, h: 15}],
    ['Move', 'Move down', {x: 17, y: 8, w: 3, h: 15}],
    ['Size', 'Make wider', {x: 17, y: 7, w: 4, h: 15}],
    ['Size', 'Make shorter', {x: 17, y: 7, w: 3, h: 14}],
  ])('%s: "%s" changes one cell', async (mode, buttonName, expected) => {
    const services = await renderApp(EDITOR);
    await pressControl('radio', 'Aisle A3');
    await pressControl('radio', mode);

    await pressButton(buttonName);

    expect(await saveAndGetRect(services, 'A3')).toEqual(expected);
  });

  it('moves the checkout chosen from the list', async () => {
    const services = await renderApp(EDITOR);
    await pressButton('Choose from a list');
    await pressButton('Select Checkout');

    await pressButton('Move right');

    expect((await saveStore(services)).checkout).toEqual({x: 23, y: 27});
  });
});
