import type {Item} from './Item';

/** Formats an item's name with its quantity: "Oats, 1 kg". */
export function formatItemLabel({
  name,
  quantity,
}: Pick<Item, 'name' | 'quantity'>): string {
  return quantity ? `${name}, ${quantity}` : name;
}

/** Formats the line under an item's name: "ripe · for Chili". */
export function formatItemSubtitle({
  note,
  mealNames = [],
}: Pick<Item, 'note' | 'mealNames'>): string {
  const mealsText = mealNames.length > 0 && `for ${mealNames.join(', ')}`;
  return [note, mealsText].filter(Boolean).join(' · ');
}
