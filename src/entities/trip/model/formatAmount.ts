const amountFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Formats "1,234.50". Receipt totals are stored without a currency. */
export function formatAmount(amount: number): string {
  return amountFormat.format(amount);
}
