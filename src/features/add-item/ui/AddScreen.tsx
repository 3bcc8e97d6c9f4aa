import Camera from 'lucide-react-native/icons/camera';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactElement} from 'react';

import {CategoryChips} from '@/entities/category/ui/CategoryChips';
import {ActionTiles} from '@/shared/ui/ActionTiles';
import {DiscardSheet} from '@/shared/ui/DiscardSheet';
import {HeaderButton} from '@/shared/ui/HeaderButton';
import {ListCard} from '@/shared/ui/ListCard';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {Section} from '@/shared/ui/Section';

import {useAddScreen} from '../model/useAddScreen';
import {AddFormFields} from './AddFormFields';
import {StaplesStrip} from './StaplesStrip';
import {SuggestionRow} from './SuggestionRow';

export function AddScreen(): ReactElement {
  const model = useAddScreen();
  const {form, matches, staples} = model;

  return (
    <Screen
      title="Add items"
      actions={<HeaderButton label="Save" onPress={model.saveAndClose} />}>
      <ScreenScrollView>
        <AddFormFields form={form} />
        {matches.length > 0 && (
          <ListCard>
            {matches.map(suggestion => (
              <SuggestionRow
                key={suggestion.name}
                suggestion={suggestion}
                query={model.query}
                onPress={() => form.addSuggestedItem(suggestion)}
              />
            ))}
          </ListCard>
        )}
        {staples.length > 0 && !model.hasSeveralTypedItems && (
          <StaplesStrip staples={staples} onAdd={form.addSuggestedItem} />
        )}
        <Section title="Import" caption="to your list or a Quick Meal">
          <ActionTiles
            actions={[
              {icon: ChefHat, label: 'Recipe', onPress: model.openRecipes},
              {icon: Camera, label: 'Photo', onPress: model.openPhotoImport},
              {
                icon: ClipboardList,
                label: 'Text',
                onPress: model.openTextImport,
              },
            ]}
          />
        </Section>
        <Section title="Browse by category">
          <CategoryChips role="button" onPress={model.openCategory} />
        </Section>
      </ScreenScrollView>
      <DiscardSheet
        guard={model.discardGuard}
        title="Discard this item?"
        message="What you typed isn't on your list yet."
      />
    </Screen>
  );
}
