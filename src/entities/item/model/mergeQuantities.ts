import Fraction from 'fraction.js';

import {singularizeWord} from '@/shared/lib/singularizeWord';

const PART_SEPARATOR = ' + ';

// Ranges ("2-3") and ambiguous numbers ("1,000") do not match, and are not summed.
const SUMMABLE_QUANTITY =
  /^((?:\d+ )?\d+\/[1-9]\d*|\d+(?:[.,]\d{1,2})?) ?(\p{L}\D*)?$/u;

function getUnitKey(unit: string = ''): string {
  return singularizeWord(unit.toLowerCase());
}

function sumQuantities(first: string, second: string): string | undefined {
  const [, firstAmount, firstUnit] = SUMMABLE_QUANTITY.exec(first) ?? [];
  const [, secondAmount, secondUnit] = SUMMABLE_QUANTITY.exec(second) ?? [];
  if (
    !firstAmount ||
    !secondAmount ||
    getUnitKey(firstUnit) !== getUnitKey(secondUnit)
  ) {
    return undefined;
  }
  const sum = new Fraction(firstAmount.replace(',', '.')).add(
    secondAmount.replace(',', '.'),
  );
  const amount = `${firstAmount}${secondAmount}`.includes('/')
    ? sum.toFraction(true)
    : sum.toString();
  return firstUnit ? `${amount} ${firstUnit}` : amount;
}

/** Sums amounts of the same unit and joins the others with "+". */
export function mergeQuantities(
  existing?: string,
  added?: string,
): string | undefined {
  if (!existing || !added) {
    return existing || added;
  }
  const parts = existing.split(PART_SEPARATOR);
  for (const addedPart of added.split(PART_SEPARATOR)) {
    const sums = parts.map(part => sumQuantities(part, addedPart));
    const sum = sums.find(Boolean);
    if (sum) {
      parts[sums.indexOf(sum)] = sum;
    } else {
      parts.push(addedPart);
    }
  }
  return parts.join(PART_SEPARATOR);
}
