import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {COMPACT_FONT_SCALE, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';

import type {StoreEditorModel} from '../model/useStoreEditorScreen';

function getHint({categoryToTag, selection, editor}: StoreEditorModel): string {
  if (categoryToTag) {
    return 'An aisle can hold several categories';
  }
  if (selection?.aisle) {
    return 'Drag it to move it, or a corner to resize it';
  }
  if (selection) {
    return 'Drag it to where it is in your store';
  }
  return editor.draft.aisles.length === 0
    ? 'Tap a department below to add it along a wall'
    : 'Drag anything to move it. Tap an aisle to edit it.';
}

export function GestureHint({model}: {model: StoreEditorModel}): ReactElement {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.hint}>
      {getHint(model)}
    </AppText>
  );
}

const styles = StyleSheet.create({hint: {marginBottom: spacing.sm}});
