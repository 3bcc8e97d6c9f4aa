import {fireEvent, screen} from '@testing-library/react-native';

import {createTrip} from '@dev/scenarios/sampleTrips';
import {ACTIVE_TRIP} from '@dev/scenarios/tripScenarios';
import {
  fillField,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const TRIP = {
  ...ACTIVE_TRIP,
  items: [
    {name: 'Oats', categoryId: 'breakfast', checked: true, quantity: '1 kg'},
    {name: 'Honey', categoryId: 'breakfast'},
  ],
};

const TRIP_WITH_STAPLES = {
  ...TRIP,
  settings: {autoStaples: true},
  trips: [1, 2, 3].map(daysAgo => createTrip(daysAgo, ['Bread', 'Honey'])),
};

function readStoredTrips({storage}) {
  return JSON.parse(storage.entries['trips/2027-01']).data;
}

async function finishAndSave() {
  await pressButton('Finish');
  await pressButton('Save trip');
}

it('shows the counts and the time taken', async () => {
  await renderApp(TRIP);

  await pressButton('Finish');

  expect(screen.getByLabelText('Bought: 1 of 2')).toBeVisible();
  expect(screen.getByLabelText('Time taken: 12 min')).toBeVisible();
});

it.each([
  [119, '2 h 11 min'],
  [121, '12 min'],
])(
  'reports a trip left idle for %d minutes as %s',
  async (idleMinutes, expected) => {
    const {clock} = await renderApp(TRIP);
    await pressControl('checkbox', 'Honey');

    clock.advanceMinutes(idleMinutes);
    await pressButton('Finish');

    expect(screen.getByLabelText(`Time taken: ${expected}`)).toBeVisible();
  },
);

it('returns to the map on Keep shopping', async () => {
  await renderApp(TRIP);
  await pressButton('Finish');

  await pressButton('Keep shopping');

  expect(screen.getByText('1 of 2 in the cart')).toBeVisible();
});

it('saves the store name, quantities and receipt total', async () => {
  const services = await renderApp(TRIP);
  await pressButton('Finish');

  await fillField('Receipt total (optional)', '42,50 €');
  await pressButton('Save trip');

  expect(readStoredTrips(services)).toMatchObject([
    {
      storeName: 'Corner Fresh',
      receiptTotal: 42.5,
      items: [
        {name: 'Oats', quantity: '1 kg', checked: true},
        {name: 'Honey', checked: false},
      ],
    },
  ]);
});

it('refuses a receipt total that is not an amount', async () => {
  await renderApp(TRIP);
  await pressButton('Finish');

  await fillField('Receipt total (optional)', 'a lot');
  await pressButton('Save trip');

  expect(screen.getByText(/Enter an amount like 42.50/)).toBeVisible();
});

describe('the next draft', () => {
  it('carries only the unchecked items by default', async () => {
    await renderApp(TRIP);

    await finishAndSave();

    expect(screen.getByRole('button', {name: 'Honey'})).toBeVisible();
    expect(screen.queryByText('Oats')).toBeNull();
  });

  it('is empty when carry-over is off', async () => {
    await renderApp(TRIP);
    await pressButton('Finish');

    await fireEvent(
      screen.getByLabelText('Carry over 1 item'),
      'valueChange',
      false,
    );
    await pressButton('Save trip');

    expect(screen.getByText('Add your first item')).toBeVisible();
  });

  it.each([
    ['carried items, then staples, with Pro', true, ['Honey', 'Bread']],
    ['no staples without Pro', false, ['Honey']],
  ])('takes %s', async (_, isPro, expected) => {
    const {storage} = await renderApp({...TRIP_WITH_STAPLES, isPro});

    await finishAndSave();

    expect(
      JSON.parse(storage.entries.list).data.items.map(item => item.name),
    ).toEqual(expected);
  });
});

describe('storage', () => {
  it('writes the trip and the next draft in one transaction', async () => {
    const {storage} = await renderApp(TRIP_WITH_STAPLES);
    const setMany = jest.spyOn(storage, 'setMany');

    await finishAndSave();

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [['trips/2027-01', 'tripIndex', 'list']],
    );
  });

  it('saves one trip when an interrupted Finish is repeated', async () => {
    const services = await renderApp(TRIP);
    jest
      .spyOn(services.storage, 'setMany')
      .mockReturnValueOnce(new Promise(() => {}));
    await finishAndSave();

    await relaunchApp(services);
    await finishAndSave();

    expect(readStoredTrips(services)).toHaveLength(1);
  });

  it('reports a month that cannot be read instead of overwriting it', async () => {
    const {storage} = await renderApp(TRIP);
    storage.mode.set('failingReads');

    await finishAndSave();

    expect(screen.getByText(/Couldn't save this trip/)).toBeVisible();
    expect(storage.entries['trips/2027-01']).toBeUndefined();
  });
});
