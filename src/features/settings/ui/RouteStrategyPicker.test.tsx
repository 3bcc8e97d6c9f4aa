import {screen} from '@testing-library/react-native';

import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {FREE_SETTINGS, PRO_SETTINGS} from '@dev/scenarios/settingsScenarios';
import {
  openDrawerScreen,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

function getDrawnStepCounts() {
  return screen
    .getAllByTestId('route-line', {includeHiddenElements: true})
    .map(line => line.props.d.match(/[\d.]+/g).length / 2 - 1);
}

async function changeStoreOnList(storeName) {
  await openDrawerScreen('List');
  await pressButton(/^Today's store/);
  await pressControl('radio', storeName);
}

it('states how much shorter the drawn route is than aisle order', async () => {
  await renderApp(FREE_SETTINGS);

  const [aisleOrder, shortest] = getDrawnStepCounts().slice(-3);
  const expectedPercent = Math.round(100 * (1 - shortest / aisleOrder));

  expect(screen.getByRole('radio', {name: /^Shortest, /})).toHaveTextContent(
    `${expectedPercent}% shorter`,
    {exact: false},
  );
});

it('claims no saving for a list with one stop', async () => {
  await renderApp({
    ...FREE_SETTINGS,
    items: [{name: 'Milk', categoryId: 'dairy-eggs'}],
  });

  expect(screen.getAllByText('Same distance')).toHaveLength(2);
});

it.each([
  ['no store', {storeId: undefined}, /^An example .* Choose today's store/],
  ['an empty list', {items: []}, /^An example trip in Corner Fresh/],
])(
  'labels the routes as an example with %s',
  async (_, seed, expectedCaption) => {
    await renderApp({...FREE_SETTINGS, ...seed});

    expect(screen.getByText(expectedCaption)).toBeVisible();
  },
);

it('applies the chosen strategy to the list', async () => {
  await renderApp(PRO_SETTINGS);

  await pressControl('radio', 'Shortest');
  await openDrawerScreen('List');

  expect(screen.getByText(/· shortest$/)).toBeVisible();
});

it('does not plan while Settings is not focused', async () => {
  await renderApp(FREE_SETTINGS);

  await changeStoreOnList('Aldi');

  expect(
    screen.getByText(`Your list in ${CORNER_FRESH.name}`, {
      exact: false,
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

it('plans for the new store when Settings is focused again', async () => {
  await renderApp(FREE_SETTINGS);
  await changeStoreOnList('Aldi');

  await openDrawerScreen('Settings');

  expect(screen.getByText(/^Your list in Aldi/)).toBeVisible();
});
