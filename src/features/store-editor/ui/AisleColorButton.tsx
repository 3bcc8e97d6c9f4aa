import Palette from 'lucide-react-native/icons/palette';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {getTextColorOn} from '@/shared/theme/contrast';
import {iconSizes, MIN_TOUCH_TARGET, radii} from '@/shared/theme/tokens';
import {Touchable} from '@/shared/ui/Touchable';

import {getColorName} from '../model/getColorName';

interface AisleColorButtonProps {
  color: string;
  onPress: () => void;
}

export function AisleColorButton({
  color,
  onPress,
}: AisleColorButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`Aisle colour: ${getColorName(color)}`}
      style={[styles.button, {backgroundColor: color}]}
      onPress={() => onPress()}>
      <Palette size={iconSizes.md} color={getTextColorOn(color)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
