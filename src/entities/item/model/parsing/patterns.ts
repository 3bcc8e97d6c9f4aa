/** Splits a data table at each comma that is followed by whitespace. */
export function parseEntries(table: string): string[] {
  return table.split(/,\s/).map(entry => entry.trim().replace(/\s+/g, ' '));
}

/** Returns a group that matches one of the `sources`, longest first. */
export function createAlternation(sources: string[]): string {
  const sortedSources = [...sources].sort(
    (first, second) => second.length - first.length,
  );
  return `(?:${sortedSources.join('|')})`;
}

/** Returns a group that matches one entry of a comma-separated `table`. */
export function compileTable(table: string): string {
  return createAlternation(parseEntries(table));
}

/**
 * Template tag for a case-insensitive expression with interpolated sources.
 * Unanchored expressions use bounded quantifiers, which keeps parsing linear.
 */
export function compilePattern(
  template: TemplateStringsArray,
  ...sources: (string | number)[]
): RegExp {
  return new RegExp(String.raw(template, ...sources), 'i');
}

/** Unlike `\b`, holds after a non-ASCII letter and fails before a hyphen. */
export const WORD_END = '(?=$|[ ,;:/()])';

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}
