import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getTextColorOn} from '@/shared/theme/contrast';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';

interface AisleBadgeProps {
  color: string;
  /** The aisle's stop number, if it is on the route. */
  label?: string;
  size?: 'small' | 'large';
}

export function AisleBadge({
  color,
  label,
  size = 'small',
}: AisleBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, styles[size], {backgroundColor: color}]}>
      <AppText
        variant={size === 'small' ? 'label' : 'strong'}
        allowFontScaling={false}
        style={{color: getTextColorOn(color)}}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  small: {minWidth: 24, height: 24, borderRadius: radii.sm},
  large: {minWidth: 34, height: 34, borderRadius: radii.md},
});
