import {getItemNameKey} from './getItemNameKey';

it.each([
  ['Banana', '  bananas '],
  ['Öl', 'öl'],
  ['Crème fraîche', 'Cre\u0300me frai\u0302che'],
  ['Weißwurst', 'WEISSWURST'],
  ['Oat milk', '\ufeffoat\u00a0 milk'],
  ["Za'atar", 'Za’atar'],
  ['Tomato', 'Tomatoes'],
  ['Berry', 'Berries'],
  ['Cookie', 'Cookies'],
  ['Peach', 'Peaches'],
  ['Quiche', 'Quiches'],
  ['Bay leaf', 'Bay leaves'],
  ['Olive', 'Olives'],
  ['Chilli', 'Chillies'],
  ['Cheese', 'Cheeses'],
  ['Pie', 'Pies'],
  ['Kiwi', 'Kiwis'],
])('gives "%s" and "%s" one key', (first, second) => {
  expect(getItemNameKey(first)).toBe(getItemNameKey(second));
});

it.each([
  ['Beer', 'Beef'],
  ['牛奶', '鸡蛋'],
  ['Pepper', 'Peppers'],
  ['Rose', 'Rosé'],
])('gives "%s" and "%s" different keys', (first, second) => {
  expect(getItemNameKey(first)).not.toBe(getItemNameKey(second));
});

it.each(['hummus', 'asparagus', 'sea bass', 'molasses'])(
  'does not singularize %s',
  name => {
    expect(getItemNameKey(name)).toBe(name);
  },
);
