import {foldCase} from '@/shared/lib/text';

import {ITEM_LIMITS, type Item, type NewItem} from './Item';
import {mergeQuantities} from './mergeQuantities';

const NOTE_SEPARATOR = '; ';

function mergeNotes(existing?: string, added?: string): string | undefined {
  if (!existing || !added) {
    return existing || added;
  }
  const existingNotes = [existing, ...existing.split(NOTE_SEPARATOR)].map(
    foldCase,
  );
  return existingNotes.includes(foldCase(added))
    ? existing
    : existing + NOTE_SEPARATOR + added;
}

/** Returns `undefined` when the merged item would pass a length limit. */
export function mergeItem(existing: Item, added: NewItem): Item | undefined {
  const quantity = mergeQuantities(existing.quantity, added.quantity);
  const note = mergeNotes(existing.note, added.note);
  if (
    (quantity ?? '').length > ITEM_LIMITS.quantity ||
    (note ?? '').length > ITEM_LIMITS.note
  ) {
    return undefined;
  }
  const mealNames = added.mealNames
    ? [...new Set([...(existing.mealNames ?? []), ...added.mealNames])]
    : existing.mealNames;
  return {...existing, quantity, note, mealNames};
}
