import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '@/shared/theme/ThemeProvider';
import {spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';

export function LoadingState({message}: {message: string}): ReactElement {
  const {colors} = useTheme();

  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText aria-live="polite" color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
