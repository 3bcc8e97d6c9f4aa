import type {Item} from '@/entities/item/model/Item';

export interface ItemsChange {
  before: Item[];
  after: Item[];
}

/** Reverts `change` and keeps whatever has happened to the other rows since. */
export function revertItemsChange(
  items: Item[],
  {before, after}: ItemsChange,
): Item[] {
  const beforeById = new Map(before.map(item => [item.id, item]));
  const afterById = new Map(after.map(item => [item.id, item]));

  const result = items.flatMap(item => {
    const isUnchangedSince = afterById.get(item.id) === item;
    return isUnchangedSince ? (beforeById.get(item.id) ?? []) : item;
  });
  before.forEach((item, index) => {
    if (!afterById.has(item.id)) {
      result.splice(index, 0, item);
    }
  });
  return result;
}
