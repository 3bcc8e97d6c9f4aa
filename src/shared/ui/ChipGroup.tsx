import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

export function ChipGroup(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
