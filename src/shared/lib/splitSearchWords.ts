import {foldCase, removeAccents} from './text';

/** Splits `text` into words without case, accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return (
    removeAccents(foldCase(text))
      .replace(/'/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}
