import ChefHat from 'lucide-react-native/icons/chef-hat';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {FormTextField} from '@/shared/ui/FormTextField';
import {ListCard} from '@/shared/ui/ListCard';
import {SwitchRow} from '@/shared/ui/SwitchRow';

import type {ReviewFormValues} from '../model/useImportReviewScreen';

interface ReviewMealFieldsProps {
  control: Control<ReviewFormValues>;
  isAtMealLimit: boolean;
}

export function ReviewMealFields({
  control,
  isAtMealLimit,
}: ReviewMealFieldsProps): ReactElement {
  const {field: saveField} = useController({control, name: 'shouldSaveMeal'});
  const {field: nameField, fieldState} = useController({
    control,
    name: 'mealName',
  });
  // A name labels the items on the list even when the meal is not saved.
  const isNameVisible =
    saveField.value || nameField.value !== '' || fieldState.isDirty;

  return (
    <ListCard>
      <SwitchRow
        icon={ChefHat}
        title="Save as a Quick Meal"
        subtitle={
          isAtMealLimit ? 'Another meal needs Pro' : 'Add it again with one tap'
        }
        value={saveField.value}
        onChange={saveField.onChange}
      />
      {isNameVisible && (
        <View style={styles.name}>
          <FormTextField
            control={control}
            name="mealName"
            label="Meal name"
            placeholder="e.g. Taco night"
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({name: {padding: spacing.md}});
