import {screen, within} from '@testing-library/react-native';

import {LIST_FULL_MESSAGE} from '@/entities/list/model/ShoppingList';
import {createSampleItems} from '@dev/scenarios/sampleItems';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {readStoredItems, submitField} from '@dev/testing/importActions';
import {
  fillField,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const ADD_SCREEN = {stack: [{name: 'Add'}]};

async function chooseCategory(name) {
  await pressButton(/^Category:/);
  await pressControl('radio', name);
}

async function submitEntries(entries) {
  for (const entry of entries) {
    await submitField('Item name', entry);
  }
}

describe('adding an item', () => {
  it('acceptance 1: shows Milk with the dairy emoji under Unassigned', async () => {
    await renderApp();

    await pressButton('Add');
    await fillField('Item name', 'Milk');
    await chooseCategory('Dairy & Eggs');
    await pressButton('Save');

    const row = screen.getByRole('button', {name: 'Milk'});
    expect(within(row).getByText('🥛')).toBeVisible();
    expect(screen.getByRole('heading', {name: 'Unassigned'})).toBeVisible();
  });

  it('adds on Return and stays, with an empty field', async () => {
    await renderApp(ADD_SCREEN);

    await submitField('Item name', 'milk');

    expect(screen.getByText('Milk added')).toBeVisible();
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('');
  });

  it('returns to the list on Save when nothing is typed', async () => {
    await renderApp(ADD_SCREEN);

    await pressButton('Save');

    expect(screen.getByText('Add your first item')).toBeVisible();
  });

  it('splits a quantity off the name', async () => {
    const services = await renderApp(ADD_SCREEN);

    await submitField('Item name', '2 lb chicken');

    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Chicken', quantity: '2 lb', source: 'manual'},
    ]);
  });

  it('takes any text from the quantity field', async () => {
    const services = await renderApp(ADD_SCREEN);
    await fillField('Item name', 'Basil');

    await pressButton('Add a quantity');
    await submitField('Quantity', 'a big handful');

    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Basil', quantity: 'a big handful'},
    ]);
  });

  it('adds each item of a comma-separated entry', async () => {
    const services = await renderApp(ADD_SCREEN);

    await submitField('Item name', 'milk, eggs, bread');

    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Milk', categoryId: 'dairy-eggs'},
      {name: 'Eggs', categoryId: 'dairy-eggs'},
      {name: 'Bread', categoryId: 'bakery'},
    ]);
  });

  it('removes the item again on Undo', async () => {
    const services = await renderApp(ADD_SCREEN);
    await submitField('Item name', 'milk');

    await pressButton('Undo');

    expect(await readStoredItems(services)).toEqual([]);
  });

  it.each(['Hummus', 'Asparagus', 'Sea bass', '409'])(
    'keeps %s as typed',
    async name => {
      const services = await renderApp(ADD_SCREEN);

      await submitField('Item name', name);

      expect(await readStoredItems(services)).toMatchObject([{name}]);
    },
  );
});

describe('the category', () => {
  it.each([
    ['frozen peas', 'Frozen'],
    ['2 tomatoes', 'Produce'],
    ['2 cans tomatoes', 'Canned'],
    ['6 cans cola', 'Beverages'],
  ])('is filled in for "%s" as %s', async (entry, expected) => {
    await renderApp(ADD_SCREEN);

    await fillField('Item name', entry);

    expect(screen.getByLabelText(`Category: ${expected}`)).toBeVisible();
  });

  it('remembers a correction after a relaunch', async () => {
    const services = await renderApp(ADD_SCREEN);
    await chooseCategory('Baby');
    await submitField('Item name', 'Banana');

    await relaunchApp(services, ADD_SCREEN);
    await fillField('Item name', 'bananas');

    expect(screen.getByLabelText('Category: Baby')).toBeVisible();
  });

  it('does not carry a correction over to the next item', async () => {
    await renderApp(ADD_SCREEN);
    await chooseCategory('Baby');
    await submitField('Item name', 'Banana');

    await fillField('Item name', 'bread');

    expect(screen.getByLabelText('Category: Bakery')).toBeVisible();
  });
});

describe('duplicates', () => {
  it.each([
    [['2 butter', '1 butter'], [{name: 'Butter', quantity: '3'}]],
    [
      ['200 g flour', '300 g flour', '1 cup flour'],
      [{name: 'Flour', quantity: '500 g + 1 cup'}],
    ],
    [
      ['牛奶', '鸡蛋'],
      [{name: '牛奶'}, {name: '鸡蛋'}],
    ],
    [['Öl', 'öl'], [{name: 'Öl'}]],
  ])('turns the entries %j into the rows %j', async (entries, expected) => {
    const services = await renderApp(ADD_SCREEN);

    await submitEntries(entries);

    expect(await readStoredItems(services)).toMatchObject(expected);
  });

  it.each([
    ['1 butter', 'Butter: now 3'],
    ['butter', 'Butter: already on your list'],
  ])('reports the merge of "%s" as "%s"', async (entry, expected) => {
    await renderApp({...ADD_SCREEN, items: [{name: 'Butter', quantity: '2'}]});

    await submitField('Item name', entry);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('adds a second row when the first is checked', async () => {
    const services = await renderApp({
      ...ADD_SCREEN,
      isTripActive: true,
      items: [{name: 'Milk', quantity: '2', checked: true}],
    });

    await submitField('Item name', '1 milk');

    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Milk', quantity: '2', checked: true},
      {name: 'Milk', quantity: '1', checked: false},
    ]);
  });

  it('puts a plural in the aisle where its singular was placed', async () => {
    const {id: aisleId, storeId} = CORNER_FRESH.aisles.find(
      aisle => aisle.name === 'A1',
    );
    await renderApp({
      ...ADD_SCREEN,
      stores: [CORNER_FRESH],
      storeId,
      placements: [{itemNameKey: 'banana', storeId, aisleId}],
    });

    await fillField('Item name', 'bananas');
    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'A1'})).toBeVisible();
  });
});

describe('invalid input', () => {
  it.each([
    [61, 'Keep the name to 60 characters or fewer'],
    [1001, /up to 1,000 characters/],
  ])('names the limit at %i characters', async (length, expected) => {
    await renderApp(ADD_SCREEN);

    await fillField('Item name', 'z'.repeat(length));

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('asks for a name when only a quantity is typed', async () => {
    await renderApp(ADD_SCREEN);
    await pressButton('Add a quantity');

    await submitField('Quantity', '2');

    expect(screen.getByText('Enter a name')).toBeVisible();
  });

  it('keeps the typed text when the list is full', async () => {
    await renderApp({...ADD_SCREEN, items: createSampleItems(1000)});

    await submitField('Item name', 'Capers');

    expect(screen.getByText(LIST_FULL_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Capers');
  });
});

describe('going back with typed text', () => {
  beforeEach(async () => {
    await renderApp(ADD_SCREEN);
    await fillField('Item name', 'Capers');
    await pressButton('Back');
  });

  it('keeps the text on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Capers');
  });

  it('adds nothing on Discard', async () => {
    await pressButton('Discard');

    expect(screen.getByText('Add your first item')).toBeVisible();
  });
});
