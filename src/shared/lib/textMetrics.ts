// SVG text cannot be measured before it is drawn, so widths are estimated from
// the advance widths of Roboto Bold, in em, rounded up per character class.
const ADVANCE_WIDTHS: [RegExp, number][] = [
  [/[ iIjl.,:;'!|]/, 0.29],
  [/[frt()/-]/, 0.38],
  [/[mwMW@%]/, 0.88],
  [/[A-Z&]/, 0.68],
  [/[ -\u024f]/, 0.57],
  [/[\u0250-\u1fff]/, 0.68],
  [/…/, 0.75],
];
const WIDE_CHARACTER_WIDTH = 1.25;

function getAdvanceWidth(character: string): number {
  const entry = ADVANCE_WIDTHS.find(([pattern]) => pattern.test(character));
  return entry ? entry[1] : WIDE_CHARACTER_WIDTH;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += getAdvanceWidth(character);
  }
  return width * fontSize;
}

/** Shortens `text` with an ellipsis until it fits `maxWidth`. */
export function truncateToWidth(
  text: string,
  fontSize: number,
  maxWidth: number,
): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) {
    return text;
  }
  let prefix = '';
  let width = estimateTextWidth('…', fontSize);
  for (const character of text) {
    width += getAdvanceWidth(character) * fontSize;
    if (width > maxWidth) {
      break;
    }
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}
