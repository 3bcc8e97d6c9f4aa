import {getCategory} from '@/entities/category/model/Category';
import {
  centerRectWithin,
  doRectsOverlap,
  getCellCenter,
  getRectCenter,
  scaleRect,
  type Point,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';
import {estimateTextWidth, truncateToWidth} from '@/shared/lib/textMetrics';

import type {Aisle, Store} from './Store';

// All lengths are in dp. Text keeps its size at every zoom.
export const PILL_FONT_SIZE = 11;
export const PILL_HEIGHT = 22;
const PILL_PADDING = 7;
const MIN_LABEL_FONT_SIZE = 10;
const MAX_LABEL_FONT_SIZE = 13;
const LABEL_PADDING = 4;
const COLD_MARK = '\u2744\ufe0e';

/** Where a wide aisle's label sits. `start` leaves room for chips. */
export type LabelAlignment = 'center' | 'start';

export interface AisleLabel {
  lines: string[];
  fontSize: number;
  isRotated: boolean;
  bounds: Rect;
}

export function getMapSize(store: Size, cellSize: number): Size {
  return {width: store.width * cellSize, height: store.height * cellSize};
}

export function measurePill(text: string): Pick<Rect, 'w' | 'h'> {
  return {
    w: estimateTextWidth(text, PILL_FONT_SIZE) + 2 * PILL_PADDING,
    h: PILL_HEIGHT,
  };
}

export function hasTwoPillRows(shelf: Rect): boolean {
  return shelf.h >= 2 * PILL_HEIGHT;
}

/** Positions the Entrance and Checkout pills, stacking them if they collide. */
export function layOutEndpoints(
  store: Store,
  cellSize: number,
): Record<'entrance' | 'checkout', Rect> {
  const layOutPill = (text: string, cell: Point): Rect =>
    centerRectWithin(
      getCellCenter(cell, cellSize),
      measurePill(text),
      getMapSize(store, cellSize),
    );
  const entrance = layOutPill('Entrance', store.entrance);
  const checkout = layOutPill('Checkout', store.checkout);
  if (doRectsOverlap(entrance, checkout)) {
    checkout.y =
      entrance.y + (entrance.y < PILL_HEIGHT ? PILL_HEIGHT : -PILL_HEIGHT);
  }
  return {entrance, checkout};
}

/**
 * Fits a label inside an aisle, at the top if the aisle is tall. Returns
 * `undefined` when no legible text fits at `cellSize`.
 */
export function layOutAisleLabel(
  aisle: Aisle,
  cellSize: number,
  alignment: LabelAlignment = 'center',
): AisleLabel | undefined {
  const rect = scaleRect(aisle.rect, cellSize);
  const thickness = Math.min(rect.w, rect.h);
  if (thickness < MIN_LABEL_FONT_SIZE + 1) {
    return undefined;
  }
  const fontSize = Math.max(
    MIN_LABEL_FONT_SIZE,
    Math.min(MAX_LABEL_FONT_SIZE, Math.floor(cellSize * 1.2), thickness - 4),
  );
  const lineHeight = Math.min(thickness, fontSize + 4);
  const center = getRectCenter(rect);
  const emojis = aisle.categoryIds.slice(0, 1).map(id => getCategory(id).emoji);
  const coldMarks = aisle.cold ? [COLD_MARK] : [];
  const variants = [
    [...emojis, aisle.name, ...coldMarks],
    [aisle.name, ...coldMarks],
    [aisle.name],
  ];
  const isTall = rect.h > rect.w;
  const nameWidth = estimateTextWidth(aisle.name, fontSize);

  if (isTall && nameWidth <= rect.w - 2) {
    const lines = variants.find(
      parts => parts.length * lineHeight <= rect.h / 2,
    ) ?? [aisle.name];
    const w = Math.max(nameWidth, fontSize);
    const h = lines.length * lineHeight;
    const y = rect.y + Math.min(LABEL_PADDING, (rect.h - h) / 2);
    return {
      lines,
      fontSize,
      isRotated: false,
      bounds: {x: center.x - w / 2, y, w, h},
    };
  }

  const maxLength = Math.max(rect.w, rect.h) - 2 * LABEL_PADDING;
  // The emoji and cold mark give way to the stop marker beside a tall aisle.
  const maxDecoratedLength = isTall ? maxLength / 2 : maxLength;
  const text =
    variants
      .map(parts => parts.join(' '))
      .find(
        variant => estimateTextWidth(variant, fontSize) <= maxDecoratedLength,
      ) ?? truncateToWidth(aisle.name, fontSize, maxLength);
  const length = estimateTextWidth(text, fontSize);
  const centeredOrigin = {
    x: center.x - length / 2,
    y: center.y - lineHeight / 2,
  };
  const startOrigin = {
    x: rect.x + LABEL_PADDING,
    y: hasTwoPillRows(rect) ? rect.y + LABEL_PADDING : centeredOrigin.y,
  };
  const bounds = isTall
    ? {
        x: center.x - lineHeight / 2,
        y: rect.y + LABEL_PADDING,
        w: lineHeight,
        h: length,
      }
    : {
        ...(alignment === 'center' ? centeredOrigin : startOrigin),
        w: length,
        h: lineHeight,
      };
  return {lines: [text], fontSize, isRotated: isTall, bounds};
}
