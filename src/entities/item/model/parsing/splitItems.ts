import {normalizeDigits, parseQuantity} from './amounts';
import {COMMA, isRemark, splitClauses} from './clauses';
import {isKnownItem} from './isKnownItem';
import {hasLetter} from './patterns';
import {COMPOUND_NAME} from './productNames';

/** Longer text that the catalog does not recognise is taken for a remark. */
const MAX_UNKNOWN_ITEM_WORD_COUNT = 4;

const LIST_SEPARATOR = /[;；、，•]| [|·] /g;
const CONJUNCTION = /(?:^| )(?:and|&) /gi;

function splitText(text: string, separator: RegExp): string[] {
  return splitClauses(text, separator).map(clause => clause.text);
}

function isShort(text: string): boolean {
  return text.split(' ').length <= MAX_UNKNOWN_ITEM_WORD_COUNT;
}

function canBeItems(parts: string[]): boolean {
  return (
    parts.length > 1 &&
    parts.every(
      part =>
        hasLetter(part) &&
        !isRemark(part) &&
        !parseQuantity(normalizeDigits(part)),
    )
  );
}

function areKnownItems(parts: string[]): boolean {
  return canBeItems(parts) && parts.filter(isKnownItem).length >= 2;
}

/** Splits the "eggs and bread" of "milk, eggs and bread". */
function splitLastPart(text: string): string[] {
  const parts = splitText(text, CONJUNCTION);
  return areKnownItems(parts) && !COMPOUND_NAME.test(text)
    ? parts
    : [text.replace(/^(?:and|&) /i, '')];
}

function splitAtCommas(text: string): string[] {
  const parts = splitText(text, COMMA);
  return areKnownItems(parts)
    ? [...parts.slice(0, -1), ...splitLastPart(parts[parts.length - 1])]
    : [text];
}

/** Splits "milk, eggs, bread", and leaves "onion, chopped" whole. */
export function splitItems(text: string): string[] {
  // Punctuation after a spaced em dash belongs to a note.
  if (text.includes(' — ')) {
    return [text];
  }
  const parts = splitText(text, LIST_SEPARATOR);
  const isList =
    canBeItems(parts) &&
    parts.every(part => isShort(part) || isKnownItem(part));
  return (isList ? parts : [text]).flatMap(splitAtCommas);
}
