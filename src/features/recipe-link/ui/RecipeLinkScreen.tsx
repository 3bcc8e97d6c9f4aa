import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import type {ReactElement} from 'react';

import type {StackScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FormTextField} from '@/shared/ui/FormTextField';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {useRecipeLinkScreen} from '../model/useRecipeLinkScreen';
import {RecipeFailureState} from './RecipeFailureState';

export function RecipeLinkScreen({
  route,
}: StackScreenProps<'RecipeLink'>): ReactElement {
  const {control, isFetching, failure, submitLink, openTextImport} =
    useRecipeLinkScreen(route.params);

  return (
    <Screen
      title="Import a link"
      footer={
        <Button
          label="Get ingredients"
          isDisabled={isFetching}
          onPress={submitLink}
        />
      }>
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="url"
          label="Recipe link"
          icon={Link}
          placeholder="https://"
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => submitLink()}
        />
        {isFetching && <LoadingState message="Reading the page…" />}
        {failure && (
          <RecipeFailureState failure={failure} onPasteText={openTextImport} />
        )}
        {!isFetching && !failure && (
          <EmptyState
            icon={Globe}
            title="Found a recipe online?"
            message="Paste its link and Aisleway picks out the ingredients."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
