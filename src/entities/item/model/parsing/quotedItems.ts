import {ITEM_LIMITS} from '../Item';
import type {ItemFields} from './ItemDraft';
import {compilePattern} from './patterns';

const QUOTED_ITEM = compilePattern`^“((?:[^”]|””){1,${ITEM_LIMITS.name}})”(?: \((.{1,${ITEM_LIMITS.quantity}}?)\))?(?: — (.+))?$`;

/** A closing quotation mark inside `name` is doubled, as in CSV. */
export function quoteName(name: string): string {
  return `“${name.replaceAll('”', '””')}”`;
}

/** Reads `“name” (quantity) — note` without interpreting the fields. */
export function parseQuotedItem(text: string): ItemFields | undefined {
  const [, name, quantity, note] = QUOTED_ITEM.exec(text) ?? [];
  return name?.trim()
    ? {name: name.replaceAll('””', '”').trim(), quantity, note}
    : undefined;
}
