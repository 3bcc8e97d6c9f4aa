import {string} from 'yup';

import {formatCount} from '@/shared/lib/text';

import {getItemTextError, type ItemText} from './ItemText';
import {parseItemText} from './parseItemText';

// An entry is parsed on every keystroke.
const MAX_ENTRY_LENGTH = 1000;

/**
 * Parses the text of a one-line item field. The user typed it as an item, so it
 * counts even if an import would skip all of it.
 */
export function parseItemEntry(entry: string): ItemText[] {
  if (entry.length > MAX_ENTRY_LENGTH) {
    return [];
  }
  const rows = parseItemText(entry);
  const selectedRows = rows.filter(row => row.selected);
  const itemRows = selectedRows.length > 0 ? selectedRows : rows;
  return itemRows.map(({name, quantity, note}) => ({
    name,
    quantity,
    note,
  }));
}

/** The rules of a one-line item field. A blank entry is valid. */
export const itemEntrySchema = string()
  .defined()
  .max(
    MAX_ENTRY_LENGTH,
    `This field takes up to ${formatCount(MAX_ENTRY_LENGTH, 'character')}. Import a longer list as text.`,
  )
  .test('items', (entry, context) => {
    const message = parseItemEntry(entry).map(getItemTextError).find(Boolean);
    return message === undefined || context.createError({message});
  });
