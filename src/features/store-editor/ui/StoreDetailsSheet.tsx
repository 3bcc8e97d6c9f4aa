import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';

import {STORE_LIMITS, type Store} from '@/entities/store/model/Store';
import type {Size} from '@/shared/lib/geometry';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Sheet} from '@/shared/ui/Sheet';

import {storeFormSchema, type StoreFormValues} from '../model/formSchemas';
import {StepperField} from './StepperField';

const SIDE_RANGE = {min: STORE_LIMITS.minSide, max: STORE_LIMITS.maxSide};

interface StoreDetailsSheetProps {
  store: Store;
  onChange: (name: string, size: Size) => void;
  onClose: () => void;
}

/** Closing the sheet applies a changed form, so that typed text is never lost. */
export function StoreDetailsSheet({
  store,
  onChange,
  onClose,
}: StoreDetailsSheetProps): ReactElement {
  const {control, handleSubmit, formState} = useForm<StoreFormValues>({
    mode: 'onChange',
    resolver: yupResolver(storeFormSchema),
    defaultValues: {
      name: store.name,
      width: String(store.width),
      height: String(store.height),
    },
  });
  const submitForm = handleSubmit(({name, width, height}) => {
    onChange(name, {width: Number(width), height: Number(height)});
    onClose();
  });

  return (
    <Sheet
      title="Name and size"
      onClose={formState.isDirty ? submitForm : onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Store name"
        placeholder="Corner Fresh, High Street"
        autoCapitalize="words"
      />
      <StepperField
        control={control}
        name="width"
        label="Width"
        {...SIDE_RANGE}
      />
      <StepperField
        control={control}
        name="height"
        label="Depth"
        {...SIDE_RANGE}
      />
      <AppText variant="caption" color="secondaryText">
        Sizes are in grid squares. An aisle and its walkway are about four wide.
      </AppText>
      <Button label="Done" onPress={submitForm} />
    </Sheet>
  );
}
