import ChefHat from 'lucide-react-native/icons/chef-hat';
import type {ReactElement} from 'react';

import {FREE_PLAN} from '@/entities/entitlement/model/plans';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

interface UnsavedMealScreenProps {
  mealName: string;
  onSaveMeal: () => void;
  onClose: () => void;
}

/** What a user sees after declining Pro for a meal whose items were added. */
export function UnsavedMealScreen({
  mealName,
  onSaveMeal,
  onClose,
}: UnsavedMealScreenProps): ReactElement {
  return (
    <Screen
      title="Items added"
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Save it with Pro"
            onPress={onSaveMeal}
          />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }>
      <ScreenScrollView>
        <EmptyState
          icon={ChefHat}
          title="The items are on your list"
          message={`${mealName} isn't saved, because the free plan holds ${FREE_PLAN.maxQuickMeals} Quick Meals.`}
        />
      </ScreenScrollView>
    </Screen>
  );
}
