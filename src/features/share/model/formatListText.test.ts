import {parseItemText} from '@/entities/item/model/parseItemText';
import {createListRoute} from '@/entities/route/model/createListRoute';
import {BUILTIN_STORES} from '@/entities/store/model/builtins';
import {createSampleItems} from '@dev/scenarios/sampleItems';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {SPECIAL_NAMES} from '@dev/scenarios/shareScenarios';

import {formatListText} from './formatListText';
import {createSharedList} from './SharedList';

const MILK = {
  id: 'milk',
  name: 'Milk',
  categoryId: 'dairy-eggs',
  quantity: '2',
};
const AMBIGUOUS_NAMES = [
  ...SPECIAL_NAMES,
  '12',
  '2 for 1',
  'Market 32',
  'Tea, coffee',
  'Dairy: milk',
  'Ingredients',
  'Method',
  'Total',
];

function createList(items, store, checkedIds = []) {
  const route = createListRoute(items, store, [], 'aisleOrder');
  return createSharedList(route, new Set(checkedIds));
}

function getFields({name, quantity, note}) {
  return {name, quantity, note};
}

function importList(list) {
  return parseItemText(formatListText(list))
    .filter(row => row.selected)
    .map(getFields);
}

function getExportedFields(list) {
  return list.groups.flatMap(group => group.items).map(getFields);
}

it('groups the items by aisle in route order', () => {
  const items = [
    {name: 'Candles', categoryId: 'other'},
    MILK,
    {name: 'Pears', categoryId: 'produce', note: 'ripe'},
  ];

  expect(
    formatListText(createList(items, CORNER_FRESH, [MILK.id])).split('\n'),
  ).toEqual([
    'Shopping list · Corner Fresh',
    '',
    'Produce:',
    '☐ Pears — ripe',
    '',
    'Dairy:',
    '☑ Milk (2)',
    '',
    'Unassigned:',
    '☐ Candles',
  ]);
});

describe('importing the text', () => {
  it.each(BUILTIN_STORES)('returns the items of a list for $name', store => {
    const list = createList(createSampleItems(60), store);

    expect(importList(list)).toEqual(getExportedFields(list));
  });

  it('leaves a checked item unselected', () => {
    expect(importList(createList([MILK], CORNER_FRESH, [MILK.id]))).toEqual([]);
  });

  it.each(AMBIGUOUS_NAMES)('returns an item named %s', name => {
    const list = createList([{...MILK, name, note: name}]);

    expect(importList(list)).toEqual(getExportedFields(list));
  });

  it.each(AMBIGUOUS_NAMES)('adds no item for a store named %s', name => {
    const list = createList([MILK], {...CORNER_FRESH, name});

    expect(importList(list)).toEqual([getFields(MILK)]);
  });

  it.each(AMBIGUOUS_NAMES)('adds no item for an aisle named %s', name => {
    const aisles = CORNER_FRESH.aisles.map(aisle => ({...aisle, name}));
    const list = createList([MILK], {...CORNER_FRESH, aisles});

    expect(importList(list)).toEqual([getFields(MILK)]);
  });
});
