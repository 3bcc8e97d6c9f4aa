import type {Item} from '@/entities/item/model/Item';
import type {ListRoute} from '@/entities/route/model/createListRoute';
import {formatCount} from '@/shared/lib/text';

export interface SharedGroup {
  name: string;
  /** Absent for the Unassigned group. */
  stop?: {number: number; color: string};
  items: Item[];
}

/** What every export shows: the items by aisle, in route order. */
export interface SharedList {
  title: string;
  storeName?: string;
  /** For example, "14 items · 6 stops". */
  summary: string;
  groups: SharedGroup[];
}

export const LIST_TITLE = 'Shopping list';

export function createSharedList(
  {store, stops, unassignedItems}: ListRoute,
  checkedItemIds: Set<string>,
): SharedList {
  const groups = [
    ...stops.map(({number, aisle, items}) => ({
      name: aisle.name,
      stop: {number, color: aisle.color},
      items,
    })),
    {name: 'Unassigned', items: unassignedItems},
  ]
    .filter(group => group.items.length > 0)
    .map(group => ({
      ...group,
      items: group.items.map(item => ({
        ...item,
        checked: checkedItemIds.has(item.id),
      })),
    }));
  const itemCountText = formatCount(
    groups.flatMap(group => group.items).length,
    'item',
  );

  return {
    title: store ? `${LIST_TITLE} · ${store.name}` : LIST_TITLE,
    storeName: store?.name,
    summary:
      stops.length > 0
        ? `${itemCountText} · ${formatCount(stops.length, 'stop')}`
        : itemCountText,
    groups,
  };
}
