import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {useContentPadding} from './Screen';

/** The padded, scrolling body of a `Screen` whose content has a bounded size. */
export function ScreenScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const contentPadding = useContentPadding();

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: spacing.lg}});
