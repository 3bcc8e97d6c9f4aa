import Camera from 'lucide-react-native/icons/camera';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {QuickMeal} from '@/entities/meal/model/mealStore';
import type {Recipe} from '@/shared/services/RecipeSource';
import {spacing} from '@/shared/theme/tokens';
import {ActionTiles} from '@/shared/ui/ActionTiles';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import type {HeaderProps} from '@/shared/ui/Header';
import {ListCard} from '@/shared/ui/ListCard';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {Section} from '@/shared/ui/Section';
import {SectionedList, type ListSection} from '@/shared/ui/SectionedList';

import {useMealsScreen} from '../model/useMealsScreen';
import type {RecipeSearch} from '../model/useRecipeSearch';
import {MealRow} from './MealRow';
import {RecipeRow} from './RecipeRow';
import {RecipeSearchStatus} from './RecipeSearchStatus';

type MealsRow = QuickMeal | (Recipe & {id: number});

const NO_MEALS_STATE = (
  <ListCard>
    <EmptyState
      icon={ChefHat}
      title="No Quick Meals yet"
      message="Save a meal once, then add all its ingredients with one tap."
    />
  </ListCard>
);

function getRecipesCaption(search: RecipeSearch): string | undefined {
  if (search.isBuiltIn) {
    return 'built into Aisleway';
  }
  return search.isSearching && search.recipes.length > 0
    ? 'searching…'
    : undefined;
}

export function MealsScreen({
  leading = 'menu',
}: Pick<HeaderProps, 'leading'>): ReactElement {
  const model = useMealsScreen();
  const {query, recipeSearch, importMeal} = model;
  const hasQuery = query !== '';

  const header = (
    <View style={styles.header}>
      <SearchField
        label="Search meals and recipes"
        query={query}
        onChange={model.setQuery}
      />
      {!hasQuery && (
        <Section title="Import a meal">
          <ActionTiles
            actions={[
              {
                icon: Link,
                label: 'Link',
                onPress: () => importMeal('RecipeLink'),
              },
              {
                icon: Camera,
                label: 'Photo',
                onPress: () => importMeal('PhotoImport'),
              },
              {
                icon: ClipboardList,
                label: 'Text',
                onPress: () => importMeal('TextImport'),
              },
            ]}
          />
        </Section>
      )}
    </View>
  );

  const sections: ListSection<MealsRow>[] = [
    {
      title: 'Quick Meals',
      caption: model.mealCountText,
      rows: model.meals,
      emptyContent: hasQuery ? undefined : NO_MEALS_STATE,
    },
    {
      title: 'Recipes',
      caption: getRecipesCaption(recipeSearch),
      rows: recipeSearch.recipes.map((recipe, id) => ({...recipe, id})),
      emptyContent: (
        <RecipeSearchStatus
          search={recipeSearch}
          onImportLink={() => importMeal('RecipeLink')}
        />
      ),
    },
  ];

  function renderRow(row: MealsRow): ReactElement {
    return 'title' in row ? (
      <RecipeRow recipe={row} onPress={() => model.reviewRecipe(row)} />
    ) : (
      <MealRow
        meal={row}
        isListed={model.isMealListed(row)}
        onAdd={() => model.addMealToList(row)}
        onEdit={() => model.editMeal(row)}
      />
    );
  }

  return (
    <Screen
      title="Meals"
      leading={leading}
      footer={
        <Button icon={Plus} label="New meal" onPress={model.createMeal} />
      }>
      <SectionedList
        header={header}
        sections={sections}
        getRowKey={row => row.id}
        renderRow={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({header: {gap: spacing.lg}});
