import {array, object} from 'yup';
import type {StoreApi} from 'zustand';

import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import {createStoreContext} from '@/shared/lib/createStoreContext';
import {upsertById} from '@/shared/lib/upsertById';
import {createPersistedStore} from '@/shared/storage/createPersistedStore';
import type {Persistence} from '@/shared/storage/Persistence';
import type {StoredFormat} from '@/shared/storage/StoredFormat';

import {BUILTIN_STORES} from './builtins';
import {
  itemPlacementSchema,
  storeSchema,
  type Aisle,
  type ItemPlacement,
  type Store,
} from './Store';

export interface LayoutData {
  /** Custom and imported stores. Built-in stores are bundled, not stored. */
  stores: Store[];
  placements: ItemPlacement[];
}

export const LAYOUTS_FORMAT: StoredFormat<LayoutData> = {
  key: 'layouts',
  schema: object({
    stores: array(storeSchema).required(),
    placements: array(itemPlacementSchema).required(),
  }),
};

interface LayoutActions {
  /** Also clears the placements in aisles that `store` no longer has. */
  saveStore(store: Store, addedPlacements?: ItemPlacement[]): void;
  /** Also clears the store's placements. */
  removeStore(storeId: string): void;
  setPlacement(itemName: string, aisle: Aisle): void;
  clearPlacement(itemName: string, storeId: string): void;
}

export type LayoutState = LayoutData & LayoutActions;

function omitPlacement(
  placements: ItemPlacement[],
  itemName: string,
  storeId: string,
): ItemPlacement[] {
  const itemNameKey = getItemNameKey(itemName);
  return placements.filter(
    placement =>
      placement.storeId !== storeId || placement.itemNameKey !== itemNameKey,
  );
}

export function createLayoutStore(
  persistence: Persistence,
): Promise<StoreApi<LayoutState>> {
  return createPersistedStore(
    persistence,
    LAYOUTS_FORMAT,
    {stores: [], placements: []},
    (set, get): LayoutActions => ({
      saveStore(store, addedPlacements = []) {
        const aisleIds = new Set(store.aisles.map(aisle => aisle.id));
        set({
          stores: upsertById(get().stores, store),
          placements: [...get().placements, ...addedPlacements].filter(
            ({storeId, aisleId}) =>
              storeId !== store.id || aisleIds.has(aisleId),
          ),
        });
      },
      removeStore(storeId) {
        set({
          stores: get().stores.filter(store => store.id !== storeId),
          placements: get().placements.filter(
            placement => placement.storeId !== storeId,
          ),
        });
      },
      setPlacement(itemName, {id: aisleId, storeId}) {
        set({
          placements: [
            ...omitPlacement(get().placements, itemName, storeId),
            {itemNameKey: getItemNameKey(itemName), storeId, aisleId},
          ],
        });
      },
      clearPlacement(itemName, storeId) {
        set({placements: omitPlacement(get().placements, itemName, storeId)});
      },
    }),
  );
}

export const [LayoutStoreProvider, useLayoutStore, useLayoutStoreApi] =
  createStoreContext<LayoutState>('LayoutStore');

export function useStoreById(storeId: string | undefined): Store | undefined {
  return useLayoutStore(({stores}) =>
    [...stores, ...BUILTIN_STORES].find(store => store.id === storeId),
  );
}
