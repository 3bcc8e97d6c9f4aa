import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinLabelParts} from '@/shared/lib/text';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

interface CaptionedTitleProps {
  title: string;
  caption: string;
  /** Adds a pencil and makes the text a button. */
  editAction?: {label: string; onPress: () => void};
}

/** Two lines of a fixed height, so that the map beside them never resizes. */
export function CaptionedTitle({
  title,
  caption,
  editAction,
}: CaptionedTitleProps): ReactElement {
  const content = (
    <>
      <View style={styles.titleRow}>
        <AppText
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        {editAction && <Icon icon={Pencil} size="sm" color="accent" />}
      </View>
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {caption}
      </AppText>
    </>
  );

  return editAction ? (
    <Touchable
      aria-label={joinLabelParts(editAction.label, title, caption)}
      style={styles.container}
      onPress={editAction.onPress}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={styles.container}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flexShrink: 1},
});
