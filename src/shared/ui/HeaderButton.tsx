import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isDisabled,
}: HeaderButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={styles.pill}>
        <AppText
          variant="strong"
          color="header"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    height: 48,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  pill: {
    height: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.onHeader,
  },
}));
