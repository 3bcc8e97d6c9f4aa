const CURRENCY_SYMBOLS_AND_SPACES = /[\p{Sc}\s']/gu;

// Each pattern captures the whole part, then the decimals. "1,234" matches none,
// because its separator could mark either thousands or decimals.
const AMOUNT_PATTERNS = [
  /^(\d{1,9})[.,]?()$/,
  /^(\d{0,9})[.,](\d{1,2})$/,
  /^(\d{1,3}(?:,\d{3}){1,2})\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3}){1,2}),(\d{1,2})$/,
];

/** Reads "$42.50", "42,50 €" or "1,234.56"; returns `undefined` for other text. */
export function parseReceiptTotal(text: string): number | undefined {
  const amount = text
    .normalize('NFKC')
    .replace(CURRENCY_SYMBOLS_AND_SPACES, '');
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amount)).find(
    Boolean,
  );
  return match
    ? Number(`${match[1].replace(/\D/g, '')}.${match[2]}`)
    : undefined;
}
