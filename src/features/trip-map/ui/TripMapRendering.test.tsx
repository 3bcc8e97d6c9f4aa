import {createLargeList} from '@dev/scenarios/tripScenarios';
import {pressButton, pressControl, renderApp} from '@dev/testing/renderApp';

/** Checks the first item of A1, and returns the props of each element that this creates. */
async function recordCheckRenders(itemCount) {
  await renderApp({...createLargeList(20, itemCount), isTripActive: true});
  await pressButton('Zoom in');
  await pressControl('radio', 'Aisle A1');
  const jsxRuntime = jest.requireActual('react/jsx-runtime');
  const spies = [jest.spyOn(jsxRuntime, 'jsx'), jest.spyOn(jsxRuntime, 'jsxs')];

  await pressControl('checkbox', 'Onions in A1');

  const elementProps = spies.flatMap(spy =>
    spy.mock.calls.map(([, props]) => props),
  );
  jest.restoreAllMocks();
  return elementProps;
}

it('renders only the checked chip on the map', async () => {
  const elementProps = await recordCheckRenders(60);

  const chipLabels = elementProps
    .map(props => props['aria-label'])
    .filter(label => / in A\d+$/.test(label));
  expect(new Set(chipLabels)).toEqual(new Set(['Onions in A1']));
});

it('renders no more for a check with 600 items than with 60', async () => {
  const smallListProps = await recordCheckRenders(60);
  const largeListProps = await recordCheckRenders(600);

  expect(largeListProps.length).toBeLessThanOrEqual(smallListProps.length);
});

it('plans the route at launch and not again for a check', async () => {
  const planRoute = jest.spyOn(
    jest.requireActual('@/entities/route/model/planRoute'),
    'planRoute',
  );

  await recordCheckRenders(60);

  expect(planRoute).toHaveBeenCalledTimes(1);
});
