import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch, type Control} from 'react-hook-form';

import type {CategoryId} from '@/entities/category/model/Category';
import {useCategoryChoiceStore} from '@/entities/item/model/categoryChoiceStore';
import type {ItemDetails} from '@/entities/item/model/Item';
import {
  itemFormSchema,
  type ItemFormValues,
} from '@/entities/item/model/itemFormSchema';
import {useListStoreApi} from '@/entities/list/model/listStore';
import {useUndoToast} from '@/entities/list/model/useUndoToast';

export interface EditItemSheetProps {
  item: ItemDetails;
  onAssignAisle: () => void;
  onClose: () => void;
}

interface EditItemSheetModel {
  control: Control<ItemFormValues>;
  categoryId: CategoryId;
  setCategoryId(categoryId: CategoryId): void;
  saveAndClose(): void;
  saveAndAssignAisle(): void;
  deleteItem(): void;
}

export function useEditItemSheet({
  item,
  onAssignAisle,
  onClose,
}: EditItemSheetProps): EditItemSheetModel {
  const listStore = useListStoreApi();
  const rememberCategory = useCategoryChoiceStore(
    state => state.rememberCategory,
  );
  const showUndoToast = useUndoToast();
  const {control, handleSubmit, setValue} = useForm<ItemFormValues>({
    mode: 'onChange',
    resolver: yupResolver(itemFormSchema),
    defaultValues: {
      name: item.name,
      quantity: item.quantity ?? '',
      note: item.note ?? '',
      categoryId: item.categoryId,
    },
  });
  const categoryId = useWatch({control, name: 'categoryId'});

  function createSaveHandler(onSaved: () => void): () => void {
    return handleSubmit(values => {
      listStore.getState().updateItem(item.id, values);
      if (values.categoryId !== item.categoryId) {
        rememberCategory(values.name, values.categoryId);
      }
      onSaved();
    });
  }

  return {
    control,
    categoryId,
    setCategoryId: id => setValue('categoryId', id),
    saveAndClose: createSaveHandler(onClose),
    saveAndAssignAisle: createSaveHandler(onAssignAisle),
    deleteItem() {
      const change = listStore.getState().deleteItem(item.id);
      showUndoToast(`${item.name} deleted`, change);
      onClose();
    },
  };
}
