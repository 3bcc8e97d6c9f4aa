import {
  formatItemLabel,
  formatItemSubtitle,
} from '@/entities/item/model/describeItem';
import type {Item} from '@/entities/item/model/Item';
import {chunkArray} from '@/shared/lib/chunkArray';
import type {Size} from '@/shared/lib/geometry';
import {estimateTextWidth} from '@/shared/lib/textMetrics';
import {spacing, typography} from '@/shared/theme/tokens';

import type {SharedGroup, SharedList} from './SharedList';

// All lengths are in dp.
const NARROW_FORMAT = {width: 480, columnCount: 2};
const WIDE_FORMAT = {width: 720, columnCount: 3};
const MAX_NARROW_ITEM_COUNT = 40;
const MAX_NARROW_STORE_SIDE = 56;
const ITEM_TEXT_WIDTH = 176;
const HEADING_HEIGHT = 40;

/** A group moves to the next column only after a multiple of this many items. */
const BLOCK_ITEM_COUNT = 4;

/** With the map, the image stays within a texture of 8,192 pixels at 3× density. */
const MAX_LEGEND_HEIGHT = 1700;

export interface ListImageLayout {
  width: number;
  /** The legend, or `undefined` when it is too tall for one image. */
  columns?: SharedGroup[][];
}

function estimateTextHeight(
  text: string,
  {fontSize, lineHeight}: {fontSize: number; lineHeight: number},
): number {
  const textWidth = estimateTextWidth(text, fontSize);
  return Math.ceil(textWidth / ITEM_TEXT_WIDTH) * lineHeight;
}

function estimateItemsHeight(items: Item[]): number {
  return items.reduce(
    (height, item) =>
      height +
      spacing.xs +
      estimateTextHeight(formatItemLabel(item), typography.label) +
      estimateTextHeight(formatItemSubtitle(item), typography.caption),
    0,
  );
}

function estimateGroupsHeight(groups: SharedGroup[]): number {
  const items = groups.flatMap(group => group.items);
  return groups.length * HEADING_HEIGHT + estimateItemsHeight(items);
}

/** Fills `columnCount` columns to about the same height, splitting long groups. */
function fillColumns(
  groups: SharedGroup[],
  columnCount: number,
): SharedGroup[][] {
  const columnHeight = estimateGroupsHeight(groups) / columnCount;
  const columns = Array.from({length: columnCount}, (): SharedGroup[] => []);
  let offset = 0;

  for (const group of groups) {
    const itemsByColumn = columns.map((): Item[] => []);
    offset += HEADING_HEIGHT;
    for (const block of chunkArray(group.items, BLOCK_ITEM_COUNT)) {
      itemsByColumn[Math.floor(offset / columnHeight)].push(...block);
      offset += estimateItemsHeight(block);
    }
    itemsByColumn.forEach((items, columnIndex) => {
      if (items.length > 0) {
        columns[columnIndex].push({...group, items});
      }
    });
  }
  return columns;
}

export function layOutListImage(
  {groups}: SharedList,
  store: Size = {width: 0, height: 0},
): ListImageLayout {
  const itemCount = groups.flatMap(group => group.items).length;
  const isNarrow =
    itemCount <= MAX_NARROW_ITEM_COUNT &&
    Math.max(store.width, store.height) <= MAX_NARROW_STORE_SIDE;
  const {width, columnCount} = isNarrow ? NARROW_FORMAT : WIDE_FORMAT;
  const columns = fillColumns(groups, columnCount);
  const legendHeight = Math.max(...columns.map(estimateGroupsHeight));

  return legendHeight > MAX_LEGEND_HEIGHT ? {width} : {width, columns};
}
