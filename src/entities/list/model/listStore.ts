import type {StoreApi} from 'zustand';

import type {Item, ItemEdits, NewItem} from '@/entities/item/model/Item';
import type {RouteStrategy} from '@/entities/settings/model/Settings';
import {createId} from '@/shared/lib/createId';
import {createStoreContext} from '@/shared/lib/createStoreContext';
import type {Clock} from '@/shared/services/device';
import {createPersistedStore} from '@/shared/storage/createPersistedStore';
import type {Persistence} from '@/shared/storage/Persistence';

import {mergeNewItems, normalizeItemEdits} from './mergeNewItems';
import {revertItemsChange, type ItemsChange} from './revertItemsChange';
import {LIST_FORMAT, MAX_LIST_ITEMS, type ListData} from './ShoppingList';

interface ListActions {
  /** Adds nothing and returns `undefined` past `MAX_LIST_ITEMS`. */
  addItems(newItems: NewItem[]): ItemsChange | undefined;
  updateItem(itemId: string, edits: ItemEdits): void;
  deleteItem(itemId: string): ItemsChange;
  /** Changes nothing past `MAX_LIST_ITEMS`. */
  undoChange(change: ItemsChange): void;
  setItemsChecked(itemIds: string[], checked: boolean): void;
  setStoreId(storeId: string | undefined): void;
  setReminderTime(time: Date | undefined): void;
  /** Makes the list active. An active list keeps its start time. */
  startTrip(routeStrategy: RouteStrategy): void;
  cancelTrip(): void;
  /** Replaces the list with a draft for the same store, with no reminder. */
  startNextDraft(carriedItems: Item[]): void;
}

export type ListState = ListData & ListActions;

function createDraft(storeId?: string, carriedItems: Item[] = []): ListData {
  const id = createId();
  return {
    list: {id, storeId, state: 'draft'},
    items: carriedItems.map(item => ({...item, listId: id})),
  };
}

export function createListStore(
  persistence: Persistence,
  clock: Clock,
): Promise<StoreApi<ListState>> {
  return createPersistedStore(
    persistence,
    LIST_FORMAT,
    createDraft(),
    (set, get): ListActions => {
      function replaceItems(items: Item[]): ItemsChange {
        const change = {before: get().items, after: items};
        set({items});
        return change;
      }

      return {
        addItems(newItems) {
          const items = mergeNewItems(get().items, newItems, {
            listId: get().list.id,
            addedAt: clock.now().toISOString(),
          });
          return items.length > MAX_LIST_ITEMS
            ? undefined
            : replaceItems(items);
        },
        updateItem(itemId, edits) {
          set({
            items: get().items.map(item =>
              item.id === itemId
                ? {...item, ...normalizeItemEdits(edits)}
                : item,
            ),
          });
        },
        deleteItem(itemId) {
          return replaceItems(get().items.filter(item => item.id !== itemId));
        },
        undoChange(change) {
          const items = revertItemsChange(get().items, change);
          if (items.length <= MAX_LIST_ITEMS) {
            set({items});
          }
        },
        setItemsChecked(itemIds, checked) {
          const changedIds = new Set(itemIds);
          set({
            list: {...get().list, lastCheckedAt: clock.now().toISOString()},
            items: get().items.map(item =>
              changedIds.has(item.id) ? {...item, checked} : item,
            ),
          });
        },
        setStoreId(storeId) {
          set({list: {...get().list, storeId}});
        },
        setReminderTime(time) {
          set({list: {...get().list, reminderAt: time?.toISOString()}});
        },
        startTrip(routeStrategy) {
          const {list} = get();
          const startedAt = list.startedAt ?? clock.now().toISOString();
          set({list: {...list, state: 'active', startedAt, routeStrategy}});
        },
        cancelTrip() {
          const {list, items} = get();
          const {id, storeId, reminderAt} = list;
          set({
            list: {id, storeId, reminderAt, state: 'draft'},
            items: items.map(item => ({...item, checked: false})),
          });
        },
        startNextDraft(carriedItems) {
          set(createDraft(get().list.storeId, carriedItems));
        },
      };
    },
  );
}

export const [ListStoreProvider, useListStore, useListStoreApi] =
  createStoreContext<ListState>('ListStore');
