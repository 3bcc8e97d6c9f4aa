import builtinStores from './builtinStores.json';
import type {Store} from './Store';

/** Placements refer to these store and aisle ids, so the ids never change. */
export const BUILTIN_STORES = builtinStores as Store[];

export const BUILTIN_STORE_NOTICE = 'Typical layout. Your branch may differ.';
