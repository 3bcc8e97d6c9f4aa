import type {NewItem} from '@/entities/item/model/Item';
import {getItemTextError} from '@/entities/item/model/ItemText';
import {useCategoryResolver} from '@/entities/item/model/useCategoryResolver';
import {formatCount} from '@/shared/lib/text';
import {useServices} from '@/shared/services/Services';
import {useShowToast} from '@/shared/ui/Toast';

import {useListStoreApi} from './listStore';
import type {ItemsChange} from './revertItemsChange';
import {LIST_FULL_MESSAGE} from './ShoppingList';
import {useUndoToast} from './useUndoToast';

export type ItemDraft = Omit<NewItem, 'categoryId'> &
  Partial<Pick<NewItem, 'categoryId'>>;

function describeAddition(
  draftCount: number,
  {before, after}: ItemsChange,
): string {
  const changedItem = after.find((item, index) => item !== before[index]);
  if (draftCount > 1 || !changedItem) {
    return `${formatCount(draftCount, 'item')} added`;
  }
  const {name, quantity} = changedItem;
  if (after.length > before.length) {
    return `${name} added`;
  }
  return quantity === before[after.indexOf(changedItem)].quantity
    ? `${name}: already on your list`
    : `${name}: now ${quantity}`;
}

/**
 * Returns a function that adds items to the list and offers Undo. Past a limit
 * it adds nothing, shows the reason, and returns `false`.
 */
export function useAddItems(): (
  drafts: ItemDraft[],
  successMessage?: string,
) => boolean {
  const {haptics} = useServices();
  const listStore = useListStoreApi();
  const resolveCategoryId = useCategoryResolver();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();

  return function addItems(drafts, successMessage) {
    const textError = drafts.map(getItemTextError).find(Boolean);
    if (textError) {
      showToast({message: textError});
      return false;
    }
    const newItems = drafts.map(draft => ({
      ...draft,
      categoryId: draft.categoryId ?? resolveCategoryId(draft),
    }));
    const change = listStore.getState().addItems(newItems);
    if (!change) {
      showToast({message: LIST_FULL_MESSAGE});
      return false;
    }
    haptics.playLightImpact();
    showUndoToast(
      successMessage ?? describeAddition(drafts.length, change),
      change,
    );
    return true;
  };
}
