import type {ItemDetails} from '@/entities/item/model/Item';
import type {RouteStop} from '@/entities/route/model/createListRoute';
import {getLabelBounds} from '@/entities/route/model/layOutStopMarkers';
import {
  getMapSize,
  measurePill,
  PILL_FONT_SIZE,
  PILL_HEIGHT,
} from '@/entities/store/model/mapLabels';
import type {Aisle, Store} from '@/entities/store/model/Store';
import {
  centerRectWithin,
  doRectsOverlap,
  scaleRect,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';
import {formatCount} from '@/shared/lib/text';
import {truncateToWidth} from '@/shared/lib/textMetrics';

// All lengths are in dp.
const NAME_WIDTH_LIMITS = [150, 80, 48];
const SEARCH_STEP = 6;
const SEARCH_MARGIN = NAME_WIDTH_LIMITS[0];

export interface ChipLayout {
  /** An `item` chip shows one item; a `count` chip stands for those that do not fit. */
  kind: 'item' | 'count';
  text: string;
  rect: Rect;
  aisle: Aisle;
  items: ItemDetails[];
}

interface ChipArea {
  shelf: Rect;
  obstacles: Rect[];
  mapSize: Size;
}

function listSteps(first: number, last: number): number[] {
  return Array.from(
    {length: Math.floor((last - first) / SEARCH_STEP) + 1},
    (_, index) => first + index * SEARCH_STEP,
  );
}

/** Lists the positions on the shelf in reading order, then those across its edges. */
function listCandidateRects({shelf, mapSize}: ChipArea, text: string): Rect[] {
  const size = measurePill(text);
  const insetX = Math.min(size.w, shelf.w) / 2;
  const insetY = Math.min(size.h, shelf.h) / 2;
  const bottom = shelf.y + shelf.h;
  const overhang = PILL_HEIGHT / 4;
  const xs = listSteps(
    shelf.x + insetX,
    shelf.x + Math.max(insetX, shelf.w - insetX),
  );
  const ys = [
    ...listSteps(
      shelf.y + insetY,
      shelf.y + Math.max(insetY, shelf.h - insetY),
    ),
    bottom + overhang,
    shelf.y - overhang,
  ];
  return ys.flatMap(y => xs.map(x => centerRectWithin({x, y}, size, mapSize)));
}

/** Returns the first of `texts` that has a free position. */
function findFreeSlot(
  area: ChipArea,
  chips: ChipLayout[],
  texts: string[],
): Pick<ChipLayout, 'text' | 'rect'> | undefined {
  const obstacles = [...chips.map(chip => chip.rect), ...area.obstacles];
  for (const text of new Set(texts)) {
    const rect = listCandidateRects(area, text).find(
      candidate =>
        !obstacles.some(obstacle => doRectsOverlap(candidate, obstacle)),
    );
    if (rect) {
      return {text, rect};
    }
  }
  return undefined;
}

function layOutAisleChips(
  {aisle, items}: RouteStop,
  area: ChipArea,
): ChipLayout[] {
  const chips: ChipLayout[] = [];
  for (const item of items) {
    const slot = findFreeSlot(
      area,
      chips,
      NAME_WIDTH_LIMITS.map(limit =>
        truncateToWidth(item.name, PILL_FONT_SIZE, limit),
      ),
    );
    if (!slot) {
      break;
    }
    chips.push({kind: 'item', aisle, items: [item], ...slot});
  }
  if (chips.length === items.length) {
    return chips;
  }

  // Item chips are removed, last first, until the count has a position.
  for (let shownCount = chips.length; shownCount >= 0; shownCount--) {
    const shownChips = chips.slice(0, shownCount);
    const hiddenItems = items.slice(shownCount);
    const shortText = `+${hiddenItems.length}`;
    const slot = findFreeSlot(
      area,
      shownChips,
      shownCount > 0
        ? [shortText]
        : [formatCount(items.length, 'item'), shortText],
    );
    if (slot) {
      return [
        ...shownChips,
        {kind: 'count', aisle, items: hiddenItems, ...slot},
      ];
    }
  }
  return [];
}

/**
 * Positions chips on their aisles, clear of labels, stop markers, other aisles
 * and each other. The result does not depend on which items are checked.
 */
export function layOutChips(
  store: Store,
  stops: RouteStop[],
  markerRects: Rect[],
  cellSize: number,
): ChipLayout[] {
  const mapSize = getMapSize(store, cellSize);
  const shelves = store.aisles.map(aisle => scaleRect(aisle.rect, cellSize));
  const occupiedRects = [
    ...markerRects,
    ...getLabelBounds(store, cellSize),
    ...shelves,
  ];

  return stops.flatMap(stop => {
    const shelf = shelves[store.aisles.indexOf(stop.aisle)];
    const searchBounds = {
      x: shelf.x - SEARCH_MARGIN,
      y: shelf.y - PILL_HEIGHT,
      w: shelf.w + 2 * SEARCH_MARGIN,
      h: shelf.h + 2 * PILL_HEIGHT,
    };
    const obstacles = occupiedRects.filter(
      rect => rect !== shelf && doRectsOverlap(rect, searchBounds),
    );
    const chips = layOutAisleChips(stop, {shelf, obstacles, mapSize});
    occupiedRects.push(...chips.map(chip => chip.rect));
    return chips;
  });
}
