import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {CategoryChips} from '@/entities/category/ui/CategoryChips';
import {CategorySelectChip} from '@/entities/category/ui/CategorySelectChip';
import {spacing} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FormTextField} from '@/shared/ui/FormTextField';
import {IconButton} from '@/shared/ui/IconButton';
import {Sheet} from '@/shared/ui/Sheet';

import type {AddForm} from '../model/useAddForm';

export function AddFormFields({form}: {form: AddForm}): ReactElement {
  const {control, typedItems, categoryId, quantity} = form;
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const typedNames = typedItems.map(item => item.name);

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="entry"
        label="Item name"
        isLabelHidden
        icon={Search}
        placeholder="e.g. milk, or 2 lb chicken"
        autoFocus
        autoCorrect={false}
        submitBehavior="submit"
        onSubmitEditing={() => form.addTypedItems()}
        trailing={
          form.hasInput && (
            <IconButton
              icon={CornerDownLeft}
              label="Add to list"
              onPress={form.addTypedItems}
            />
          )
        }
      />
      {typedItems.length > 1 ? (
        <Banner
          tone="info"
          icon={ListPlus}
          message={`Adds ${typedNames.length} items: ${typedNames.join(', ')}`}
        />
      ) : (
        <ChipGroup>
          <CategorySelectChip
            categoryId={categoryId}
            onPress={() => setIsChoosingCategory(true)}
          />
          {!form.isQuantityFieldOpen && (
            <Chip
              isSelected={!!quantity}
              aria-label={quantity ? undefined : 'Add a quantity'}
              label={quantity ? `Quantity: ${quantity}` : 'Quantity'}
              icon={quantity ? undefined : Plus}
              onPress={form.openQuantityField}
            />
          )}
        </ChipGroup>
      )}
      {form.isQuantityFieldOpen && (
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          placeholder={quantity ?? 'e.g. 2, 500 g or 1 pack'}
          autoFocus
          autoCapitalize="none"
          submitBehavior="submit"
          onSubmitEditing={() => form.addTypedItems()}
        />
      )}
      {isChoosingCategory && (
        <Sheet
          title="Category"
          subtitle="Remembered the next time you add this item"
          onClose={() => setIsChoosingCategory(false)}>
          <CategoryChips
            role="radio"
            selectedIds={categoryId && [categoryId]}
            onPress={chosenId => {
              form.chooseCategory(chosenId);
              setIsChoosingCategory(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({fields: {gap: spacing.md}});
