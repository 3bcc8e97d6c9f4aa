import {createStore, type StoreApi} from 'zustand';

import {createStoreContext} from '@/shared/lib/createStoreContext';
import {groupBy} from '@/shared/lib/groupBy';
import {upsertById} from '@/shared/lib/upsertById';
import type {Persistence} from '@/shared/storage/Persistence';

import type {Trip} from './Trip';
import {
  getTripMonth,
  getTripMonthFormat,
  TRIP_INDEX_FORMAT,
  TRIP_MONTH_KEY_PREFIX,
} from './tripFormats';

export interface TripState {
  /** The trips of the loaded months, newest first. */
  trips: Trip[];
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Loads every month that it can. A failure shows in `loadStatus`. */
  loadAllTrips(): Promise<void>;
  /** Rejects when the storage fails. */
  loadMonth(month: string): Promise<void>;
  /** Requires the trip's month to be loaded. */
  saveTrip(trip: Trip): void;
  deleteTrip(trip: Trip): void;
  replaceAllTrips(trips: Trip[]): void;
}

/** Reads the index, or rebuilds it from the keys when it is unreadable. */
async function readStoredMonths(persistence: Persistence): Promise<string[]> {
  return (
    (await persistence.read(TRIP_INDEX_FORMAT)) ??
    (await persistence.getAllKeys())
      .filter(key => key.startsWith(TRIP_MONTH_KEY_PREFIX))
      .map(key => key.slice(TRIP_MONTH_KEY_PREFIX.length))
  );
}

export async function createTripStore(
  persistence: Persistence,
): Promise<StoreApi<TripState>> {
  const storedMonths = new Set(await readStoredMonths(persistence));
  const loadedTripsByMonth = new Map<string, Trip[]>();

  function getSortedTrips(): Trip[] {
    return [...loadedTripsByMonth.values()]
      .flat()
      .sort(
        (first, second) =>
          Date.parse(second.startedAt) - Date.parse(first.startedAt),
      );
  }

  function getLoadedTrips(month: string): Trip[] {
    const trips = loadedTripsByMonth.get(month);
    if (!trips) {
      throw new Error(`Month "${month}" must be loaded before it is written.`);
    }
    return trips;
  }

  function writeMonth(month: string, trips: Trip[]): void {
    loadedTripsByMonth.set(month, trips);
    storedMonths.add(month);
    persistence.write(getTripMonthFormat(month), trips);
    persistence.write(TRIP_INDEX_FORMAT, [...storedMonths]);
  }

  return createStore<TripState>((set, get) => ({
    trips: [],
    loadStatus: 'loading',
    async loadMonth(month) {
      if (!loadedTripsByMonth.has(month)) {
        const storedTrips = await persistence.read(getTripMonthFormat(month));
        // A write during the read is newer than `storedTrips`.
        loadedTripsByMonth.set(
          month,
          loadedTripsByMonth.get(month) ?? storedTrips ?? [],
        );
      }
    },
    async loadAllTrips() {
      let loadStatus: TripState['loadStatus'] = 'loaded';
      // One month at a time, so that touches are handled between the months.
      for (const month of storedMonths) {
        try {
          await get().loadMonth(month);
        } catch {
          loadStatus = 'failed';
        }
      }
      set({trips: getSortedTrips(), loadStatus});
    },
    saveTrip(trip) {
      const month = getTripMonth(trip);
      writeMonth(month, upsertById(getLoadedTrips(month), trip));
      set({trips: getSortedTrips()});
    },
    deleteTrip(trip) {
      const month = getTripMonth(trip);
      writeMonth(
        month,
        getLoadedTrips(month).filter(({id}) => id !== trip.id),
      );
      set({trips: getSortedTrips()});
    },
    replaceAllTrips(trips) {
      const tripsByMonth = groupBy(trips, getTripMonth);
      for (const month of new Set([...storedMonths, ...tripsByMonth.keys()])) {
        writeMonth(month, tripsByMonth.get(month) ?? []);
      }
      set({trips: getSortedTrips(), loadStatus: 'loaded'});
    },
  }));
}

export const [TripStoreProvider, useTripStore, useTripStoreApi] =
  createStoreContext<TripState>('TripStore');
