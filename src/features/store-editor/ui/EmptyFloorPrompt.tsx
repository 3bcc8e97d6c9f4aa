import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';

export function EmptyFloorPrompt({
  onAddRow,
}: {
  onAddRow: () => void;
}): ReactElement {
  const styles = useStyles();

  return (
    <View
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, styles.floor]}>
      <View style={styles.prompt}>
        <AppText
          variant="heading"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Start with the aisles
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Add them all at once, or drag on the grid to draw one.
        </AppText>
        <Button label="Add aisles" style={styles.button} onPress={onAddRow} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  floor: {alignItems: 'center', justifyContent: 'center'},
  prompt: {
    width: 216,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.mapFloor,
  },
  button: {marginTop: spacing.sm},
}));
