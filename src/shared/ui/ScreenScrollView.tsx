import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {spacing} from '@/shared/theme/tokens';

import {useContentPadding} from './Screen';

/** Keeps a focused field and its error above the footer, in dp. */
const FIELD_CLEARANCE = 120;

/** The padded, scrolling body of a `Screen` whose content has a bounded size. */
export function ScreenScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const contentPadding = useContentPadding();

  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: spacing.lg}});
