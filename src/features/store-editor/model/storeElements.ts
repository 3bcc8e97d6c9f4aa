import type {Aisle, Store} from '@/entities/store/model/Store';
import {clampNumber, type Rect, type Size} from '@/shared/lib/geometry';

export const ENDPOINTS = [
  {id: 'entrance', name: 'Entrance'},
  {id: 'checkout', name: 'Checkout'},
] as const;

/** Anything that the editor can select and move: an aisle or an endpoint. */
export interface StoreElement {
  id: string;
  name: string;
  rect: Rect;
  aisle?: Aisle;
}

export function getElements(store: Store): StoreElement[] {
  return [
    ...ENDPOINTS.map(({id, name}) => ({
      id,
      name,
      rect: {...store[id], w: 1, h: 1},
    })),
    ...store.aisles.map(aisle => ({
      id: aisle.id,
      name: aisle.name,
      rect: aisle.rect,
      aisle,
    })),
  ];
}

export function findElement(
  store: Store,
  elementId: string | undefined,
): StoreElement | undefined {
  return getElements(store).find(element => element.id === elementId);
}

/** Moves `rect` inside `bounds`, and shrinks it if it is larger. */
export function clampRect(rect: Rect, bounds: Size): Rect {
  'worklet';
  const w = clampNumber(rect.w, 1, bounds.width);
  const h = clampNumber(rect.h, 1, bounds.height);
  return {
    x: clampNumber(rect.x, 0, bounds.width - w),
    y: clampNumber(rect.y, 0, bounds.height - h),
    w,
    h,
  };
}

export function formatPosition({rect, aisle}: StoreElement): string {
  const position = `Column ${rect.x + 1}, row ${rect.y + 1}`;
  return aisle ? `${position}, ${rect.w} by ${rect.h}` : position;
}
