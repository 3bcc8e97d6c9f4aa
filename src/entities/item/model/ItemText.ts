import type {ValidationError} from 'yup';

import type {Item} from './Item';
import {itemFormSchema} from './itemFormSchema';

/** The typed parts of an item, before it has a category or a list. */
export type ItemText = Pick<Item, 'name' | 'quantity' | 'note'>;

const itemTextSchema = itemFormSchema.omit(['categoryId']);

/** Returns the message of a form rule that the item breaks, if there is one. */
export function getItemTextError({
  name,
  quantity = '',
  note = '',
}: ItemText): string | undefined {
  try {
    itemTextSchema.validateSync({name, quantity, note});
    return undefined;
  } catch (error) {
    return (error as ValidationError).message;
  }
}
