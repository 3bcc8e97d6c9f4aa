import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {clampNumber} from '@/shared/lib/geometry';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';

import type {StoreEditorModel} from '../model/useStoreEditorScreen';
import {DepartmentChips} from './DepartmentChips';
import {EditorToolbar} from './EditorToolbar';
import {SelectionControls} from './SelectionControls';
import {TaggingControls} from './TaggingControls';

/** Every mode has the same height, so that selecting does not move the map. */
const CONTROLS_HEIGHT = 94;

export function EditorPanel({model}: {model: StoreEditorModel}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const minHeight =
    CONTROLS_HEIGHT * clampNumber(fontScale, 1, COMPACT_FONT_SCALE);

  function renderControls(): ReactElement {
    if (model.categoryToTag) {
      return <TaggingControls category={model.categoryToTag} model={model} />;
    }
    if (model.selection) {
      return <SelectionControls selection={model.selection} model={model} />;
    }
    return (
      <DepartmentChips
        aisles={model.editor.draft.aisles}
        onAdd={model.commands.addDepartment}
      />
    );
  }

  return (
    <View style={[styles.panel, {paddingBottom: insets.bottom}]}>
      <View style={[styles.controls, {minHeight}]}>{renderControls()}</View>
      <EditorToolbar model={model} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  controls: {justifyContent: 'center'},
}));
