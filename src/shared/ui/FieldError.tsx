import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';

/** The error below a form control. It renders nothing without a `message`. */
export function FieldError({message}: {message?: string}): ReactElement | null {
  return message ? (
    <AppText
      role="alert"
      aria-live="polite"
      variant="caption"
      color="danger"
      style={styles.error}>
      {message}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({error: {paddingHorizontal: spacing.xs}});
