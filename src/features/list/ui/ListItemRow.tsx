import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ItemDetails} from '@/entities/item/model/Item';
import {ItemRow} from '@/entities/item/ui/ItemRow';
import {useIsItemChecked} from '@/entities/list/model/listSelectors';
import {useSetItemsChecked} from '@/entities/list/model/useSetItemsChecked';
import {getAssignAisleGestureProps} from '@/entities/store/ui/getAssignAisleGestureProps';
import {MIN_TOUCH_TARGET, spacing} from '@/shared/theme/tokens';
import {SelectionMark} from '@/shared/ui/SelectionMark';
import {Touchable} from '@/shared/ui/Touchable';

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

  return (
    <View style={styles.row}>
      {hasCheckbox && (
        <Touchable
          role="checkbox"
          aria-label={`${item.name} in the cart`}
          aria-checked={isChecked}
          onPress={() => setItemsChecked([item.id], !isChecked)}
          style={styles.checkbox}>
          <SelectionMark kind="checkbox" isSelected={isChecked} />
        </Touchable>
      )}
      <View style={styles.item}>
        <ItemRow
          item={item}
          isStruckThrough={isChecked}
          onPress={() => onOpenSheet({name: 'editItem', itemId: item.id})}
          {...getAssignAisleGestureProps(() =>
            onOpenSheet({name: 'assignAisle', itemId: item.id}),
          )}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  checkbox: {
    width: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
  },
  item: {flex: 1},
});
