import type {Rect} from '@/shared/lib/geometry';
import type {RecognizedLine} from '@/shared/services/TextRecognizer';

/** A quantity or a price that names no item: "2", "x3", "500 g", "$2.49". */
const AMOUNT =
  /^[x×($£€]?\s?\p{N}[\p{N}\s.,/–-]*(?:[x×)€]|k?g|m?l|oz|lbs?|tb?sp|(?:cup|can|tin|pack|tablespoon|teaspoon)s?)?\.?$/iu;

function areOnSameRow(first: Rect, second: Rect): boolean {
  const overlap =
    Math.min(first.y + first.h, second.y + second.h) -
    Math.max(first.y, second.y);
  return overlap > Math.min(first.h, second.h) / 2;
}

function getHorizontalGap(first: Rect, second: Rect): number {
  return Math.max(first.x - second.x - second.w, second.x - first.x - first.w);
}

function joinLines(
  line: RecognizedLine,
  amount: RecognizedLine,
): RecognizedLine {
  const [left, right] =
    line.rect.x < amount.rect.x ? [line, amount] : [amount, line];
  const width = right.rect.x + right.rect.w - left.rect.x;
  return {
    text: `${left.text} ${right.text}`,
    rect: {...line.rect, x: left.rect.x, w: width},
  };
}

/**
 * Joins each amount to the nearest text on its row. The recognizer splits a row
 * at a wide gap, so a column of amounts would otherwise read as a second list.
 */
export function joinAmountLines(lines: RecognizedLine[]): RecognizedLine[] {
  const textLines = lines.filter(line => !AMOUNT.test(line.text));
  const unmatchedAmounts: RecognizedLine[] = [];

  for (const amount of lines.filter(line => AMOUNT.test(line.text))) {
    const [nearestLine] = textLines
      .filter(line => areOnSameRow(line.rect, amount.rect))
      .sort(
        (first, second) =>
          getHorizontalGap(first.rect, amount.rect) -
          getHorizontalGap(second.rect, amount.rect),
      );
    if (nearestLine) {
      textLines[textLines.indexOf(nearestLine)] = joinLines(
        nearestLine,
        amount,
      );
    } else {
      unmatchedAmounts.push(amount);
    }
  }
  return [...textLines, ...unmatchedAmounts];
}
