import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {object, type InferType} from 'yup';

import {itemEntrySchema, parseItemEntry} from '@/entities/item/model/itemEntry';
import type {ItemText} from '@/entities/item/model/ItemText';
import {mealNameSchema} from '@/entities/meal/model/mealNameSchema';
import {useMealStoreApi, type QuickMeal} from '@/entities/meal/model/mealStore';
import {createId} from '@/shared/lib/createId';
import {
  useDiscardGuard,
  type DiscardGuard,
} from '@/shared/navigation/useDiscardGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useShowToast} from '@/shared/ui/Toast';

const mealFormSchema = object({name: mealNameSchema, entry: itemEntrySchema});

type MealFormValues = InferType<typeof mealFormSchema>;

interface MealEditorScreenModel {
  isNewMeal: boolean;
  control: Control<MealFormValues>;
  ingredients: ItemText[];
  discardGuard: DiscardGuard;
  focusEntry(): void;
  addTypedIngredients(): void;
  updateIngredient(index: number, ingredient: ItemText): void;
  removeIngredient(index: number): void;
  saveMeal(): void;
  deleteMeal(): void;
}

export function useMealEditorScreen(mealId?: string): MealEditorScreenModel {
  const navigation = useStackNavigation();
  const mealStore = useMealStoreApi();
  const showToast = useShowToast();
  const [initialMeal] = useState((): QuickMeal => {
    const savedMeal = mealStore.getState().meals.find(({id}) => id === mealId);
    return savedMeal ?? {id: createId(), name: '', ingredients: []};
  });
  const [ingredients, setIngredients] = useState(initialMeal.ingredients);
  const form = useForm<MealFormValues>({
    mode: 'onChange',
    resolver: yupResolver(mealFormSchema),
    defaultValues: {name: initialMeal.name, entry: ''},
  });
  const discardGuard = useDiscardGuard(
    form.formState.isDirty || ingredients !== initialMeal.ingredients,
  );

  function closeEditor(message: string): void {
    showToast({message});
    discardGuard.allowRemoval();
    navigation.goBack();
  }

  function saveMeal({name, entry}: MealFormValues): void {
    const allIngredients = [...parseItemEntry(entry), ...ingredients];
    if (allIngredients.length === 0) {
      form.setError('entry', {message: 'Add at least one ingredient'});
      return;
    }
    mealStore
      .getState()
      .saveMeal({...initialMeal, name, ingredients: allIngredients});
    closeEditor(`${name} saved`);
  }

  return {
    isNewMeal: mealId === undefined,
    control: form.control,
    ingredients,
    discardGuard,
    focusEntry: () => form.setFocus('entry'),
    addTypedIngredients() {
      const entry = form.getValues('entry');
      if (itemEntrySchema.isValidSync(entry)) {
        // Newest first, so that each addition shows above the keyboard.
        setIngredients([...parseItemEntry(entry), ...ingredients]);
        form.resetField('entry');
      }
    },
    updateIngredient(updatedIndex, updatedIngredient) {
      setIngredients(
        ingredients.map((ingredient, index) =>
          index === updatedIndex ? updatedIngredient : ingredient,
        ),
      );
    },
    removeIngredient(removedIndex) {
      setIngredients(ingredients.filter((_, index) => index !== removedIndex));
    },
    saveMeal: form.handleSubmit(saveMeal),
    deleteMeal() {
      mealStore.getState().deleteMeal(initialMeal.id);
      closeEditor(`${initialMeal.name} deleted`);
    },
  };
}
