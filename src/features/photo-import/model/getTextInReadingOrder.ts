import type {Rect} from '@/shared/lib/geometry';
import type {RecognizedLine} from '@/shared/services/TextRecognizer';

import {joinAmountLines} from './joinAmountLines';

/** How far the left edges of one column's lines may differ, in line heights. */
const COLUMN_EDGE_TOLERANCE = 1.5;

/** Allows a vertical offset, since handwritten columns do not share baselines. */
function isRightOf(rect: Rect, other: Rect): boolean {
  return rect.x > other.x + other.w && Math.abs(rect.y - other.y) < rect.h;
}

/** Returns the x coordinate at which the second column starts, or `Infinity`. */
function findColumnBoundary(lines: RecognizedLine[]): number {
  const columnEdges = lines
    .filter(line => lines.some(other => isRightOf(line.rect, other.rect)))
    .map(({rect}) => rect.x - rect.h * COLUMN_EDGE_TOLERANCE);
  const leftEdge = Math.min(...lines.map(line => line.rect.x));
  return Math.min(...columnEdges.filter(edge => edge > leftEdge));
}

function sortByColumn(lines: RecognizedLine[]): RecognizedLine[] {
  if (lines.length === 0) {
    return [];
  }
  const boundary = findColumnBoundary(lines);
  const firstColumn = lines
    .filter(line => line.rect.x < boundary)
    .sort((first, second) => first.rect.y - second.rect.y);
  const otherLines = lines.filter(line => line.rect.x >= boundary);
  return [...firstColumn, ...sortByColumn(otherLines)];
}

/** Returns a photo's text column by column, each from top to bottom. */
export function getTextInReadingOrder(lines: RecognizedLine[]): string {
  return sortByColumn(joinAmountLines(lines))
    .map(line => line.text)
    .join('\n');
}
