import {memo, type ReactElement} from 'react';

import type {ItemDetails} from '@/entities/item/model/Item';
import {ItemRow} from '@/entities/item/ui/ItemRow';
import {useIsItemChecked} from '@/entities/list/model/listSelectors';
import {useSetItemsChecked} from '@/entities/list/model/useSetItemsChecked';
import {getAssignAisleGestureProps} from '@/entities/store/ui/getAssignAisleGestureProps';
import {CheckboxRow} from '@/shared/ui/CheckboxRow';

import type {ListSheet} from '../model/useListScreen';

interface ListItemRowProps {
  item: ItemDetails;
  hasCheckbox: boolean;
  onOpenSheet: (sheet: ListSheet) => void;
}

export const ListItemRow = memo(function ListItemRow({
  item,
  hasCheckbox,
  onOpenSheet,
}: ListItemRowProps): ReactElement {
  const isChecked = useIsItemChecked(item.id);
  const setItemsChecked = useSetItemsChecked();
  const row = (
    <ItemRow
      item={item}
      isStruckThrough={isChecked}
      onPress={() => onOpenSheet({name: 'editItem', itemId: item.id})}
      {...getAssignAisleGestureProps(() =>
        onOpenSheet({name: 'assignAisle', itemId: item.id}),
      )}
    />
  );

  if (!hasCheckbox) {
    return row;
  }
  return (
    <CheckboxRow
      label={`${item.name} in the cart`}
      isChecked={isChecked}
      onToggle={() => setItemsChecked([item.id], !isChecked)}>
      {row}
    </CheckboxRow>
  );
});
