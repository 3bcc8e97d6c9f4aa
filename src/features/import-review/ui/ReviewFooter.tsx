import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {MAX_LIST_ITEMS} from '@/entities/list/model/ShoppingList';
import {formatCount} from '@/shared/lib/text';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Touchable} from '@/shared/ui/Touchable';

import type {ImportReviewScreenModel} from '../model/useImportReviewScreen';

function describeSelection(selectedCount: number): string {
  if (selectedCount === 0) {
    return 'Check at least one item';
  }
  if (selectedCount > MAX_LIST_ITEMS) {
    const excess = formatCount(selectedCount - MAX_LIST_ITEMS, 'item');
    return `A list holds up to ${formatCount(MAX_LIST_ITEMS, 'item')}. Uncheck ${excess}.`;
  }
  return `${formatCount(selectedCount, 'item')} to add`;
}

export function ReviewFooter({
  model,
}: {
  model: ImportReviewScreenModel;
}): ReactElement {
  const toggleLabel = model.areAllItemsSelected ? 'Uncheck all' : 'Check all';

  return (
    <>
      <View style={styles.summary}>
        <AppText
          aria-live="polite"
          variant="label"
          color={model.isOverListLimit ? 'danger' : 'secondaryText'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.count}>
          {describeSelection(model.selectedRows.length)}
        </AppText>
        {model.itemRows.length > 0 && (
          <Touchable
            aria-label={toggleLabel}
            onPress={model.toggleAllItems}
            style={styles.toggle}>
            <AppText
              variant="label"
              color="accent"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {toggleLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      <ButtonRow>
        {model.shouldSaveMeal && (
          <Button
            variant="secondary"
            label="Save meal only"
            isDisabled={!model.canConfirm}
            onPress={model.saveMealOnly}
          />
        )}
        <Button
          icon={Check}
          label="Confirm"
          isDisabled={!model.canConfirm}
          onPress={model.confirmImport}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    gap: spacing.md,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  count: {flex: 1, alignSelf: 'center', paddingVertical: spacing.sm},
  toggle: {justifyContent: 'center'},
});
