import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {boolean, object, type InferType} from 'yup';

import {getItemTextError} from '@/entities/item/model/ItemText';
import {MAX_LIST_ITEMS} from '@/entities/list/model/ShoppingList';
import {useAddItems} from '@/entities/list/model/useAddItems';
import {mealNameSchema} from '@/entities/meal/model/mealNameSchema';
import {useMealStore} from '@/entities/meal/model/mealStore';
import {useMealLimitGate} from '@/entities/meal/model/useMealLimitGate';
import {createId} from '@/shared/lib/createId';
import {formatCount} from '@/shared/lib/text';
import type {StackRoutes} from '@/shared/navigation/routes';
import {
  useDiscardGuard,
  type DiscardGuard,
} from '@/shared/navigation/useDiscardGuard';
import {useFinishAdding} from '@/shared/navigation/useFinishAdding';
import {useShowToast} from '@/shared/ui/Toast';

import {useReviewRows, type ReviewRow, type ReviewRows} from './useReviewRows';

const reviewFormSchema = object({
  shouldSaveMeal: boolean().required(),
  mealName: mealNameSchema.when('shouldSaveMeal', {
    is: false,
    then: schema => schema.notRequired(),
  }),
});

export type ReviewFormValues = InferType<typeof reviewFormSchema>;

export interface ImportReviewScreenModel extends ReviewRows {
  control: Control<ReviewFormValues>;
  shouldSaveMeal: boolean;
  isAtMealLimit: boolean;
  isOverListLimit: boolean;
  canConfirm: boolean;
  /** Set once the items are added, if their meal is past the plan's limit. */
  unsavedMealName?: string;
  editedRow?: ReviewRow;
  discardGuard: DiscardGuard;
  setEditedRow(row: ReviewRow | undefined): void;
  confirmImport(): void;
  saveMealOnly(): void;
  closeImport(): void;
}

export function useImportReviewScreen(
  params: StackRoutes['ImportReview'],
): ImportReviewScreenModel {
  const {text, source, recipe} = params;
  const addItems = useAddItems();
  const saveMeal = useMealStore(state => state.saveMeal);
  const {isAtMealLimit, runWithinMealLimit} = useMealLimitGate();
  const finishAdding = useFinishAdding();
  const showToast = useShowToast();
  const rows = useReviewRows(text);
  const [editedRow, setEditedRow] = useState<ReviewRow>();
  const [unsavedMealName, setUnsavedMealName] = useState<string>();
  const {control, formState, handleSubmit} = useForm<ReviewFormValues>({
    mode: 'onChange',
    resolver: yupResolver(reviewFormSchema),
    defaultValues: {
      shouldSaveMeal: params.shouldSaveMeal ?? false,
      mealName: recipe?.title ?? '',
    },
  });
  const shouldSaveMeal = useWatch({control, name: 'shouldSaveMeal'});
  const hasTypedInput = !!formState.dirtyFields.mealName || rows.hasEdits;
  const discardGuard = useDiscardGuard(hasTypedInput && !unsavedMealName);
  const selectedItems = rows.selectedRows.map(row => row.item);
  const isOverListLimit = selectedItems.length > MAX_LIST_ITEMS;

  function closeImport(): void {
    discardGuard.allowRemoval();
    finishAdding();
  }

  function saveMealAndClose(name: string): void {
    saveMeal({
      id: createId(),
      name,
      ingredients: selectedItems,
      sourceMealId: recipe?.id,
    });
    closeImport();
  }

  function saveMealOnly({mealName}: ReviewFormValues): void {
    runWithinMealLimit(() => {
      saveMealAndClose(mealName);
      showToast({message: `${mealName} saved to Quick Meals`});
    });
  }

  function confirmImport(values: ReviewFormValues): void {
    const {mealName} = values;
    const mealNames = mealName ? [mealName] : undefined;
    const drafts = selectedItems.map(item => ({...item, source, mealNames}));
    const canSaveMeal = shouldSaveMeal && !isAtMealLimit;
    const successMessage = canSaveMeal
      ? `${formatCount(drafts.length, 'item')} added, ${mealName} saved`
      : undefined;
    if (!addItems(drafts, successMessage)) {
      return;
    }
    if (canSaveMeal) {
      saveMealAndClose(mealName);
    } else if (shouldSaveMeal) {
      setUnsavedMealName(mealName);
      saveMealOnly(values);
    } else {
      closeImport();
    }
  }

  /** The handler opens the first selected row that breaks a limit, if any. */
  function createSubmitHandler(
    onValid: (values: ReviewFormValues) => void,
  ): () => void {
    return handleSubmit(values => {
      const invalidRow = rows.selectedRows.find(row =>
        getItemTextError(row.item),
      );
      if (invalidRow) {
        setEditedRow(invalidRow);
      } else {
        onValid(values);
      }
    });
  }

  return {
    ...rows,
    control,
    shouldSaveMeal,
    isAtMealLimit,
    isOverListLimit,
    canConfirm: selectedItems.length > 0 && !isOverListLimit,
    unsavedMealName,
    editedRow,
    discardGuard,
    setEditedRow,
    confirmImport: createSubmitHandler(confirmImport),
    saveMealOnly: createSubmitHandler(saveMealOnly),
    closeImport,
  };
}
