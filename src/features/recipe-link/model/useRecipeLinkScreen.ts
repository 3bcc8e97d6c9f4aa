import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useForm, type Control} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {object, string, type InferType} from 'yup';

import type {ImportOptions} from '@/shared/navigation/routes';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useServices} from '@/shared/services/Services';

import {
  fetchRecipe,
  type RecipeFailure,
  type RecipeResult,
} from './fetchRecipe';
import {parseRecipeUrl} from './parseRecipeUrl';

const linkFormSchema = object({
  url: string()
    .transform(text => parseRecipeUrl(text) ?? '')
    .required('Enter a web link, like https://example.com/recipe'),
});

type LinkFormValues = InferType<typeof linkFormSchema>;

interface RecipeLinkScreenModel {
  control: Control<LinkFormValues>;
  isFetching: boolean;
  failure?: RecipeFailure;
  submitLink(): void;
  openTextImport(): void;
}

export function useRecipeLinkScreen(
  options?: ImportOptions,
): RecipeLinkScreenModel {
  const navigation = useStackNavigation();
  const services = useServices();
  const {control, handleSubmit} = useForm<LinkFormValues>({
    resolver: yupResolver(linkFormSchema),
    defaultValues: {url: ''},
  });
  const {data, isPending, mutate} = useMutation({
    mutationFn: (url: string) => fetchRecipe(services, url),
  });

  function openReview(result: RecipeResult, url: string): void {
    if (result.status === 'found') {
      navigation.navigate('ImportReview', {
        ...options,
        text: result.text,
        source: 'recipe',
        recipe: {id: url, title: result.title},
      });
    }
  }

  return {
    control,
    isFetching: isPending,
    failure: data?.status === 'found' ? undefined : data?.status,
    submitLink: handleSubmit(({url}) => {
      Keyboard.dismiss();
      mutate(url, {onSuccess: openReview});
    }),
    openTextImport: () => navigation.navigate('TextImport', options),
  };
}
