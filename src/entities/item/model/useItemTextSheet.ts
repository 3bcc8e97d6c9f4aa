import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';

import type {CategoryId} from '@/entities/category/model/Category';
import {capitalizeFirstLetter} from '@/shared/lib/text';

import {useCategoryChoiceStore} from './categoryChoiceStore';
import {itemFormSchema, type ItemFormValues} from './itemFormSchema';
import type {ItemText} from './ItemText';
import {useCategoryResolver} from './useCategoryResolver';

export interface ItemTextSheetOptions {
  item: ItemText;
  onSave: (item: ItemText) => void;
  onClose: () => void;
}

interface ItemTextSheetModel {
  control: Control<ItemFormValues>;
  /** Follows the name until the user chooses a category. */
  categoryId: CategoryId;
  chooseCategory(categoryId: CategoryId): void;
  saveAndClose(): void;
  /** Saves first if anything was edited, so that typed text is never lost. */
  closeSheet(): void;
}

export function useItemTextSheet({
  item,
  onSave,
  onClose,
}: ItemTextSheetOptions): ItemTextSheetModel {
  const resolveCategoryId = useCategoryResolver();
  const rememberCategory = useCategoryChoiceStore(
    state => state.rememberCategory,
  );
  const {control, formState, handleSubmit, setValue, trigger} =
    useForm<ItemFormValues>({
      mode: 'onChange',
      resolver: yupResolver(itemFormSchema),
      defaultValues: {
        categoryId: resolveCategoryId(item),
        name: item.name,
        quantity: item.quantity ?? '',
        note: item.note ?? '',
      },
    });
  const [name, quantity, categoryId] = useWatch({
    control,
    name: ['name', 'quantity', 'categoryId'],
  });
  const isCategoryChosen = formState.touchedFields.categoryId;

  // An imported line can break a limit before it is edited.
  useEffect(() => {
    trigger();
  }, [trigger]);

  const saveAndClose = handleSubmit(values => {
    if (isCategoryChosen) {
      rememberCategory(values.name, values.categoryId);
    }
    onSave({
      name: capitalizeFirstLetter(values.name),
      quantity: values.quantity || undefined,
      note: values.note || undefined,
    });
    onClose();
  });

  return {
    control,
    categoryId: isCategoryChosen
      ? categoryId
      : resolveCategoryId({name, quantity}),
    chooseCategory: chosenId =>
      setValue('categoryId', chosenId, {shouldDirty: true, shouldTouch: true}),
    saveAndClose,
    closeSheet: formState.isDirty ? saveAndClose : onClose,
  };
}
