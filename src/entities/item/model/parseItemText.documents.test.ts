import {formatItemLabel} from './describeItem';
import {parseItemText} from './parseItemText';

function getSelectedLabels(...lines) {
  return parseItemText(lines.join('\n'))
    .filter(row => row.selected)
    .map(formatItemLabel);
}

describe('parseItemText lists', () => {
  it.each([
    '2 onions\neggs',
    '2 onions\\neggs',
    '\ufeff2\u00a0onions\r\neggs\r\n',
    '  2 onions\r\r\teggs',
    '- 2 onions\n* eggs',
    '•\t2 onions\n•\teggs',
    '1. 2 onions\n2) eggs',
    '- [ ] 2 onions\n- [ ] eggs',
    '☐ 2 onions\n▢ eggs',
    '🧅 2 onions\n🥚 eggs',
    '**2** onions,\n_eggs_.',
    '[09/01/2027, 10:15:00] Me: 2 onions\neggs',
  ])('reads %j as the clean text', text => {
    expect(parseItemText(text)).toEqual([
      {name: 'Onions', quantity: '2', selected: true},
      {name: 'Eggs', selected: true},
    ]);
  });

  it.each([
    'milk, eggs, bread',
    'milk,eggs,bread',
    'milk; eggs; bread',
    'milk, eggs and bread',
    'milk, eggs, and bread',
    'milk\teggs\nbread',
    'To buy: milk, eggs, bread',
  ])('splits %j into three items', text => {
    expect(getSelectedLabels(text)).toEqual(['Milk', 'Eggs', 'Bread']);
  });

  it('keeps a product with "and" whole at the end of a series', () => {
    expect(getSelectedLabels('milk, mac and cheese')).toEqual([
      'Milk',
      'Mac and cheese',
    ]);
  });

  it.each(['- [x] lemon', '~~lemon~~', '☑ lemon', 'lemon ✓', 'l̶e̶m̶o̶n̶'])(
    'shows the completed item %j unselected',
    text => {
      expect(parseItemText(text)).toEqual([{name: 'Lemon', selected: false}]);
    },
  );

  it.each([
    'Shopping list',
    'Groceries for the week',
    '## Dinner',
    'For the sauce:',
    'PRODUCE',
    'Saturday 9 January',
    'https://example.com/list',
    'Total: $12.40',
    'Serves 4',
    'Preheat the oven to 200C.',
    'Sent from my phone',
    '- [ ]',
    '---',
  ])('shows %j unselected', text => {
    expect(parseItemText(text)).toMatchObject([{selected: false}]);
  });

  it.each([
    'Dinner rolls',
    'Frozen peas',
    'Total 0% yogurt',
    'Roast beef',
    'Card',
  ])('selects %j, which starts like a line that is not an item', name => {
    expect(getSelectedLabels(name)).toEqual([name]);
  });

  it.each([
    ['front matter', '---\ntitle: Food\ntags: home\n---\nmilk\neggs'],
    ['a title above a blank line', 'Cabin weekend\n\nmilk\neggs'],
    ['a title above bullets', 'Pancakes\n- milk\n- eggs'],
    ['an underlined title', 'Pancakes\n========\nmilk\neggs'],
    ['group labels', 'Drinks\nmilk\n\nBaking\neggs'],
  ])('skips %s', (_, text) => {
    expect(getSelectedLabels(text)).toEqual(['Milk', 'Eggs']);
  });

  it('selects a group label that stands among items', () => {
    expect(getSelectedLabels('fruit', 'milk', 'snacks')).toHaveLength(3);
  });

  it('returns no rows for blank text', () => {
    expect(parseItemText(' \n\t\u200b\n')).toEqual([]);
  });
});

describe('parseItemText tables', () => {
  it.each([
    'Item\tQuantity\nMilk\t2\nFlour\t1 kg',
    'Qty\tProduct\n2\tMilk\n1 kg\tFlour',
    'name,amount,unit\n"Milk",2,\nFlour,1,kg',
    'Cabin weekend;\n;\nItem;Qty\nMilk;2\n;\nFlour;1 kg\nTotal;3',
    'Item,Qty\nDairy:,\nMilk,2\nPantry,\nFlour,1 kg',
    '| Item | Qty |\n|---|---|\n| Milk | 2 |\n| Flour | 1 kg |',
    'Item,Qty,Bought\nMilk,2,no\nRice,1,yes\nFlour,1 kg,',
    'Milk\t2\nFlour\t1\tkg',
    '2\tMilk\n1\tkg\tFlour',
    '"Milk","2"\n"Flour","1 kg"',
  ])('reads a name and a quantity from each row of %j', text => {
    expect(getSelectedLabels(text)).toEqual(['Milk, 2', 'Flour, 1 kg']);
  });

  it('skips the header of a single column', () => {
    expect(parseItemText('Item\nMilk').map(row => row.selected)).toEqual([
      false,
      true,
    ]);
  });

  it('reads the rows after an unclosed quotation mark', () => {
    expect(getSelectedLabels('Item\tQty', '"Milk\t2', 'Flour\t1 kg')).toContain(
      'Flour, 1 kg',
    );
  });

  it('keeps the cells of other columns in the note', () => {
    expect(parseItemText('Item,Qty,Brand\nMilk,a lot,own label')).toEqual([
      {name: 'Item, Qty, Brand', selected: false},
      {name: 'Milk', quantity: 'a lot', note: 'own label', selected: true},
    ]);
  });
});

describe('parseItemText recipes and receipts', () => {
  it('selects only the ingredients of a whole recipe', () => {
    const labels = getSelectedLabels(
      'Leek soup',
      'A warming bowl with cream',
      'Prep time: 10 min',
      'Ingredients',
      '3 leeks',
      'For the topping',
      'chives',
      'Method',
      '1. Leeks go in first',
      'Notes',
      'Good with bread',
    );

    expect(labels).toEqual(['Leeks, 3', 'Chives']);
  });

  it('selects only the ingredients of a recipe with no headings', () => {
    const labels = getSelectedLabels(
      'Leek soup',
      'Serves 4',
      '3 leeks',
      'Simmer the leeks until soft.',
    );

    expect(labels).toEqual(['Leeks, 3']);
  });

  it('selects the ingredients of each of two recipes', () => {
    const labels = getSelectedLabels(
      'Soup\nIngredients:\n3 leeks\nDirections:\nBoil',
      'Salad\nIngredients:\n2 beets\nDirections:\nSlice',
    );

    expect(labels).toEqual(['Leeks, 3', 'Beets, 2']);
  });

  it('selects only the purchases on a receipt', () => {
    const labels = getSelectedLabels(
      'CORNER FRESH',
      '12 Orchard Road',
      'OAT MILK 004900001234 F 3.48 N',
      'BANANAS 1.24',
      '2.10 lb @ 0.59/lb',
      '2 BAGELS 1.98 F',
      'SUBTOTAL 6.70',
      'VISA 6.70',
      'See you soon',
    );

    expect(labels).toEqual(['OAT MILK', 'BANANAS', 'BAGELS, 2']);
  });
});
