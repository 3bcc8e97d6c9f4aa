import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';

import {Button} from '@/shared/ui/Button';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Sheet} from '@/shared/ui/Sheet';

import {storeNameSchema} from '../model/nameSchemas';

const nameFormSchema = object({name: storeNameSchema});

interface StoreNameSheetProps {
  title: string;
  name: string;
  submitLabel: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

/** Closing the sheet submits a changed name, so that typed text is never lost. */
export function StoreNameSheet({
  title,
  name,
  submitLabel,
  onSubmit,
  onClose,
}: StoreNameSheetProps): ReactElement {
  const {control, handleSubmit, formState} = useForm<{name: string}>({
    mode: 'onChange',
    resolver: yupResolver(nameFormSchema),
    defaultValues: {name},
  });
  const submitForm = handleSubmit(values => onSubmit(values.name));

  return (
    <Sheet title={title} onClose={formState.isDirty ? submitForm : onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Store name"
        placeholder="Corner Fresh, High Street"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </Sheet>
  );
}
