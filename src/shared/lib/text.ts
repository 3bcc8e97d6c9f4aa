// Soft hyphen, zero-width space, direction marks, word joiner, byte-order mark.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

/** Composes Unicode, drops invisible characters, and collapses whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the form in which names are compared. Accents are kept. */
export function foldCase(text: string): string {
  // Upper case first, so that "ß" and "ss" fold to the same text.
  return normalizeText(text.normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .toUpperCase()
    .toLowerCase();
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

// `toLocaleString` would build a formatter on each call.
const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats "1 item" or "1,000 items". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

const naturalCollator = new Intl.Collator('en', {numeric: true});

/** Orders "A2" before "A10". */
export function compareNaturally(first: string, second: string): number {
  return naturalCollator.compare(first, second);
}

/**
 * Joins a control's texts into its accessibility label. A label holds all the
 * visible text in reading order, so that voice control can match it.
 */
export function joinLabelParts(
  ...parts: (string | false | undefined)[]
): string {
  return parts.filter(Boolean).join(', ');
}
