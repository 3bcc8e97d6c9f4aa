import {screen} from '@testing-library/react-native';

import {LIST_FULL_MESSAGE} from '@/entities/list/model/ShoppingList';
import {
  createLongReviewScenario,
  createReviewScenario,
} from '@dev/scenarios/importScenarios';
import {createSampleItems} from '@dev/scenarios/sampleItems';
import {readStoredItems} from '@dev/testing/importActions';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

const TWO_ITEMS = createReviewScenario('2 onions, chopped\neggs');
const LONG_NAME = `Z${'z'.repeat(60)}`;

describe('Confirm', () => {
  it('adds the rows with their category, note and source', async () => {
    const services = await renderApp(TWO_ITEMS);

    await pressButton('Confirm');

    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Onions', quantity: '2', note: 'chopped', categoryId: 'produce'},
      {name: 'Eggs', categoryId: 'dairy-eggs', source: 'text'},
    ]);
  });

  it('leaves out an unchecked row', async () => {
    const services = await renderApp(TWO_ITEMS);
    await pressControl('checkbox', 'Include Onions');

    await pressButton('Confirm');

    expect(await readStoredItems(services)).toMatchObject([{name: 'Eggs'}]);
  });

  it('is disabled when every row is unchecked', async () => {
    await renderApp(TWO_ITEMS);

    await pressButton('Uncheck all');

    expect(screen.getByRole('button', {name: 'Confirm'})).toBeDisabled();
  });

  it('can be undone as a whole', async () => {
    const services = await renderApp(TWO_ITEMS);
    await pressButton('Confirm');

    await pressButton('Undo');

    expect(await readStoredItems(services)).toEqual([]);
  });

  it('keeps the review open when the list has no room', async () => {
    await renderApp({
      ...createReviewScenario('capers'),
      items: createSampleItems(1000),
    });

    await pressButton('Confirm');

    expect(screen.getByText(LIST_FULL_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Include Capers')).toBeChecked();
  });
});

describe('rows', () => {
  it('marks an item that is already on the list', async () => {
    await renderApp({...TWO_ITEMS, items: [{name: 'Onion'}]});

    expect(screen.getAllByText('Already on your list')).toHaveLength(1);
  });

  it('recovers a skipped line when it is checked', async () => {
    const services = await renderApp(
      createReviewScenario('- [ ] eggs\n- [x] lemon'),
    );

    await pressControl('checkbox', 'Include Lemon');
    await pressButton('Confirm');

    expect(await readStoredItems(services)).toMatchObject([
      {name: 'Eggs'},
      {name: 'Lemon'},
    ]);
  });

  it('says when every line was skipped', async () => {
    await renderApp(createReviewScenario('## Dinner\n- [x] lemon'));

    expect(screen.getByRole('alert')).toHaveTextContent(/^No items found/);
  });

  it('mounts only the rows near the viewport', async () => {
    await renderApp(createLongReviewScenario(1000));

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });

  it('names the limit when more rows are checked than a list holds', async () => {
    await renderApp(createLongReviewScenario(1002));

    expect(
      screen.getByText('A list holds up to 1,000 items. Uncheck 2 items.'),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Confirm'})).toBeDisabled();
  });
});

describe('editing a row', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(createReviewScenario('eggs'));
    await pressButton('Eggs');
  });

  it.each(['Save changes', 'Close'])('keeps an edit on %s', async button => {
    await fillField('Quantity', '12');

    await pressButton(button);

    expect(
      screen.getByRole('button', {name: 'Eggs, Dairy & Eggs, 12'}),
    ).toBeVisible();
  });

  it('updates the category with the name', async () => {
    await fillField('Name', 'Bread');

    expect(screen.getByLabelText('Category: Bakery')).toBeVisible();
  });

  it('adds the item under a chosen category', async () => {
    await pressButton('Category: Dairy & Eggs');
    await pressControl('radio', 'Breakfast');
    await pressButton('Save changes');

    await pressButton('Confirm');

    expect(await readStoredItems(services)).toMatchObject([
      {categoryId: 'breakfast'},
    ]);
  });

  it('asks before the review discards an edit', async () => {
    await fillField('Quantity', '12');
    await pressButton('Save changes');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('an overlong name', () => {
  it('is flagged on its row', async () => {
    await renderApp(createReviewScenario(LONG_NAME));

    expect(
      screen.getByText('Keep the name to 60 characters or fewer'),
    ).toBeVisible();
  });

  it('opens whole for editing on Confirm, and nothing is added', async () => {
    const services = await renderApp(
      createReviewScenario(`eggs\n${LONG_NAME}`),
    );

    await pressButton('Confirm');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(LONG_NAME);
    expect(await readStoredItems(services)).toEqual([]);
  });
});
