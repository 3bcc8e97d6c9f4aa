import {MAX_LIST_ITEMS} from '@/entities/list/model/ShoppingList';
import {BUILTIN_STORES} from '@/entities/store/model/builtins';
import {STORE_LIMITS, type Store} from '@/entities/store/model/Store';
import {validateStore} from '@/entities/store/model/validateStore';
import {normalizeText} from '@/shared/lib/text';

import type {BackupData} from './Backup';

function hasUniqueIds(records: {id: string}[]): boolean {
  return new Set(records.map(({id}) => id)).size === records.length;
}

function hasVisibleName({name}: {name: string}): boolean {
  return normalizeText(name) !== '';
}

/** Holds for the editor's draft too, which may break any other rule. */
function hasConsistentAisles({id, aisles}: Store): boolean {
  return (
    aisles.length <= STORE_LIMITS.maxAisleCount &&
    hasUniqueIds(aisles) &&
    aisles.every(aisle => aisle.storeId === id)
  );
}

/** Checks the rules that the app's screens enforce and its schemas do not. */
export function isBackupConsistent({
  list: {items},
  layouts: {stores},
  editorDraft: {draft},
  meals: {meals},
  trips,
}: BackupData): boolean {
  return (
    items.length <= MAX_LIST_ITEMS &&
    items.every(hasVisibleName) &&
    meals.every(meal => meal.ingredients.every(hasVisibleName)) &&
    [items, meals, trips, [...stores, ...BUILTIN_STORES]].every(hasUniqueIds) &&
    (!draft || hasConsistentAisles(draft)) &&
    // The aisle count comes first, because `validateStore` compares every pair.
    stores.every(
      store => hasConsistentAisles(store) && validateStore(store).length === 0,
    )
  );
}
