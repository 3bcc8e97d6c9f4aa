import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';

/** Puts an icon button after a row that has a press action of its own. */
export function RowWithAction({
  children,
  ...buttonProps
}: ComponentProps<typeof IconButton> & {children: ReactNode}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  content: {flex: 1, marginRight: -spacing.sm},
});
