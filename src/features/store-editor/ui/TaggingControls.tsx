import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Category} from '@/entities/category/model/Category';
import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import {spacing} from '@/shared/theme/tokens';
import {Chip} from '@/shared/ui/Chip';

import {getCategoriesToTag} from '../model/editorStore';
import type {StoreEditorModel} from '../model/useStoreEditorScreen';
import {CaptionedTitle} from './CaptionedTitle';

interface TaggingControlsProps {
  category: Category;
  model: StoreEditorModel;
}

/** Asks for the aisle of each category that has none, one tap a category. */
export function TaggingControls({
  category,
  model: {editor},
}: TaggingControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <CategoryTile categoryId={category.id} />
        <CaptionedTitle
          title={`Where is ${category.name}?`}
          caption={`Tap its aisle on the map · ${getCategoriesToTag(editor).length} to go`}
        />
      </View>
      <View style={styles.row}>
        <Chip
          label="Skip"
          icon={SkipForward}
          onPress={() => editor.skipCategory(category.id)}
        />
        <Chip
          isSelected
          label="Finish tagging"
          onPress={() => editor.selectElement(undefined)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 6, paddingHorizontal: spacing.lg},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
