import {capitalizeFirstLetter} from '@/shared/lib/text';

import type {Item} from './Item';
import {parseItemText} from './parseItemText';
import {quoteName} from './parsing/quotedItems';

type LineItem = Pick<Item, 'name' | 'quantity' | 'note' | 'checked'>;

function joinFields({name, quantity, note, checked}: LineItem): string {
  return (
    [
      checked ? '☑' : '☐',
      name,
      quantity && `(${quantity})`,
      note && `— ${note}`,
    ]
      .filter(Boolean)
      .join(' ')
      // An invisible word joiner keeps a typed "\n" from importing as a line break.
      .replaceAll('\\n', '\\\u2060n')
  );
}

function importsUnchanged(line: string, item: LineItem): boolean {
  const [row, ...otherRows] = parseItemText(line);
  return (
    otherRows.length === 0 &&
    row.name === capitalizeFirstLetter(item.name) &&
    (row.quantity ?? '') === (item.quantity ?? '') &&
    (row.note ?? '') === (item.note ?? '') &&
    row.selected !== item.checked
  );
}

/**
 * Formats "☐ Onions (3) — ripe", which `parseItemText` reads back unchanged.
 * The name is quoted if the line would otherwise be read differently.
 */
export function formatItemLine(item: LineItem): string {
  const line = joinFields(item);
  return importsUnchanged(line, item)
    ? line
    : joinFields({...item, name: quoteName(item.name)});
}
