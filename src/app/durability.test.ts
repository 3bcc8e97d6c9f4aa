import * as fc from 'fast-check';

import {createTripFromList} from '@/features/trip-summary/model/createTripFromList';
import {finishTrip} from '@/features/trip-summary/model/finishTrip';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';

import {loadAppStores} from './loadAppStores';

// The app runs beside a model that holds only record names. `expected` is what
// the user has done, and `saved` is what the app has reported as stored.
const EMPTY_MODEL = {
  items: [],
  checkedItems: [],
  stores: [],
  placements: [],
  meals: [],
  trips: [],
};

function omitValue(values, omitted) {
  return values.filter(value => value !== omitted);
}

function sortModel(model) {
  return Object.fromEntries(
    Object.entries(model).map(([name, values]) => [name, [...values].sort()]),
  );
}

function readModel({list, layouts, meals, trips}) {
  const {items} = list.getState();
  return {
    items: items.map(item => item.name),
    checkedItems: items.filter(item => item.checked).map(item => item.name),
    stores: layouts.getState().stores.map(store => store.id),
    placements: layouts
      .getState()
      .placements.map(placement => placement.storeId),
    meals: meals.getState().meals.map(meal => meal.name),
    trips: trips
      .getState()
      .trips.map(trip => `${trip.storeName}: ${trip.items.length}`),
  };
}

/** Each action returns its changes to the model. `name` is unique in a run. */
const USER_ACTIONS = {
  addItem({app, expected}, name) {
    app.list
      .getState()
      .addItems([{name, categoryId: 'other', source: 'manual'}]);
    return {items: [...expected.items, name]};
  },
  checkAllItems({app, expected}) {
    const {items, setItemsChecked} = app.list.getState();
    setItemsChecked(
      items.map(item => item.id),
      true,
    );
    return {checkedItems: expected.items};
  },
  deleteFirstItem({app, expected}) {
    const {items, deleteItem} = app.list.getState();
    deleteItem(items[0]?.id);
    return {
      items: expected.items.slice(1),
      checkedItems: omitValue(expected.checkedItems, expected.items[0]),
    };
  },
  saveStoreAndPlaceItem({app, expected}, id) {
    const aisle = {...CORNER_FRESH.aisles[0], storeId: id};
    app.layouts.getState().saveStore({...CORNER_FRESH, id, aisles: [aisle]});
    app.layouts.getState().setPlacement('Milk', aisle);
    return {
      stores: [...expected.stores, id],
      placements: [...expected.placements, id],
    };
  },
  deleteFirstStore({app, expected}) {
    app.layouts.getState().removeStore(expected.stores[0]);
    return {
      stores: expected.stores.slice(1),
      placements: expected.placements.slice(1),
    };
  },
  saveMeal({app, expected}, name) {
    app.meals.getState().saveMeal({id: name, name, ingredients: [{name}]});
    return {meals: [...expected.meals, name]};
  },
  finishTrip({app, expected, services: {clock}}, name) {
    clock.advanceMinutes(12 * 24 * 60);
    const trip = createTripFromList(
      app.list.getState(),
      {id: name, name},
      clock.now(),
    );
    return finishTrip(trip, {
      listStore: app.list,
      tripStore: app.trips,
      shouldCarryOver: true,
    }).then(
      () => ({
        items: expected.items.filter(
          item => !expected.checkedItems.includes(item),
        ),
        checkedItems: [],
        trips: [...expected.trips, `${name}: ${expected.items.length}`],
      }),
      () => ({}),
    );
  },
  failWrites: ({services}) => services.storage.mode.set('failingWrites'),
  failReads: ({services}) => services.storage.mode.set('failingReads'),
  repairStorage: ({services}) => services.storage.mode.set('working'),
  async relaunchApp(simulation) {
    jest.clearAllTimers();
    simulation.services.storage.mode.set('working');
    simulation.app = await loadAppStores(simulation.services);
    return simulation.saved;
  },
};

async function simulateActions(actionNames) {
  const services = createFakeServices();
  const simulation = {
    services,
    app: await loadAppStores(services),
    expected: EMPTY_MODEL,
    saved: EMPTY_MODEL,
  };
  for (const [index, actionName] of actionNames.entries()) {
    const changes = await USER_ACTIONS[actionName](
      simulation,
      `Record ${index}`,
    );
    simulation.expected = {...simulation.expected, ...changes};
    if (await simulation.app.persistence.flush()) {
      simulation.saved = simulation.expected;
    }
  }
  return simulation;
}

it('neither loses nor doubles a saved record across failures and relaunches', async () => {
  jest.useFakeTimers();
  const actionSequence = fc.array(
    fc.constantFrom(...Object.keys(USER_ACTIONS)),
    {maxLength: 80, size: 'max'},
  );

  await fc.assert(
    fc.property(actionSequence, async actionNames => {
      const {app, saved} = await simulateActions([
        ...actionNames,
        'relaunchApp',
      ]);
      await app.trips.getState().loadAllTrips();

      expect(sortModel(readModel(app))).toEqual(sortModel(saved));
    }),
    {seed: 1, numRuns: 300},
  );
});
