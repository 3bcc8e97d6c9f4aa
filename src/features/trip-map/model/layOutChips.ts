import type {ItemDetails} from '@/entities/item/model/Item';
import type {RouteStop} from '@/entities/route/model/createListRoute';
import {
  getLabelBounds,
  isMapCrowded,
} from '@/entities/route/model/layOutStopMarkers';
import {
  getMapSize,
  hasTwoPillRows,
  measurePill,
  PILL_FONT_SIZE,
  PILL_HEIGHT,
} from '@/entities/store/model/mapLabels';
import type {Aisle, Store} from '@/entities/store/model/Store';
import {
  centerRectWithin,
  doRectsOverlap,
  expandRect,
  scaleRect,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';
import {formatCount} from '@/shared/lib/text';
import {truncateToWidth} from '@/shared/lib/textMetrics';

// All lengths are in dp.
const NAME_WIDTH_LIMITS = [150, 80, 48];
const SEARCH_STEP = 6;
const EDGE_INSET = 2;
/** How far outside its shelf a chip's center may be. */
const OVERHANG = {x: 12, y: 10};
const SEARCH_MARGIN = {x: NAME_WIDTH_LIMITS[0], y: PILL_HEIGHT};

export interface ChipLayout {
  /** An `item` chip shows one item; a `count` chip stands for those that do not fit. */
  kind: 'item' | 'count';
  text: string;
  rect: Rect;
  aisle: Aisle;
  items: ItemDetails[];
}

type ChipSlot = Pick<ChipLayout, 'text' | 'rect'>;

interface ChipArea {
  shelf: Rect;
  obstacles: Rect[];
  mapSize: Size;
}

function listSteps(first: number, span: number): number[] {
  return Array.from(
    {length: Math.floor(span / SEARCH_STEP) + 1},
    (_, index) => first + index * SEARCH_STEP,
  );
}

/** Lists the positions on the shelf in reading order, then those across its edges. */
function listCandidateRects({shelf, mapSize}: ChipArea, text: string): Rect[] {
  const size = measurePill(text);
  const insetX = Math.min(size.w / 2 + EDGE_INSET, shelf.w / 2);
  const insetY = (hasTwoPillRows(shelf) ? size.h : shelf.h) / 2;
  const right = shelf.x + shelf.w;
  const bottom = shelf.y + shelf.h;
  const innerXs = listSteps(shelf.x + insetX, shelf.w - 2 * insetX);
  const edgeXs = [right, shelf.x, right + OVERHANG.x, shelf.x - OVERHANG.x];
  const ys = [
    ...listSteps(shelf.y + insetY, shelf.h - 2 * insetY),
    bottom - OVERHANG.y,
    bottom,
    bottom + OVERHANG.y,
    shelf.y,
    shelf.y - OVERHANG.y,
  ];
  return [innerXs, edgeXs].flatMap(xs =>
    ys.flatMap(y => xs.map(x => centerRectWithin({x, y}, size, mapSize))),
  );
}

/** Returns the first of `texts` that has a free position. */
function findFreeSlot(
  area: ChipArea,
  chips: ChipLayout[],
  texts: string[],
): ChipSlot | undefined {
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

/** Finds a position on the shelf, or else on the floor just beside it. */
function findCountSlot(area: ChipArea, count: number): ChipSlot | undefined {
  const texts = [`+${count}`];
  const shelf = expandRect(area.shelf, {x: PILL_HEIGHT, y: 0});
  return (
    findFreeSlot(area, [], texts) ?? findFreeSlot({...area, shelf}, [], texts)
  );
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
 * Positions chips on their aisles, clear of labels, stop markers and each other.
 * The result does not depend on which items are checked.
 */
export function layOutChips(
  store: Store,
  stops: RouteStop[],
  markerRects: (Rect | undefined)[],
  cellSize: number,
): ChipLayout[] {
  const mapSize = getMapSize(store, cellSize);
  if (isMapCrowded(stops.length, mapSize)) {
    return [];
  }
  const textRects = [
    ...markerRects.filter(rect => rect !== undefined),
    ...getLabelBounds(store, cellSize, 'start'),
  ];
  let chips: ChipLayout[] = [];

  function createArea(aisle: Aisle, avoidedAisles: Aisle[]): ChipArea {
    const shelf = scaleRect(aisle.rect, cellSize);
    const searchBounds = expandRect(shelf, SEARCH_MARGIN);
    const obstacles = [
      ...textRects,
      ...chips.filter(chip => chip.aisle !== aisle).map(chip => chip.rect),
      ...avoidedAisles
        .filter(other => other !== aisle)
        .map(other => scaleRect(other.rect, cellSize)),
    ].filter(rect => doRectsOverlap(rect, searchBounds));
    return {shelf, obstacles, mapSize};
  }

  // Every aisle gets a count first, so that a neighbor's names cannot displace it.
  for (const {aisle, items} of stops) {
    const slot = findCountSlot(createArea(aisle, []), items.length);
    if (slot) {
      chips.push({kind: 'count', aisle, items, ...slot});
    }
  }
  for (const stop of stops) {
    const aisleChips = layOutAisleChips(
      stop,
      createArea(stop.aisle, store.aisles),
    );
    if (aisleChips.length > 0) {
      chips = [
        ...chips.filter(chip => chip.aisle !== stop.aisle),
        ...aisleChips,
      ];
    }
  }
  return chips;
}
