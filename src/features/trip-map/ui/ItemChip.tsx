import Check from 'lucide-react-native/icons/check';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {getCategory} from '@/entities/category/model/Category';
import type {ItemDetails} from '@/entities/item/model/Item';
import {useIsItemChecked} from '@/entities/list/model/listSelectors';
import {getAssignAisleGestureProps} from '@/entities/store/ui/getAssignAisleGestureProps';
import {joinLabelParts} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

import type {CheckChange} from '../model/useCheckHistory';

interface ItemChipProps {
  item: ItemDetails;
  aisleId?: string;
  onCheck: (change: CheckChange) => void;
  onAssignAisle: (item: ItemDetails) => void;
}

/** A thumb-sized chip that checks an item. */
export const ItemChip = memo(function ItemChip({
  item,
  aisleId,
  onCheck,
  onAssignAisle,
}: ItemChipProps): ReactElement {
  const styles = useStyles();
  const isChecked = useIsItemChecked(item.id);

  return (
    <Touchable
      role="checkbox"
      aria-label={joinLabelParts(item.name, item.quantity, item.note)}
      aria-checked={isChecked}

      style={[styles.chip, isChecked && styles.checkedChip]}
      onPress={() =>
        onCheck({itemIds: [item.id], checked: !isChecked, aisleId})
      }
      {...getAssignAisleGestureProps(() => onAssignAisle(item))}>
      <View style={styles.symbol}>
        {isChecked ? (
          <Icon icon={Check} color="secondaryText" />
        ) : (
          <AppText allowFontScaling={false}>
            {getCategory(item.categoryId).emoji}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText
          variant="strong"
          color={isChecked ? 'secondaryText' : 'text'}
          style={isChecked && styles.checkedName}>
          {item.quantity ? `${item.name} · ${item.quantity}` : item.name}
        </AppText>
        {!!item.note && (
          <AppText variant="caption" color="secondaryText">
            {item.note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
  },
  checkedChip: {borderColor: colors.inset, backgroundColor: colors.inset},
  // A fixed width, so that checking never moves a neighboring chip.
  symbol: {width: 22, alignItems: 'center'},
  text: {flexShrink: 1},
  checkedName: {textDecorationLine: 'line-through'},
}));
