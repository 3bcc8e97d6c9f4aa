import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';

interface SectionHeadingProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
}

function SectionHeading({
  title,
  caption,
  leading,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {leading}
      <AppText role="heading" variant="strong" style={styles.title}>
        {title}
      </AppText>
      {!!caption && (
        <AppText
          variant="caption"
          color="secondaryText"
          align="right"
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headingProps
}: SectionHeadingProps & {children: ReactNode}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

/** A section's heading as a row of a virtualized list. */
export function SectionHeaderRow(props: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.headerRow}>
      <SectionHeading {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  headerRow: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1},
  caption: {maxWidth: '55%'},
});
