import type {CategoryId} from '@/entities/category/model/Category';
import {
  useDiscardGuard,
  type DiscardGuard,
} from '@/shared/navigation/useDiscardGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';

import {useAddForm, type AddForm} from './useAddForm';
import {useSuggestions, type Suggestions} from './useSuggestions';

interface AddScreenModel extends Suggestions {
  form: AddForm;
  /** The typed name, without its quantity. */
  query: string;
  hasSeveralTypedItems: boolean;
  discardGuard: DiscardGuard;
  saveAndClose(): void;
  openRecipes(): void;
  openPhotoImport(): void;
  openTextImport(): void;
  openCategory(categoryId: CategoryId): void;
}

export function useAddScreen(): AddScreenModel {
  const navigation = useStackNavigation();
  const form = useAddForm();
  const query = form.typedItems.length === 1 ? form.typedItems[0].name : '';
  const suggestions = useSuggestions(query);
  const discardGuard = useDiscardGuard(form.hasInput);

  return {
    ...suggestions,
    form,
    query,
    hasSeveralTypedItems: form.typedItems.length > 1,
    discardGuard,
    saveAndClose() {
      form.addTypedItems(() => {
        discardGuard.allowRemoval();
        navigation.goBack();
      });
    },
    openRecipes: () => navigation.navigate('Recipes'),
    openPhotoImport: () => navigation.navigate('PhotoImport'),
    openTextImport: () => navigation.navigate('TextImport'),
    openCategory: categoryId =>
      navigation.navigate('CategoryBrowse', {categoryId}),
  };
}
