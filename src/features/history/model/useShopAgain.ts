import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import type {Item, NewItem} from '@/entities/item/model/Item';
import {getListedNameKeys} from '@/entities/list/model/listSelectors';
import {useListStoreApi} from '@/entities/list/model/listStore';
import {LIST_FULL_MESSAGE} from '@/entities/list/model/ShoppingList';
import type {Store} from '@/entities/store/model/Store';
import type {Trip} from '@/entities/trip/model/Trip';
import {formatCount} from '@/shared/lib/text';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useShowToast} from '@/shared/ui/Toast';

/** Skips what is still to buy, so that carried items keep their quantities. */
function findUnlistedItems(trip: Trip, listItems: Item[]): NewItem[] {
  const listedKeys = getListedNameKeys(listItems.filter(item => !item.checked));
  return trip.items
    .filter(item => !listedKeys.has(getItemNameKey(item.name)))
    .map(({name, categoryId, quantity}) => ({
      name,
      categoryId,
      quantity,
      source: 'history',
    }));
}

/**
 * Returns a function that adds a trip's items to the list and opens it. A list
 * that is empty or has no store also takes `store`.
 */
export function useShopAgain(): (trip: Trip, store?: Store) => void {
  const navigation = useStackNavigation();
  const listStore = useListStoreApi();
  const showToast = useShowToast();

  return function shopAgain(trip, store) {
    const {list, items, addItems, undoChange, setStoreId} =
      listStore.getState();
    const newItems = findUnlistedItems(trip, items);
    if (newItems.length === 0) {
      showToast({message: 'Everything from this trip is already on your list'});
      return;
    }
    const change = addItems(newItems);
    if (!change) {
      showToast({message: LIST_FULL_MESSAGE});
      return;
    }
    const shouldSetStore = store && (items.length === 0 || !list.storeId);
    if (shouldSetStore) {
      setStoreId(store.id);
    }
    showToast({
      message: `Added ${formatCount(newItems.length, 'item')} to your list`,
      action: {
        label: 'Undo',
        onPress() {
          undoChange(change);
          if (shouldSetStore) {
            setStoreId(list.storeId);
          }
        },
      },
    });
    navigation.popTo('Home', {screen: 'List'});
  };
}
