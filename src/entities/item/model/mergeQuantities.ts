import Fraction from 'fraction.js';

import {singularizeWord} from '@/shared/lib/singularizeWord';

import {normalizeDigits} from './parsing/amounts';
import {findUnitSpelling} from './parsing/units';

const PART_SEPARATOR = ' + ';

// Ranges ("2-3") and ambiguous numbers ("1,000") do not match, and are not summed.
const SUMMABLE_QUANTITY =
  /^((?:\d+ )?\d+\/[1-9]\d*|0?\.\d+|\d+(?:[.,]\d{1,2})?)( ?| \(.+\) )(\p{L}\D*)?$/u;

interface SummableQuantity {
  amount: string;
  /** The text before the unit: a space, nothing, or a size as in " (14 oz) ". */
  infix: string;
  unit: string;
}

function parseSummableQuantity(text: string): SummableQuantity | undefined {
  const [, amount, infix, unit = ''] =
    SUMMABLE_QUANTITY.exec(normalizeDigits(text)) ?? [];
  return amount ? {amount, infix, unit} : undefined;
}

function getUnitKey({infix, unit}: SummableQuantity): string {
  const unitId =
    findUnitSpelling(unit)?.unitId ?? singularizeWord(unit.toLowerCase());
  return infix.trim() + unitId;
}

/** Writes `sum` in the notation of its `addends`: fraction, comma or point. */
function formatAmount(sum: Fraction, addends: string): string {
  if (addends.includes('/')) {
    return sum.toFraction(true);
  }
  return sum.toString().replace('.', addends.includes(',') ? ',' : '.');
}

function inflectUnit(
  firstUnit: string,
  secondUnit: string,
  sum: Fraction,
): string {
  const spelling = findUnitSpelling(firstUnit);
  if (!spelling) {
    // Of two forms of an unlisted unit, the longer is the plural.
    return secondUnit.length > firstUnit.length ? secondUnit : firstUnit;
  }
  if (spelling.singular === spelling.plural) {
    return firstUnit;
  }
  return sum.gt(1) ? spelling.plural : spelling.singular;
}

function sumQuantities(
  firstText: string,
  secondText: string,
): string | undefined {
  const first = parseSummableQuantity(firstText);
  const second = parseSummableQuantity(secondText);
  if (!first || !second || getUnitKey(first) !== getUnitKey(second)) {
    return undefined;
  }
  const sum = new Fraction(first.amount.replace(',', '.')).add(
    second.amount.replace(',', '.'),
  );
  return (
    formatAmount(sum, first.amount + second.amount) +
    first.infix +
    inflectUnit(first.unit, second.unit, sum)
  );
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
