import {foldCase} from '@/shared/lib/text';

const TRAILING_NUMBER = /\d{1,6}$/;

/** "A09" becomes "A10", and "Dairy" becomes "Dairy 2". */
function incrementName(name: string, maxLength: number): string {
  const digits = TRAILING_NUMBER.exec(name)?.[0];
  const suffix = digits
    ? String(Number(digits) + 1).padStart(digits.length, '0')
    : ' 2';
  const stem = [...name.replace(TRAILING_NUMBER, '')];
  return stem.slice(0, maxLength - suffix.length).join('') + suffix;
}

/** Counts up from `firstName`, skipping the names in `existing`. */
export function createUniqueNames(
  firstName: string,
  existing: {name: string}[],
  {maxLength, count = 1}: {maxLength: number; count?: number},
): string[] {
  const takenKeys = new Set(existing.map(({name}) => foldCase(name)));
  const names: string[] = [];
  for (
    let name = firstName;
    names.length < count;
    name = incrementName(name, maxLength)
  ) {
    if (!takenKeys.has(foldCase(name))) {
      names.push(name);
    }
  }
  return names;
}
