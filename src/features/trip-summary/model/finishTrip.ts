import type {StoreApi} from 'zustand';

import {getListedNameKeys} from '@/entities/list/model/listSelectors';
import type {ListState} from '@/entities/list/model/listStore';
import {findStaples} from '@/entities/trip/model/findStaples';
import type {Trip} from '@/entities/trip/model/Trip';
import {getTripMonth} from '@/entities/trip/model/tripFormats';
import type {TripState} from '@/entities/trip/model/tripStore';

interface FinishTripOptions {
  listStore: StoreApi<ListState>;
  tripStore: StoreApi<TripState>;
  shouldCarryOver: boolean;
  shouldAddStaples: boolean;
}

/** Saves `trip` and starts the next draft. Rejects, changing nothing, on a failed read. */
export async function finishTrip(
  trip: Trip,
  {listStore, tripStore, shouldCarryOver, shouldAddStaples}: FinishTripOptions,
): Promise<void> {
  await tripStore.getState().loadMonth(getTripMonth(trip));
  if (shouldAddStaples) {
    await tripStore.getState().loadAllTrips();
  }

  // No `await` follows, so the trip and the draft are stored in one transaction.
  const {list, items, startNextDraft, addItems} = listStore.getState();
  const isAlreadyFinished = list.id !== trip.id;
  if (isAlreadyFinished) {
    return;
  }
  const carriedItems = shouldCarryOver
    ? items.filter(item => !item.checked)
    : [];
  tripStore.getState().saveTrip(trip);
  startNextDraft(carriedItems);
  if (shouldAddStaples) {
    addItems(
      findStaples(tripStore.getState().trips, getListedNameKeys(carriedItems)),
    );
  }
}
