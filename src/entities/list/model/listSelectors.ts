import {shallow} from 'zustand/shallow';

import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import type {Item, ItemDetails} from '@/entities/item/model/Item';
import {memoizeByReference} from '@/shared/lib/memoizeByReference';

import {useListStore} from './listStore';

export const getCheckedItemIds = memoizeByReference(
  (items: Item[]) =>
    new Set(items.filter(item => item.checked).map(item => item.id)),
);

export const getListedNameKeys = memoizeByReference(
  (items: ItemDetails[]) =>
    new Set(items.map(item => getItemNameKey(item.name))),
);

function haveSameDetails(previous: Item[], next: Item[]): boolean {
  return (
    previous.length === next.length &&
    previous.every(
      (item, index) =>
        item === next[index] ||
        shallow({...item, checked: next[index].checked}, next[index]),
    )
  );
}

/** Returns the list's items. Checking one does not render the caller again. */
export function useItemDetails(): ItemDetails[] {
  return useListStore(state => state.items, haveSameDetails);
}

export function useCheckedItemIds(): Set<string> {
  return useListStore(state => getCheckedItemIds(state.items));
}

export function useIsItemChecked(itemId: string): boolean {
  return useListStore(state => getCheckedItemIds(state.items).has(itemId));
}
