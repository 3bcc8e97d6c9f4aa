import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {getTextColorOn} from '@/shared/theme/contrast';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '@/shared/theme/tokens';

import {Touchable} from './Touchable';

const COLUMN_COUNT = 6;

export interface ColorSwatch {
  name: string;
  color: string;
  /** Shows a padlock. The swatch still calls `onSelect`, to offer Pro. */
  isLocked?: boolean;
}

interface ColorSwatchGridProps {
  swatches: readonly ColorSwatch[];
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function ColorSwatchGrid({
  swatches,
  selectedColor,
  onSelect,
}: ColorSwatchGridProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {swatches.map(({name, color, isLocked}) => {
        const isSelected = color.toUpperCase() === selectedColor.toUpperCase();
        const Glyph = isSelected ? Check : Lock;

        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            accessibilityHint={isLocked ? 'Needs Aisleway Pro' : undefined}
            style={styles.cell}
            onPress={() => onSelect(color)}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View
                aria-hidden
                style={[styles.swatch, {backgroundColor: color}]}>
                {(isSelected || isLocked) && (
                  <Glyph size={iconSizes.md} color={getTextColorOn(color)} />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs},
  cell: {
    // Rounded down, so that pixel rounding cannot wrap the last column.
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: '100%',
    maxWidth: 56,
    aspectRatio: 1,
    padding: 2,
    borderWidth: 2.5,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedRing: {borderColor: colors.text},
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
