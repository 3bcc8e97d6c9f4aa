import {normalizeText} from '@/shared/lib/text';

import type {ItemFields} from './ItemDraft';
import {compilePattern} from './patterns';
import {parseQuotedItem} from './quotedItems';
import {Scanner} from './Scanner';
import {UNIT} from './units';

/** A non-blank line of the input. */
export interface SourceLine {
  /** The normalised text, without list markers or Markdown. */
  text: string;
  marker: 'none' | 'bullet' | 'checkbox' | 'heading';
  /** Whether the line is ticked or struck through. */
  isCompleted: boolean;
  isItem: boolean;
  startsParagraph: boolean;
  /** Present when the line delimits its own fields, as a table row does. */
  fields?: ItemFields;
}

const CHAT_PREFIX =
  /^\[[\d/.:, ]{8,24}(?:[ap]m)?[\d/., ]{0,12}\] [^:]{1,30}: /i;
const HEADING_MARKER = /^#{1,6}(?: |(?=[a-z]))/i;
const BULLET_SYMBOL = String.raw`[-–—+>•◦‣⁃∙·●○▪▫■◆◇►▶➤→★\uf0a7\uf0b7]|\*(?!\*)|[o.](?= (?!organics))`;
const EMOJI = String.raw`[\ud83c-\ud83e][\udc00-\udfff]`;
const ORDINAL = String.raw`\d{1,4}(?:\.?\)|\.(?!\d))|[a-z]\)`;
const BULLET = compilePattern`^(?:(?:${BULLET_SYMBOL}|${EMOJI}|${ORDINAL})\ufe0f? ?){1,4}`;
const EMPTY_CHECKBOX = /^(?:\[ ?\]|\( ?\)|[☐□▢◻⬜❏❑◯]\ufe0f?) ?/;
const TICKED_CHECKBOX = /^(?:\[[x✓✔]\]|\(x\)|[☑☒✅✓✔✗✘]\ufe0f?) ?/i;
const TRAILING_TICK = / ?[✅✓✔]\ufe0f?$/;
const STRIKETHROUGH = /^~~?([^~]+)~~?|\u0336/g;
const EMPHASIS = /\*\*|__|\b_|_\b/g;
const QUOTED_CELL = /(?<=^|[,;] ?)"([^"]{0,200})"(?=[,;]|$)/g;
const MARKDOWN_TABLE_ROW = /^\|.*\|$/;
const MARKDOWN_LINK = /\[([^[\]]{1,200})\](?=\(http)/g;
const MARKER_OR_AMOUNT_CELL =
  /^(?:.\ufe0f?|[a-z]\)|[-\d\s.,/)[\]x¼-¾]{1,12})$/i;
const UNIT_CELL = compilePattern`(\d)[,;] ?(?=${UNIT}(?:[,;]|$))`;

function getMarker(
  heading: string,
  bullet: string,
  checkbox: string,
): SourceLine['marker'] {
  if (heading) {
    return 'heading';
  }
  if (checkbox) {
    return 'checkbox';
  }
  return bullet ? 'bullet' : 'none';
}

/** Joins a row's cells with commas, except after a list marker or an amount. */
function joinCells(rawLine: string): string {
  const [firstCell = '', ...cells] = rawLine
    .split(MARKDOWN_TABLE_ROW.test(rawLine.trim()) ? '|' : '\t')
    .map(normalizeText)
    .filter(Boolean);
  const separator = MARKER_OR_AMOUNT_CELL.test(firstCell) ? ' ' : ', ';
  const text = [firstCell, cells.join(', ')].filter(Boolean).join(separator);
  return text || normalizeText(rawLine);
}

export function createSourceLine(
  text: string,
  startsParagraph: boolean,
): SourceLine {
  const scanner = new Scanner(text);
  scanner.consumePattern(CHAT_PREFIX);
  const heading = scanner.consumePattern(HEADING_MARKER);
  const bullet = scanner.consumePattern(BULLET);
  const tick = scanner.consumePattern(TICKED_CHECKBOX);
  const checkbox = tick || scanner.consumePattern(EMPTY_CHECKBOX);
  const unstruckText = scanner.remainder
    .replace(STRIKETHROUGH, '$1')
    .replace(TRAILING_TICK, '');
  const plainText = unstruckText
    .replace(EMPHASIS, '')
    .replace(MARKDOWN_LINK, '$1 ')
    .replace(QUOTED_CELL, '$1')
    .replace(UNIT_CELL, '$1 ')
    .trim();
  const fields = parseQuotedItem(scanner.remainder);
  return {
    text: plainText || text,
    marker: getMarker(heading, bullet, checkbox),
    isCompleted: tick !== '' || (!fields && unstruckText !== scanner.remainder),
    isItem: !heading && plainText !== '',
    startsParagraph,
    fields,
  };
}

export function createSourceLines(rawLines: string[]): SourceLine[] {
  const texts = rawLines.map(joinCells);
  return texts.flatMap((text, index) =>
    text ? createSourceLine(text, !texts[index - 1]) : [],
  );
}

/** Marks as non-items the lines with no `fields` for which `predicate` holds. */
export function excludeLines(
  lines: SourceLine[],
  predicate: (line: SourceLine, index: number) => boolean,
): SourceLine[] {
  return lines.map((line, index) =>
    line.isItem && !line.fields && predicate(line, index)
      ? {...line, isItem: false}
      : line,
  );
}
