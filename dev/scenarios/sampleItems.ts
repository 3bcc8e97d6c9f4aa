import type {ItemEdits} from '@/entities/item/model/Item';

export const WEEKLY_ITEMS: (ItemEdits & {mealNames?: string[]})[] = [
  {
    name: 'Onions',
    categoryId: 'produce',
    quantity: '3',
    mealNames: ['Chili', 'Tomato soup'],
  },
  {name: 'Baby spinach', categoryId: 'produce', quantity: '200 g'},
  {name: 'Bananas', categoryId: 'produce', quantity: '6'},
  {name: 'Sourdough bread', categoryId: 'bakery'},
  {name: 'Oats', categoryId: 'breakfast', quantity: '1 kg'},
  {name: 'Honey', categoryId: 'breakfast'},
  {name: 'Granola', categoryId: 'breakfast', note: 'only if on offer'},
  {name: 'Chicken thighs', categoryId: 'meat-seafood', quantity: '2 lb'},
  {name: 'Ground beef', categoryId: 'meat-seafood', quantity: '500 g'},
  {name: 'Salmon', categoryId: 'meat-seafood'},
  {name: 'Milk', categoryId: 'dairy-eggs', quantity: '2'},
  {name: 'Frozen peas', categoryId: 'frozen'},
  {name: 'Ice cream', categoryId: 'frozen'},
  {name: 'Birthday candles', categoryId: 'other'},
];

const PANTRY_ITEMS: ItemEdits[] = [
  {name: 'Eggs', categoryId: 'dairy-eggs', quantity: '12'},
  {name: 'Coffee', categoryId: 'beverages'},
  {name: 'Chickpeas', categoryId: 'canned', quantity: '2 cans'},
  {name: 'Rice', categoryId: 'pasta-grains'},
  {name: 'Flour', categoryId: 'baking-spices'},
  {name: 'Ketchup', categoryId: 'condiments'},
  {name: 'Popcorn', categoryId: 'snacks'},
  {name: 'Red wine', categoryId: 'alcohol'},
  {name: 'Dish soap', categoryId: 'household'},
  {name: 'Toothpaste', categoryId: 'personal-care'},
  {name: 'Wipes', categoryId: 'baby'},
  {name: 'Cat food', categoryId: 'pets'},
  {name: 'Hummus', categoryId: 'deli'},
];

/** Returns `itemCount` items with distinct names, across all categories. */
export function createSampleItems(itemCount: number): ItemEdits[] {
  const items = [...WEEKLY_ITEMS, ...PANTRY_ITEMS];
  return Array.from({length: itemCount}, (_, index) => {
    const item = items[index % items.length];
    const repetition = Math.floor(index / items.length);
    return repetition === 0
      ? item
      : {...item, name: `${item.name} no. ${repetition + 1}`};
  });
}
