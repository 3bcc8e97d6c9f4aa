import * as fc from 'fast-check';

import {CATEGORY_IDS} from '@/entities/category/model/Category';
import {ROUTE_STRATEGIES} from '@/entities/settings/model/Settings';
import {APP_ICON_IDS} from '@/shared/services/AppIconSwitcher';

import {createGridStore} from '../scenarios/sampleStores';
import {SPECIAL_NAMES} from '../scenarios/shareScenarios';

const id = fc.uuid();
const categoryId = fc.constantFrom(...CATEGORY_IDS);
const name = fc.oneof(
  fc.constantFrom(...SPECIAL_NAMES, '__proto__'),
  fc.string({unit: 'grapheme', maxLength: 6}).map(text => `A${text}`),
);
const timestamp = fc
  .integer({min: Date.parse('2025-01-01'), max: Date.parse('2027-02-01')})
  .map(time => new Date(time).toISOString());

function makeOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, {nil: undefined, freq: 2});
}

function makeUniqueArray<Value extends {id: string}>(
  arbitrary: fc.Arbitrary<Value>,
) {
  return fc.uniqueArray(arbitrary, {selector: value => value.id});
}

const tripItemFields = {
  name,
  categoryId,
  quantity: makeOptional(name),
  checked: fc.boolean(),
};

const store = fc
  .tuple(fc.integer({min: 1, max: 6}), name)
  .map(([aisleCount, storeName]) => ({
    ...createGridStore(aisleCount),
    name: storeName,
  }));

/** Generates the contents of every store that a backup holds. */
export const backupDataArbitrary = fc.record({
  list: fc.record({
    list: fc.record({
      id,
      state: fc.constantFrom('draft', 'active'),
      storeId: makeOptional(id),
      reminderAt: makeOptional(timestamp),
    }),
    items: makeUniqueArray(
      fc.record({
        ...tripItemFields,
        id,
        listId: id,
        note: makeOptional(name),
        addedAt: timestamp,
        source: fc.constant('manual'),
      }),
    ),
  }),
  layouts: fc.record({
    stores: makeUniqueArray(store),
    placements: fc.array(
      fc.record({itemNameKey: name, storeId: id, aisleId: id}),
    ),
  }),
  editorDraft: fc.record({draft: makeOptional(store)}),
  meals: fc.record({
    meals: makeUniqueArray(
      fc.record({id, name, ingredients: fc.array(fc.record({name}))}),
    ),
  }),
  categoryChoices: fc.record({
    choices: fc.array(fc.record({itemNameKey: name, categoryId})),
  }),
  preferences: fc.record({
    appearance: fc.constantFrom('system', 'light', 'dark'),
    accentColor: fc.stringMatching(/^#[0-9A-F]{6}$/),
    appIcon: fc.constantFrom(...APP_ICON_IDS),
    routeStrategy: fc.constantFrom(...ROUTE_STRATEGIES),
    autoStaples: fc.boolean(),
  }),
  communityPreferences: fc.record({
    hiddenAuthors: fc.array(fc.record({authorId: id, storeName: name})),
    lastSearchedArea: makeOptional(
      fc.record({lat: fc.nat(90), lon: fc.nat(180), zoom: fc.nat(16)}),
    ),
  }),
  trips: makeUniqueArray(
    fc.record({
      id,
      storeId: id,
      storeName: name,
      startedAt: timestamp,
      endedAt: timestamp,
      items: fc.array(fc.record(tripItemFields)),
      receiptTotal: makeOptional(fc.nat().map(cents => cents / 100)),
    }),
  ).map(trips =>
    trips.toSorted((first, second) =>
      second.startedAt.localeCompare(first.startedAt),
    ),
  ),
});
