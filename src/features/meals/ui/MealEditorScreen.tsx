import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ItemTextSheet} from '@/entities/item/ui/ItemTextSheet';
import {formatCount} from '@/shared/lib/text';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {spacing} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {DiscardSheet} from '@/shared/ui/DiscardSheet';
import {FormTextField} from '@/shared/ui/FormTextField';
import {HeaderButton} from '@/shared/ui/HeaderButton';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {SectionedList} from '@/shared/ui/SectionedList';

import {useMealEditorScreen} from '../model/useMealEditorScreen';
import {IngredientRow} from './IngredientRow';

export function MealEditorScreen({
  route,
}: StackScreenProps<'MealEditor'>): ReactElement {
  const model = useMealEditorScreen(route.params?.mealId);
  const {isNewMeal, control, ingredients} = model;
  const [editedIndex, setEditedIndex] = useState<number>();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const fields = (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="name"
        label="Meal name"
        placeholder="e.g. Taco night"
        autoFocus={isNewMeal}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={model.focusEntry}
      />
      <FormTextField
        control={control}
        name="entry"
        label="New ingredient"
        placeholder="e.g. 2 onions"
        autoCorrect={false}
        submitBehavior="submit"
        onSubmitEditing={model.addTypedIngredients}
        trailing={
          <IconButton
            variant="tinted"
            icon={Plus}
            label="Add ingredient"
            onPress={model.addTypedIngredients}
          />
        }
      />
    </View>
  );

  return (
    <Screen
      title={isNewMeal ? 'New meal' : 'Edit meal'}
      actions={
        <>
          {!isNewMeal && (
            <IconButton
              variant="header"
              icon={Trash}
              label="Delete meal"
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
          <HeaderButton label="Save" onPress={model.saveMeal} />
        </>
      }>
      <SectionedList
        header={fields}
        sections={[
          {
            title: 'Ingredients',
            caption: formatCount(ingredients.length, 'item'),
            rows: [...ingredients.keys()],
            emptyContent: (
              <Banner
                tone="info"
                message="Type each ingredient above, with its quantity if you like, and press Return."
              />
            ),
          },
        ]}
        getRowKey={index => index}
        renderRow={index => (
          <IngredientRow
            ingredient={ingredients[index]}
            onEdit={() => setEditedIndex(index)}
            onRemove={() => model.removeIngredient(index)}
          />
        )}
      />
      {editedIndex !== undefined && (
        <ItemTextSheet
          title="Edit ingredient"
          item={ingredients[editedIndex]}
          onSave={ingredient => model.updateIngredient(editedIndex, ingredient)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this meal?"
          message="Ingredients that are already on your list stay there."
          confirmLabel="Delete"
          onConfirm={model.deleteMeal}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardSheet
        guard={model.discardGuard}
        title="Discard your changes?"
        message="This meal has changes that aren't saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({fields: {gap: spacing.md}});
