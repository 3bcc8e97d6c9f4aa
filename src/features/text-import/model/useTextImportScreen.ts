import {yupResolver} from '@hookform/resolvers/yup';
import {useIsFocused} from '@react-navigation/native';
import {useForm, type Control} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {object, string, type InferType} from 'yup';

import {MAX_IMPORT_TEXT_LENGTH} from '@/entities/item/model/parseItemText';
import {formatCount} from '@/shared/lib/text';
import type {ImportOptions} from '@/shared/navigation/routes';
import {
  useDiscardGuard,
  type DiscardGuard,
} from '@/shared/navigation/useDiscardGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';

const textFormSchema = object({
  text: string()
    .defined()
    .matches(/\S/, 'Type or paste at least one item')
    .max(
      MAX_IMPORT_TEXT_LENGTH,
      `Import up to ${formatCount(MAX_IMPORT_TEXT_LENGTH, 'character')} at a time`,
    ),
});

type TextFormValues = InferType<typeof textFormSchema>;

interface TextImportScreenModel {
  control: Control<TextFormValues>;
  discardGuard: DiscardGuard;
  openReview(): void;
}

export function useTextImportScreen(
  options?: ImportOptions,
): TextImportScreenModel {
  const navigation = useStackNavigation();
  const {control, formState, handleSubmit} = useForm<TextFormValues>({
    mode: 'onChange',
    resolver: yupResolver(textFormSchema),
    defaultValues: {text: ''},
  });
  // Confirming the review closes this screen from above, with its text imported.
  const isFocused = useIsFocused();
  const discardGuard = useDiscardGuard(formState.isDirty && isFocused);

  return {
    control,
    discardGuard,
    openReview: handleSubmit(({text}) => {
      Keyboard.dismiss();
      navigation.navigate('ImportReview', {...options, text, source: 'text'});
    }),
  };
}
