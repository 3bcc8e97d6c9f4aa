import {shallow} from 'zustand/shallow';

import type {Aisle, Store} from '@/entities/store/model/Store';
import {createId} from '@/shared/lib/createId';
import type {Point, Rect, Size} from '@/shared/lib/geometry';

import {clampRect} from './storeElements';

export type AisleChanges = Partial<
  Pick<Aisle, 'name' | 'color' | 'cold' | 'categoryIds'>
>;

/** The floor fits two rows of ten aisles inside a ring of departments. */
export function createBlankStore(now: Date): Store {
  return {
    id: createId(),
    name: '',
    kind: 'custom',
    width: 41,
    height: 46,
    entrance: {x: 8, y: 45},
    checkout: {x: 21, y: 45},
    aisles: [],
    updatedAt: now.toISOString(),
  };
}

/** An aisle that does not move keeps its identity, so it is not drawn again. */
function mapRects(
  store: Store,
  transformRect: (rect: Rect, elementId: string) => Rect,
): Store {
  function transformEndpoint(id: 'entrance' | 'checkout'): Point {
    const {x, y} = transformRect({...store[id], w: 1, h: 1}, id);
    return {x, y};
  }

  return {
    ...store,
    entrance: transformEndpoint('entrance'),
    checkout: transformEndpoint('checkout'),
    aisles: store.aisles.map(aisle => {
      const rect = transformRect(aisle.rect, aisle.id);
      return shallow(rect, aisle.rect) ? aisle : {...aisle, rect};
    }),
  };
}

export function setElementRect(
  store: Store,
  elementId: string,
  nextRect: Rect,
): Store {
  return mapRects(store, (rect, id) =>
    id === elementId ? clampRect(nextRect, store) : rect,
  );
}

/** Swaps left and right. */
export function mirrorStore(store: Store): Store {
  return mapRects(store, rect => ({...rect, x: store.width - rect.x - rect.w}));
}

/** What stands against a wall moves with it, and nothing is left outside. */
export function resizeStore(store: Store, {width, height}: Size): Store {
  return mapRects({...store, width, height}, ({x, y, w, h}) => {
    const isAtRightWall = x > 0 && x + w === store.width;
    const isAtBottomWall = y > 0 && y + h === store.height;
    return clampRect(
      {
        x: isAtRightWall ? width - w : x,
        y: isAtBottomWall ? height - h : y,
        w,
        h,
      },
      {width, height},
    );
  });
}

export function updateAisle(
  store: Store,
  aisleId: string,
  changes: AisleChanges,
): Store {
  return {
    ...store,
    aisles: store.aisles.map(aisle =>
      aisle.id === aisleId ? {...aisle, ...changes} : aisle,
    ),
  };
}

export function removeAisle(store: Store, aisleId: string): Store {
  return {...store, aisles: store.aisles.filter(({id}) => id !== aisleId)};
}

export function appendAisles(store: Store, aisles: Aisle[]): Store {
  return {...store, aisles: [...store.aisles, ...aisles]};
}
