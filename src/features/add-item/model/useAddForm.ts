import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo, useState} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import type {InferType} from 'yup';

import type {CategoryId} from '@/entities/category/model/Category';
import {useCategoryChoiceStore} from '@/entities/item/model/categoryChoiceStore';
import type {NewItem} from '@/entities/item/model/Item';
import {itemEntrySchema, parseItemEntry} from '@/entities/item/model/itemEntry';
import {itemFormSchema} from '@/entities/item/model/itemFormSchema';
import type {ItemText} from '@/entities/item/model/ItemText';
import {useCategoryResolver} from '@/entities/item/model/useCategoryResolver';
import {useAddItems, type ItemDraft} from '@/entities/list/model/useAddItems';

const addFormSchema = itemFormSchema.pick(['quantity']).shape({
  entry: itemEntrySchema.when('quantity', ([quantity], schema) =>
    quantity ? schema.trim().required('Enter a name') : schema,
  ),
});

type AddFormValues = InferType<typeof addFormSchema>;

export interface AddForm {
  control: Control<AddFormValues>;
  /** Several when the entry is a list, such as "milk, eggs". */
  typedItems: ItemText[];
  hasInput: boolean;
  /** Undefined until a name is typed or a category is chosen. */
  categoryId?: CategoryId;
  quantity?: string;
  isQuantityFieldOpen: boolean;
  openQuantityField(): void;
  chooseCategory(categoryId: CategoryId): void;
  /** Calls `onSuccess` once the form is empty, also if it was empty already. */
  addTypedItems(onSuccess?: () => void): void;
  /** Adds `item` in place of the typed name, with the typed quantity and note. */
  addSuggestedItem(item: Pick<NewItem, 'name' | 'categoryId' | 'source'>): void;
}

export function useAddForm(): AddForm {
  const addItems = useAddItems();
  const resolveCategoryId = useCategoryResolver();
  const rememberCategory = useCategoryChoiceStore(
    state => state.rememberCategory,
  );
  const [chosenCategoryId, setChosenCategoryId] = useState<CategoryId>();
  const [isQuantityFieldOpen, setIsQuantityFieldOpen] = useState(false);
  const {control, getValues, handleSubmit, reset, setFocus} =
    useForm<AddFormValues>({
      mode: 'onChange',
      resolver: yupResolver(addFormSchema),
      defaultValues: {entry: '', quantity: ''},
    });
  const [entry, quantityText] = useWatch({
    control,
    name: ['entry', 'quantity'],
  });
  const typedItems = useMemo(() => parseItemEntry(entry), [entry]);
  const firstItem: ItemText = typedItems[0] ?? {name: ''};
  const shownQuantity = quantityText.trim() || firstItem.quantity;
  const inferredCategoryId = firstItem.name
    ? resolveCategoryId({...firstItem, quantity: shownQuantity})
    : undefined;

  /** The category and quantity controls apply to the first draft. */
  function addDrafts([firstDraft, ...otherDrafts]: ItemDraft[]): boolean {
    const quantity = getValues('quantity').trim() || firstDraft.quantity;
    const categoryId =
      chosenCategoryId ?? resolveCategoryId({...firstDraft, quantity});
    if (!addItems([{...firstDraft, quantity, categoryId}, ...otherDrafts])) {
      return false;
    }
    if (chosenCategoryId) {
      rememberCategory(firstDraft.name, chosenCategoryId);
    }
    if (isQuantityFieldOpen) {
      setFocus('entry');
    }
    reset(undefined, {keepFieldsRef: true});
    setChosenCategoryId(undefined);
    setIsQuantityFieldOpen(false);
    return true;
  }

  return {
    control,
    typedItems,
    hasInput: (entry + quantityText).trim() !== '',
    categoryId: chosenCategoryId ?? inferredCategoryId,
    quantity: shownQuantity,
    isQuantityFieldOpen,
    openQuantityField: () => setIsQuantityFieldOpen(true),
    chooseCategory: setChosenCategoryId,
    addTypedItems(onSuccess) {
      const submitForm = handleSubmit(values => {
        const drafts = parseItemEntry(values.entry).map((item): ItemDraft => ({
          ...item,
          source: 'manual',
        }));
        if (drafts.length === 0 || addDrafts(drafts)) {
          onSuccess?.();
        }
      });
      submitForm();
    },
    addSuggestedItem({name, categoryId, source}) {
      addDrafts([{...firstItem, name, categoryId, source}]);
    },
  };
}
