import type {ItemDetails} from '@/entities/item/model/Item';
import type {
  ListRoute,
  RouteStop,
} from '@/entities/route/model/createListRoute';

export type ListScreenRow =
  | {type: 'heading'; key: string; stop?: RouteStop; itemCount: number}
  | {
      type: 'item';
      key: string;
      item: ItemDetails;
      isFirst: boolean;
      isLast: boolean;
    };

function createGroupRows(
  items: ItemDetails[],
  stop?: RouteStop,
): ListScreenRow[] {
  if (items.length === 0) {
    return [];
  }
  return [
    {
      type: 'heading',
      key: `heading-${stop?.aisle.id}`,
      stop,
      itemCount: items.length,
    },
    ...items.map((item, index): ListScreenRow => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}

/** Flattens a route into the rows of a virtualized list, Unassigned last. */
export function createListRows({
  stops,
  unassignedItems,
}: ListRoute): ListScreenRow[] {
  return [
    ...stops.flatMap(stop => createGroupRows(stop.items, stop)),
    ...createGroupRows(unassignedItems),
  ];
}
