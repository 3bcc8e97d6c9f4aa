import type {CategoryId} from '@/entities/category/model/Category';
import {AISLE_PALETTE} from '@/entities/store/model/aislePalette';
import type {Aisle, Store} from '@/entities/store/model/Store';
import type {Point, Rect, Size} from '@/shared/lib/geometry';

import {isColdByDefault} from './categoryTags';
import {createAisle, createAisleNames, moveToFreeFloor} from './createAisle';
import {
  createFreeCellMask,
  findNearestFreeRect,
  getDepartmentDepth,
  listRects,
} from './freeFloor';

const DEPARTMENTS_PER_WALL = 3;

export interface DepartmentPreset {
  name: string;
  categoryId: CategoryId;
  color: string;
  /** The department's usual position, as fractions of the store's size. */
  anchor: Point;
}

const COLORS = Object.fromEntries(
  AISLE_PALETTE.map(({name, color}) => [name, color]),
);

function definePreset(
  name: string,
  categoryId: CategoryId,
  color: string,
  anchor: Point,
): DepartmentPreset {
  return {name, categoryId, color, anchor};
}

export const DEPARTMENT_PRESETS = [
  definePreset('Produce', 'produce', COLORS.Green, {x: 0, y: 0.7}),
  definePreset('Bakery', 'bakery', COLORS.Amber, {x: 0.15, y: 0}),
  definePreset('Meat', 'meat-seafood', COLORS.Red, {x: 0.5, y: 0}),
  definePreset('Dairy', 'dairy-eggs', COLORS.Sky, {x: 0.85, y: 0}),
  definePreset('Frozen', 'frozen', COLORS.Blue, {x: 1, y: 0.28}),
  definePreset('Deli', 'deli', COLORS.Orange, {x: 0, y: 0.28}),
  definePreset('Alcohol', 'alcohol', COLORS.Violet, {x: 1, y: 0.7}),
  definePreset('Pharmacy', 'personal-care', COLORS.Pink, {x: 0.85, y: 1}),
];

function listWallRects(size: Size, length: number): Rect[] {
  const depth = getDepartmentDepth(size);
  return [
    ...[0, size.height - depth].flatMap(y =>
      listRects({x: 0, y, w: size.width, h: depth}, {w: length, h: depth}),
    ),
    ...[0, size.width - depth].flatMap(x =>
      listRects({x, y: 0, w: depth, h: size.height}, {w: depth, h: length}),
    ),
  ];
}

/** Creates a department on the free stretch of wall nearest its usual position. */
export function createDepartment(
  store: Store,
  {name, categoryId, color, anchor}: DepartmentPreset,
): Aisle {
  const mask = createFreeCellMask(store, 1);
  const target = {x: anchor.x * store.width, y: anchor.y * store.height};
  const shortestWall = Math.min(store.width, store.height);
  const gapCount = DEPARTMENTS_PER_WALL - 1;
  const length = Math.floor((shortestWall - gapCount) / DEPARTMENTS_PER_WALL);
  const halfLength = Math.ceil(length / 2);
  const rect =
    findNearestFreeRect(mask, listWallRects(store, length), target) ??
    findNearestFreeRect(mask, listWallRects(store, halfLength), target) ??
    moveToFreeFloor(store, {
      x: Math.round(target.x),
      y: Math.round(target.y),
      w: halfLength,
      h: getDepartmentDepth(store),
    });

  return createAisle(store, {
    name: createAisleNames(store, name)[0],
    rect,
    color,
    cold: isColdByDefault([categoryId]),
    categoryIds: [categoryId],
  });
}
