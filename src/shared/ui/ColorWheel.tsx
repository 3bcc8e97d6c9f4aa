import {colord} from 'colord';
import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import ColorPicker from 'react-native-wheel-color-picker';

import {spacing} from '@/shared/theme/tokens';

/** Degrees of hue per screen-reader step. */
const HUE_STEP = 15;

interface ColorWheelProps {
  color: string;
  /** Receives `#RRGGBB` when a drag ends. */
  onChange: (color: string) => void;
}

/** A hue wheel with a brightness slider. Its `Sheet` needs `hasDraggableContent`. */
export function ColorWheel({color, onChange}: ColorWheelProps): ReactElement {
  // The picker also reports a rounded `color` after layout and prop changes.
  const isDragging = useRef(false);

  function handleColorChange(nextColor: string): void {
    if (isDragging.current) {
      isDragging.current = false;
      onChange(nextColor.toUpperCase());
    }
  }

  function rotateHue(degrees: number): void {
    onChange(colord(color).rotate(degrees).toHex().toUpperCase());
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Colour wheel"
      aria-valuemin={0}
      aria-valuemax={360}
      aria-valuenow={colord(color).hue()}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) =>
        rotateHue(nativeEvent.actionName === 'increment' ? HUE_STEP : -HUE_STEP)
      }
      style={styles.wheel}>
      <ColorPicker
        noSnap
        color={color}
        swatches={false}
        thumbSize={32}
        sliderSize={32}
        gapSize={spacing.sm}
        onInteractionStart={() => {
          isDragging.current = true;
        }}
        onColorChangeComplete={handleColorChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({wheel: {height: 256}});
