import ChefHat from 'lucide-react-native/icons/chef-hat';
import type {ReactElement} from 'react';

import {FREE_PLAN} from '@/entities/entitlement/model/plans';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

interface UnsavedMealStateProps {
  mealName: string;
  onSaveMeal: () => void;
  onClose: () => void;
}

/** What a user sees after declining Pro for a meal whose items were added. */
export function UnsavedMealState({
  mealName,
  onSaveMeal,
  onClose,
}: UnsavedMealStateProps): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={ChefHat}
        title="The items are on your list"
        message={`${mealName} isn't saved, because the free plan holds ${FREE_PLAN.maxQuickMeals} Quick Meals.`}>
        <Button label="Done" onPress={onClose} />
        <Button
          variant="secondary"
          label="Save it with Pro"
          onPress={onSaveMeal}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
