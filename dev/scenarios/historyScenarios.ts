import {CORNER_FRESH} from './sampleStores';
import {createSampleTrips, createTrip} from './sampleTrips';
import type {Scenario} from './Scenario';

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
};
