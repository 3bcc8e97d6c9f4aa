import {parseItemText} from './parseItemText';

describe('parseItemText quantities', () => {
  it.each([
    '2 carrots',
    '2x carrots',
    '2 x carrots',
    'x2 carrots',
    '(2) carrots',
    'two carrots',
    '2carrots',
    'carrots 2',
    'carrots x 2',
    'carrots ×2',
    'carrots (2)',
    'carrots - 2',
    'carrots: 2',
    'carrots, 2',
    'carrots qty 2',
  ])('reads the count in %j', text => {
    expect(parseItemText(text)).toEqual([
      {name: 'Carrots', quantity: '2', selected: true},
    ]);
  });

  it.each([
    ['juice 0.5 l', 'Juice', '0.5 l'],
    ['juice 0,5 l', 'Juice', '0,5 l'],
    ['juice 1/2 l', 'Juice', '1/2 l'],
    ['ham 0.25 lb', 'Ham', '0.25 lb'],
    ['2-3 limes', 'Limes', '2-3'],
    ['2 – 3 limes', 'Limes', '2-3'],
    ['⅓ cup honey', 'Honey', '1/3 cup'],
    ['1½ cups rice', 'Rice', '1 1/2 cups'],
    ['1,000 g flour', 'Flour', '1,000 g'],
    ['2 lb chick', 'Chick', '2 lb'],
    ['1 lb 4 oz lamb', 'Lamb', '1 lb 4 oz'],
    ['1 cup plus 1 tbsp oats', 'Oats', '1 cup plus 1 tbsp'],
    ['3 x 400g tins lentils', 'Lentils', '3 x 400g tins'],
    ['330ml can of cola', 'Cola', '330ml can'],
    ['6-pack beer', 'Beer', '6-pack'],
    ['paper towels 6 rolls', 'Paper towels', '6 rolls'],
    ['9 garlic cloves', 'Garlic', '9 cloves'],
    ['7cm piece of ginger', 'Ginger', '7cm piece'],
    ['flour (500 g + 1 cup)', 'Flour', '500 g + 1 cup'],
    ['молоко 2 л', 'Молоко', '2 л'],
    ['牛奶2盒', '牛奶', '2盒'],
  ])('reads the whole quantity of %j', (text, name, quantity) => {
    expect(parseItemText(text)).toEqual([{name, quantity, selected: true}]);
  });

  it.each([
    ['Three cans of corn', 'Corn', '3 cans'],
    ['a dozen eggs', 'Eggs', '12'],
    ['half a dozen eggs', 'Eggs', '6'],
    ['eggs 2 dozen', 'Eggs', '24'],
    ['half gallon milk', 'Milk', '1/2 gallon'],
    ['one and a half cups oats', 'Oats', '1 1/2 cups'],
    ['a bag of rice', 'Rice', '1 bag'],
    ['a few lemons', 'Lemons', 'a few'],
    ['a pinch of sumac', 'Sumac', 'a pinch'],
  ])('reads the amount in words of %j', (text, name, quantity) => {
    expect(parseItemText(text)).toEqual([{name, quantity, selected: true}]);
  });

  it.each([
    ['l cup sugar', 'Sugar', '1 cup'],
    ['2OO g flour', 'Flour', '200 g'],
    ['2 Ibs beef', 'Beef', '2 lbs'],
  ])('corrects the misrecognised characters in %j', (text, name, quantity) => {
    expect(parseItemText(text)).toEqual([{name, quantity, selected: true}]);
  });

  it.each([
    '2% milk',
    '00 flour',
    '7 Up',
    '80/20 ground beef',
    '5 spice powder',
    '2 in 1 shampoo',
    '13 gallon trash bags',
    '9V battery',
    'Half and half',
    'Omega 3',
    'Diapers size 4',
    'Vitamin B12',
    'WD-40',
    'Chocolate 70%',
  ])('keeps the number in the name %j', name => {
    expect(parseItemText(name)).toEqual([{name, selected: true}]);
  });

  it.each([
    ['2 2% milk', '2% milk'],
    ['2 rolls', 'Rolls'],
    ['2 strip steaks', 'Strip steaks'],
    ['2 can openers', 'Can openers'],
    ['2 C batteries', 'C batteries'],
    ['2 t-shirts', 'T-shirts'],
    ['2 fish sticks', 'Fish sticks'],
  ])('finds no unit in %j', (text, name) => {
    expect(parseItemText(text)).toEqual([
      {name, quantity: '2', selected: true},
    ]);
  });
});
