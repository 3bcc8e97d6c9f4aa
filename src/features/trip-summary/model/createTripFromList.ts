import dayjs from 'dayjs';

import type {ListData} from '@/entities/list/model/ShoppingList';
import type {Store} from '@/entities/store/model/Store';
import type {Trip} from '@/entities/trip/model/Trip';

const IDLE_TIMEOUT_HOURS = 2;

/** A trip left idle past the timeout ends at its last check, not at `now`. */
export function createTripFromList(
  {list, items}: ListData,
  store: Pick<Store, 'id' | 'name'>,
  now: Date,
): Trip {
  const startedAt = list.startedAt ?? now.toISOString();
  const lastActiveAt = list.lastCheckedAt ?? startedAt;
  const isIdle =
    dayjs(now).diff(lastActiveAt, 'hour', true) > IDLE_TIMEOUT_HOURS;

  return {
    id: list.id,
    storeId: store.id,
    storeName: store.name,
    startedAt,
    endedAt: isIdle ? lastActiveAt : now.toISOString(),
    items: items.map(({name, categoryId, checked, quantity}) => ({
      name,
      categoryId,
      checked,
      quantity,
    })),
  };
}
