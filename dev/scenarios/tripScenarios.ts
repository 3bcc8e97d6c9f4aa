import {getItemNameKey} from '@/entities/item/model/getItemNameKey';

import {createSampleItems, WEEKLY_ITEMS} from './sampleItems';
import {CORNER_FRESH, createGridStore} from './sampleStores';
import type {Scenario} from './Scenario';

export const WEEKLY_LIST: Scenario = {
  items: WEEKLY_ITEMS,
  stores: [CORNER_FRESH],
  storeId: CORNER_FRESH.id,
  isPro: true,
  settings: {routeStrategy: 'coldLast'},
};

export const ACTIVE_TRIP: Scenario = {
  ...WEEKLY_LIST,
  items: WEEKLY_ITEMS.map((item, index) => ({...item, checked: index < 5})),
  isTripActive: true,
};

export const LONG_NAMES: Scenario = {
  ...WEEKLY_LIST,
  stores: [
    {
      ...CORNER_FRESH,
      name: 'Corner Fresh Neighbourhood Market at the Old Railway Station',
      aisles: CORNER_FRESH.aisles.map(aisle => ({
        ...aisle,
        name: `${aisle.name} and seasonal specials`,
      })),
    },
  ],
  items: [
    {
      name: 'Organic vine-ripened heirloom tomatoes from the market stall',
      categoryId: 'produce',
      quantity: '500 g + 2 large punnets + 1 cup',
      note: 'the ones with the green label, but only if they are not too soft',
    },
    ...WEEKLY_ITEMS,
  ],
};

/** Returns a list of `itemCount` items spread evenly over `aisleCount` aisles. */
export function createLargeList(
  aisleCount: number,
  itemCount: number,
): Scenario {
  const store = createGridStore(aisleCount);
  const items = createSampleItems(itemCount);
  return {
    ...WEEKLY_LIST,
    items,
    stores: [store],
    storeId: store.id,
    placements: items.map((item, index) => ({
      itemNameKey: getItemNameKey(item.name),
      storeId: store.id,
      aisleId: store.aisles[index % aisleCount].id,
    })),
  };
}

export const TRIP_SCENARIOS: Record<string, () => Scenario> = {
  'list-empty': () => ({}),
  'list-no-store': () => ({items: WEEKLY_ITEMS.slice(8, 11)}),
  list: () => WEEKLY_LIST,
  'list-long-names': () => LONG_NAMES,
  'list-600-items': () => createLargeList(150, 600),
  'list-during-trip': () => ({...ACTIVE_TRIP, steps: [{press: 'Back'}]}),
  'list-drawer': () => ({steps: [{press: 'Open menu'}]}),
  'list-store-picker': () => ({
    ...WEEKLY_LIST,
    steps: [{press: "Today's store: Corner Fresh"}],
  }),
  'list-edit-item': () => ({...WEEKLY_LIST, steps: [{press: 'Onions'}]}),
  'list-item-deleted': () => ({
    ...WEEKLY_LIST,
    steps: [{press: 'Onions'}, {press: 'Delete'}],
  }),
  'list-assign-aisle': () => ({
    ...WEEKLY_LIST,
    steps: [{longPress: 'Onions'}],
  }),
  'trip-map': () => ACTIVE_TRIP,
  'trip-map-builtin': () => ({
    items: createSampleItems(27),
    storeId: 'builtin-kroger',
    isTripActive: true,
  }),
  'trip-map-long-names': () => ({...LONG_NAMES, isTripActive: true}),
  'trip-map-40-aisles': () => ({
    ...createLargeList(40, 60),
    isTripActive: true,
  }),
  'trip-map-40-aisles-zoomed': () => ({
    ...createLargeList(40, 60),
    isTripActive: true,
    steps: [{press: 'Zoom in'}, {press: 'Zoom in'}],
  }),
  'trip-map-600-items': () => ({
    ...createLargeList(150, 600),
    isTripActive: true,
  }),
  'trip-map-all-done': () => ({
    ...ACTIVE_TRIP,
    items: WEEKLY_ITEMS.map(item => ({...item, checked: true})),
  }),
  'trip-map-only-unassigned': () => ({
    ...ACTIVE_TRIP,
    items: WEEKLY_ITEMS.slice(-1),
  }),
  'trip-unassigned-tray': () => ({
    ...ACTIVE_TRIP,
    steps: [{press: 'Unassigned (1)'}],
  }),
  'trip-summary': () => ({...ACTIVE_TRIP, steps: [{press: 'Finish'}]}),
  'trip-cancel': () => ({
    ...ACTIVE_TRIP,
    steps: [{press: 'Back'}, {press: 'Cancel trip'}],
  }),
  'storage-read-failed': () => ({modes: {storage: 'failingReads'}}),
  'storage-write-failed': () => ({
    ...WEEKLY_LIST,
    modes: {storage: 'failingWrites'},
  }),
  'storage-corrupt': () => ({
    ...WEEKLY_LIST,
    rawEntries: {meals: '{"version":1,"da'},
  }),
};
