import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';

import {Icon} from './Icon';

interface SelectionMarkProps {
  kind: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** The visual state of a radio or checkbox; its parent carries the role. */
export function SelectionMark({
  kind,
  isSelected,
}: SelectionMarkProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles[kind], isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size="sm" color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  radio: {borderRadius: radii.pill},
  checkbox: {borderRadius: radii.sm},
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
