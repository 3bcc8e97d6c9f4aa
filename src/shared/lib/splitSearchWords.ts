import {foldCase, removeAccents} from './text';

const PLAIN_WORDS = /^[a-z\d]+( [a-z\d]+)*$/i;

/** Splits `text` into words without case, accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  // Most names need no Unicode normalization, the main cost of indexing them.
  if (PLAIN_WORDS.test(text)) {
    return text.toLowerCase().split(' ');
  }
  return (
    removeAccents(foldCase(text))
      .replace(/'/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}
