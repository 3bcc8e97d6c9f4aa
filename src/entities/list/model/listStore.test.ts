import {createPersistence} from '@/shared/storage/Persistence';
import {createFakeClock} from '@dev/fakes/createFakeClock';
import {createFakeStorage} from '@dev/fakes/createFakeStorage';
import {createSampleItems} from '@dev/scenarios/sampleItems';

import {createListStore} from './listStore';
import {MAX_LIST_ITEMS} from './ShoppingList';

let getState;

beforeEach(async () => {
  ({getState} = await createListStore(
    createPersistence(createFakeStorage()),
    createFakeClock(),
  ));
});

function addItem(name, quantity?, note?) {
  return getState().addItems([
    {name, quantity, note, categoryId: 'other', source: 'manual'},
  ]);
}

function getNames() {
  return getState().items.map(item => item.name);
}

describe('addItems', () => {
  it('shows a name as typed, with its first letter capitalized', () => {
    addItem('  sea  bass ');

    expect(getNames()).toEqual(['Sea bass']);
  });

  it.each([
    [['2', '1'], '3'],
    [['200 g', '300 g', '1 cup'], '500 g + 1 cup'],
    [['2', undefined], '2'],
  ])('merges the quantities %j into one row of %s', (quantities, expected) => {
    quantities.forEach(quantity => addItem('flour', quantity));

    expect(getState().items).toMatchObject([{quantity: expected}]);
  });

  it('keeps each different note once', () => {
    ['ripe', 'organic', 'Ripe'].forEach(note =>
      addItem('Avocado', undefined, note),
    );

    expect(getState().items).toMatchObject([{note: 'ripe; organic'}]);
  });

  it('adds a second row when the first is checked', () => {
    addItem('Milk', '2');
    getState().setItemsChecked([getState().items[0].id], true);

    addItem('milk', '1');

    expect(getState().items).toMatchObject([
      {quantity: '2', checked: true},
      {quantity: '1', checked: false},
    ]);
  });

  it('adds a second row when a merge would pass the note limit', () => {
    addItem('Milk', undefined, 'a'.repeat(150));
    addItem('Milk', undefined, 'b'.repeat(150));

    expect(getNames()).toEqual(['Milk', 'Milk']);
  });

  it('adds nothing when the list would pass its limit', () => {
    const change = getState().addItems(createSampleItems(MAX_LIST_ITEMS + 1));

    expect([change, getNames()]).toEqual([undefined, []]);
  });
});

describe('undoChange', () => {
  it('restores a deleted item at its index', () => {
    ['Tea', 'Jam', 'Rice'].forEach(name => addItem(name));

    getState().undoChange(getState().deleteItem(getState().items[1].id));

    expect(getNames()).toEqual(['Tea', 'Jam', 'Rice']);
  });

  it('reverts a merged quantity', () => {
    addItem('Butter', '2');

    getState().undoChange(addItem('Butter', '1'));

    expect(getState().items).toMatchObject([{quantity: '2'}]);
  });

  it('keeps an item added after the change', () => {
    const change = addItem('Tea');
    addItem('Jam');

    getState().undoChange(change);

    expect(getNames()).toEqual(['Jam']);
  });
});
