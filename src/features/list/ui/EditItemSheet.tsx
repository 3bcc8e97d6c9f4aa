import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getCategory} from '@/entities/category/model/Category';
import {CategoryChips} from '@/entities/category/ui/CategoryChips';
import {spacing} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Sheet} from '@/shared/ui/Sheet';

import {
  useEditItemSheet,
  type EditItemSheetProps,
} from '../model/useEditItemSheet';

/** Closing the sheet also saves, so that typed text is never lost. */
export function EditItemSheet(props: EditItemSheetProps): ReactElement {
  const {
    control,
    categoryId,
    setCategoryId,
    saveAndClose,
    saveAndAssignAisle,
    deleteItem,
  } = useEditItemSheet(props);
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const category = getCategory(categoryId);

  return (
    <Sheet title="Edit item" onClose={saveAndClose}>
      <FormTextField control={control} name="name" label="Name" />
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
          onPress={id => {
            setCategoryId(id);
            setIsChoosingCategory(false);
          }}
        />
      ) : (
        <ChipGroup>
          <Chip
            isSelected
            aria-label={`Category: ${category.name}`}
            label={category.name}
            emoji={category.emoji}
            trailingIcon={ChevronDown}
            onPress={() => setIsChoosingCategory(true)}
          />
          <Chip
            isSelected
            label="Assign aisle"
            icon={MapPin}
            onPress={saveAndAssignAisle}
          />
        </ChipGroup>
      )}
      <ButtonRow>
        <Button
          variant="danger"
          icon={Trash}
          label="Delete"
          onPress={deleteItem}
        />
        <Button label="Save changes" onPress={saveAndClose} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fieldRow: {flexDirection: 'row', gap: spacing.md},
  quantity: {flex: 2},
  note: {flex: 3},
});
