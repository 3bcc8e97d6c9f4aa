import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';

import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';

import type {RecipeSearch} from '../model/useRecipeSearch';

interface RecipeSearchStatusProps {
  search: RecipeSearch;
  onImportLink: () => void;
}

/** Says why a recipe search has no results to show. */
export function RecipeSearchStatus({
  search,
  onImportLink,
}: RecipeSearchStatusProps): ReactElement {
  if (search.isSearching) {
    return <LoadingState message="Searching recipes…" />;
  }
  if (search.isUnavailable) {
    return (
      <Banner
        tone="warning"
        message="Recipe search is unavailable. Your saved meals still work."
        action={{label: 'Retry', onPress: search.retrySearch}}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No recipes found"
      message="Try another word, or bring in a recipe from the web.">
      <Button
        variant="secondary"
        label="Import a link"
        onPress={onImportLink}
      />
    </EmptyState>
  );
}
