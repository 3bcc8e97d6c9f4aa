import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Illustration} from '@/shared/ui/Illustration';

/** On a shorter window, the illustration would push the field under the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 840;

interface StepIntroProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepIntro({
  icon,
  title,
  message,
}: StepIntroProps): ReactElement {
  const {height, fontScale} = useWindowDimensions();

  return (
    <View style={styles.intro}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
        <Illustration icon={icon} tone="accent" />
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {gap: spacing.xs},
});
