import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinLabelParts} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Partial<
  Omit<TouchableProps, 'children' | 'style'>
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isStruckThrough?: boolean;
}

/** A row of a list card. It is a button when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isStruckThrough,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText
          color={isStruckThrough ? 'secondaryText' : 'text'}
          style={isStruckThrough && styles.struckThrough}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!touchableProps.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={joinLabelParts(title, subtitle)}
      style={styles.row}
      {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  struckThrough: {textDecorationLine: 'line-through'},
});
