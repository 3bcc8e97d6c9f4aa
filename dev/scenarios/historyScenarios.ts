import {CORNER_FRESH} from './sampleStores';
import {createSampleTrips, createTrip} from './sampleTrips';
import type {Scenario, ScenarioStep} from './Scenario';
import {WEEKLY_LIST} from './tripScenarios';

const LONG_NAMES_TRIP = createTrip(
  1,
  ['Organic vine-ripened heirloom tomatoes from the market stall', 'Milk'],
  {
    storeId: 'deleted-store',
    storeName: 'Corner Fresh Neighbourhood Market at the Old Railway Station',
    receiptTotal: 1234.5,
  },
);

function createHistory(tripCount: number): Scenario {
  return {
    drawerScreen: 'History',
    stores: [CORNER_FRESH],
    trips: createSampleTrips(tripCount),
    isPro: true,
  };
}

function createTripDetail(trip = createSampleTrips(1)[0]): Scenario {
  return {
    ...createHistory(0),
    trips: [trip],
    stack: [{name: 'TripDetail', params: {tripId: trip.id}}],
  };
}

/** Four months of trips, with a holiday that ends an earlier streak. */
function createAnalytics(...steps: ScenarioStep[]): Scenario {
  const trips = createSampleTrips(40, 13);
  trips.splice(14, 4);
  return {...createHistory(0), drawerScreen: 'Analytics', trips, steps};
}

function createBackup(...pressedLabels: string[]): Scenario {
  return {
    ...WEEKLY_LIST,
    trips: createSampleTrips(40),
    modes: {documentPicker: 'inMemory'},
    stack: [{name: 'Backup'}],
    steps: pressedLabels.map(label => ({press: label})),
  };
}

export const HISTORY_SCENARIOS: Record<string, () => Scenario> = {
  history: () => createHistory(40),
  'history-empty': () => createHistory(0),
  'history-1000-trips': () => createHistory(1000),
  'history-free': () => ({
    drawerScreen: 'History',
    trips: createSampleTrips(40).filter((_, index) => index % 3 === 0),
  }),
  'history-only-older-trips': () => ({
    drawerScreen: 'History',
    trips: [createTrip(45, ['Milk'])],
  }),
  'history-long-names': () => ({...createHistory(0), trips: [LONG_NAMES_TRIP]}),
  'history-trip': () => createTripDetail(),
  'history-trip-long-names': () => createTripDetail(LONG_NAMES_TRIP),
  'history-trip-deleted': () => ({
    ...createTripDetail(),
    trips: createSampleTrips(5),
    steps: [{press: 'Delete trip'}],
  }),
  analytics: () => createAnalytics(),
  'analytics-stores-and-spend': () =>
    createAnalytics({waitForText: 'Spend frequency'}),
  'analytics-mix-and-duration': () =>
    createAnalytics({waitForText: 'Quickest'}),
  'analytics-free': () => ({...createAnalytics(), isPro: false}),
  'analytics-empty': () => ({drawerScreen: 'Analytics'}),
  'analytics-one-trip': () => ({
    ...createAnalytics(),
    trips: [LONG_NAMES_TRIP],
  }),
  'analytics-1000-trips': () => ({
    ...createAnalytics({press: 'All time'}),
    trips: createSampleTrips(1000, 60),
  }),
  'analytics-empty-period': () => ({
    ...createAnalytics({press: '30 days'}),
    trips: [createTrip(45, ['Milk'])],
  }),
  backup: () => ({...createBackup(), modes: {documentPicker: 'working'}}),
  'backup-fresh-install': () => ({stack: [{name: 'Backup'}]}),
  'backup-saved': () => createBackup('Save backup'),
  'backup-confirm-restore': () => createBackup('Save backup', 'Restore'),
  'backup-foreign-file': () => createBackup('Restore'),
};
