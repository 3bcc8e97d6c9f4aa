import {createListRoute} from '@/entities/route/model/createListRoute';
import {
  getLabelBounds,
  layOutStopMarkers,
} from '@/entities/route/model/layOutStopMarkers';
import {BUILTIN_STORES} from '@/entities/store/model/builtins';
import {layOutAisleLabel} from '@/entities/store/model/mapLabels';
import {doRectsOverlap, scaleRect} from '@/shared/lib/geometry';
import {createSampleItems} from '@dev/scenarios/sampleItems';
import {createLargeList} from '@dev/scenarios/tripScenarios';

import {layOutChips} from './layOutChips';

const PHONE_MAP_SIDE = 342;
const LARGE_LIST = createLargeList(40, 60);

function layOutMap({stores: [store], items, placements = []}, zoom = 1) {
  const cellSize =
    (zoom * PHONE_MAP_SIDE) / Math.max(store.width, store.height);
  const route = createListRoute(items, store, placements, 'shortest');
  const markerRects = layOutStopMarkers(store, route, cellSize, 'start');
  const chips = layOutChips(store, route.stops, markerRects, cellSize);
  return {store, cellSize, markerRects, chips};
}

describe.each([1, 1.8, 3.2])('40 aisles with 60 items at zoom %d', zoom => {
  const {store, cellSize, markerRects, chips} = layOutMap(LARGE_LIST, zoom);

  it('has no collision among chips, markers and labels', () => {
    const rects = [
      ...chips.map(chip => chip.rect),
      ...markerRects,
      ...getLabelBounds(store, cellSize, 'start'),
    ];

    const collisions = rects.filter(rect =>
      rects.some(other => other !== rect && doRectsOverlap(rect, other)),
    );

    expect(collisions).toEqual([]);
  });

  it('shows or counts every item', () => {
    expect(chips.flatMap(chip => chip.items)).toHaveLength(60);
  });

  it('puts every chip on its own aisle', () => {
    expect(
      chips.filter(
        chip =>
          !doRectsOverlap(chip.rect, scaleRect(chip.aisle.rect, cellSize)),
      ),
    ).toEqual([]);
  });

  it('labels every aisle at 10 dp or more', () => {
    const fontSizes = store.aisles.map(
      aisle => layOutAisleLabel(aisle, cellSize).fontSize,
    );

    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(10);
  });
});

it('replaces counts with item chips when zoomed in', () => {
  const {chips} = layOutMap(LARGE_LIST, 3.2);

  expect(chips.filter(chip => chip.kind === 'item')).toHaveLength(60);
});

it.each(BUILTIN_STORES)('shows or counts all of 60 items in $name', store => {
  const {chips} = layOutMap({
    stores: [store],
    items: createSampleItems(62).filter(item => item.categoryId !== 'other'),
  });

  expect(chips.flatMap(chip => chip.items)).toHaveLength(60);
});
