import Columns3 from 'lucide-react-native/icons/columns-3';
import List from 'lucide-react-native/icons/list';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Tags from 'lucide-react-native/icons/tags';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

import type {StoreEditorModel} from '../model/useStoreEditorScreen';

export function EditorToolbar({
  model,
}: {
  model: StoreEditorModel;
}): ReactElement {
  const styles = useStyles();
  const {commands, openSheet} = model;
  const tools = [
    {
      title: 'Add row',
      label: 'Add row of aisles',
      icon: Columns3,
      onPress: () => openSheet({name: 'row'}),
    },
    {
      title: 'Add aisle',
      label: 'Add aisle',
      icon: SquarePlus,
      onPress: commands.addAisle,
    },
    {
      title: 'Tag',
      label: 'Tag categories',
      icon: Tags,
      isDisabled: model.editor.draft.aisles.length === 0,
      onPress: commands.tagCategories,
    },
    {
      title: 'Mirror',
      label: 'Mirror',
      icon: FlipHorizontal,
      onPress: commands.mirrorLayout,
    },
    {
      title: 'List',
      label: 'Choose from a list',
      icon: List,
      onPress: () => openSheet({name: 'elements'}),
    },
  ];

  return (
    <View style={styles.toolbar}>
      {tools.map(({title, label, icon, isDisabled, onPress}) => (
        <Touchable
          key={title}
          aria-label={label}
          disabled={isDisabled}
          style={styles.tool}
          onPress={() => onPress()}>
          <Icon icon={icon} size="lg" color="accent" />
          <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tool: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
}));
