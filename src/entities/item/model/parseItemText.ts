import {capitalizeFirstLetter} from '@/shared/lib/text';

import {classifyLines} from './parsing/classifyLines';
import type {ItemFields} from './parsing/ItemDraft';
import {parseItemFields} from './parsing/parseItemFields';
import {
  createSourceLines,
  excludeLines,
  type SourceLine,
} from './parsing/SourceLine';
import {splitItems} from './parsing/splitItems';
import {findTableHeader, parseTable} from './parsing/tables';

/** In UTF-16 code units. Callers refuse longer text. */
export const MAX_IMPORT_TEXT_LENGTH = 100_000;

export interface ParsedItem extends ItemFields {
  /** False for a completed item, and for a line that is not an item. */
  selected: boolean;
}

/** More lines than this above a table are a list, not its caption. */
const MAX_CAPTION_LINE_COUNT = 3;

// The last alternative is a typed backslash and "n".
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]|(?:\\r)?\\n/;

function readLines(text: string): SourceLine[] {
  const rawLines = text.split(LINE_BREAK);
  const header = findTableHeader(rawLines);
  if (!header) {
    return createSourceLines(rawLines);
  }
  const preamble = createSourceLines(rawLines.slice(0, header.lineIndex));
  const isCaption = preamble.length <= MAX_CAPTION_LINE_COUNT;
  return [
    ...excludeLines(preamble, line => isCaption && line.marker === 'none'),
    ...parseTable(rawLines, header),
  ];
}

function parseLine(line: SourceLine): ParsedItem[] {
  if (!line.isItem) {
    return [{name: line.text, selected: false}];
  }
  const items = line.fields
    ? [line.fields]
    : splitItems(line.text).map(parseItemFields);
  return items.map(({name, quantity, note}) => ({
    name: capitalizeFirstLetter(name),
    ...(quantity && {quantity}),
    ...(note && {note}),
    selected: !line.isCompleted,
  }));
}

/**
 * Reads typed, pasted or recognised text as items. Every non-blank line gives
 * at least one row, and no field is truncated to its limit.
 */
export function parseItemText(text: string): ParsedItem[] {
  return classifyLines(readLines(text)).flatMap(parseLine);
}
