import {useState, type ReactElement, type ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import type {CategoryId} from '@/entities/category/model/Category';
import {CategoryChips} from '@/entities/category/ui/CategoryChips';
import {CategorySelectChip} from '@/entities/category/ui/CategorySelectChip';
import {spacing} from '@/shared/theme/tokens';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FormTextField} from '@/shared/ui/FormTextField';

import type {ItemFormValues} from '../model/itemFormSchema';

interface ItemFormFieldsProps {
  control: Control<ItemFormValues>;
  categoryId: CategoryId;
  onChooseCategory: (categoryId: CategoryId) => void;
  isNameMultiline?: boolean;
  /** Shown after the category's chip. */
  extraChips?: ReactNode;
}

/** The fields of an item in a sheet: name, quantity, note and category. */
export function ItemFormFields({
  control,
  categoryId,
  onChooseCategory,
  isNameMultiline,
  extraChips,
}: ItemFormFieldsProps): ReactElement {
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        multiline={isNameMultiline}
        style={isNameMultiline && styles.multilineName}
      />
      <View style={styles.fieldRow}>
        <View style={styles.quantity}>
          <FormTextField
            control={control}
            name="quantity"
            label="Quantity"
            placeholder="Optional"
            autoCapitalize="none"
          />
        </View>
        <View style={styles.note}>
          <FormTextField
            control={control}
            name="note"
            label="Note"
            placeholder="Brand, size…"
            autoCapitalize="none"
          />
        </View>
      </View>
      {isChoosingCategory ? (
        <CategoryChips
          role="radio"
          selectedIds={[categoryId]}
          onPress={chosenId => {
            onChooseCategory(chosenId);
            setIsChoosingCategory(false);
          }}
        />
      ) : (
        <ChipGroup>
          <CategorySelectChip
            categoryId={categoryId}
            onPress={() => setIsChoosingCategory(true)}
          />
          {extraChips}
        </ChipGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  multilineName: {height: 96},
  fieldRow: {flexDirection: 'row', gap: spacing.md},
  quantity: {flex: 2},
  note: {flex: 3},
});
