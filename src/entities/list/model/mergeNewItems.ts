import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import type {Item, ItemEdits, NewItem} from '@/entities/item/model/Item';
import {mergeItem} from '@/entities/item/model/mergeItem';
import {createId} from '@/shared/lib/createId';
import {capitalizeFirstLetter, normalizeText} from '@/shared/lib/text';

export function normalizeItemEdits({
  name,
  categoryId,
  quantity = '',
  note = '',
}: ItemEdits): ItemEdits {
  return {
    name: capitalizeFirstLetter(normalizeText(name)),
    categoryId,
    quantity: normalizeText(quantity) || undefined,
    note: normalizeText(note) || undefined,
  };
}

/** Merges each of `newItems` into an unchecked row of its name, or appends it. */
export function mergeNewItems(
  items: Item[],
  newItems: NewItem[],
  origin: Pick<Item, 'listId' | 'addedAt'>,
): Item[] {
  const result = [...items];
  const uncheckedIndexByKey = new Map<string, number>();
  items.forEach((item, index) => {
    if (!item.checked) {
      uncheckedIndexByKey.set(getItemNameKey(item.name), index);
    }
  });

  for (const {source, mealNames, ...edits} of newItems) {
    const newItem = {...normalizeItemEdits(edits), source, mealNames};
    const key = getItemNameKey(newItem.name);
    const index = uncheckedIndexByKey.get(key);
    const mergedItem = index !== undefined && mergeItem(result[index], newItem);
    if (mergedItem) {
      result[index] = mergedItem;
    } else {
      uncheckedIndexByKey.set(key, result.length);
      result.push({...newItem, ...origin, id: createId(), checked: false});
    }
  }
  return result;
}
