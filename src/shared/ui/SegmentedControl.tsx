import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value?: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}>
            <AppText
              variant="label"
              color={isSelected ? 'onAccent' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.inset,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.accent},
}));
