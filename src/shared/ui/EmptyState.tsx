import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Illustration} from './Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: 'accent' | 'danger';
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

/** An empty, error, denied or locked state. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  actions: {
    minWidth: 200,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
