import {singularizeWord} from '@/shared/lib/singularizeWord';
import {foldCase} from '@/shared/lib/text';

/** Names whose singular is a different product. */
const DISTINCT_PLURALS = new Set(['peppers', 'greens', 'bitters']);

// History repeats a few thousand names over tens of thousands of rows.
const keysByName = new Map<string, string>();

/**
 * Returns the identity of an item for placements, merging, staples and
 * analytics. Placements store it, so a change here needs a migration.
 */
export function getItemNameKey(name: string): string {
  let key = keysByName.get(name);
  if (key === undefined) {
    const foldedName = foldCase(name);
    key = DISTINCT_PLURALS.has(foldedName)
      ? foldedName
      : foldedName.split(' ').map(singularizeWord).join(' ');
    keysByName.set(name, key);
  }
  return key;
}
