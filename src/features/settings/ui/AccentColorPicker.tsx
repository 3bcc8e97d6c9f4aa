import Lock from 'lucide-react-native/icons/lock';
import Palette from 'lucide-react-native/icons/palette';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {usePlan} from '@/entities/entitlement/model/usePlan';
import {useProGate} from '@/entities/entitlement/model/useProGate';
import {ACCENT_COLORS} from '@/entities/settings/model/accentColors';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {ColorSwatchGrid} from '@/shared/ui/ColorSwatchGrid';
import {ColorWheel} from '@/shared/ui/ColorWheel';
import {Sheet} from '@/shared/ui/Sheet';

import type {SettingField} from '../model/useSettingsScreen';

export function AccentColorPicker({
  value,
  isLocked,
  onChange,
}: SettingField<string>): ReactElement {
  const canMixColors = usePlan().allowsFeature('accentColors');
  const runWithPro = useProGate();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const colorName =
    ACCENT_COLORS.find(({color}) => color === value)?.name ??
    `Your own, ${value}`;
  const closeWheel = (): void => setIsWheelOpen(false);

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.title}>
          <AppText>Accent colour</AppText>
          <AppText variant="caption" color="secondaryText">
            {colorName}
          </AppText>
        </View>
        <Chip
          icon={canMixColors ? Palette : Lock}
          label="Custom"
          aria-label="Custom colour"
          onPress={() => runWithPro('accentColors', () => setIsWheelOpen(true))}
        />
      </View>
      <View role="radiogroup" aria-label="Accent colour">
        <ColorSwatchGrid
          swatches={ACCENT_COLORS.map(swatch => ({
            ...swatch,
            isLocked: isLocked(swatch.color),
          }))}
          selectedColor={value}
          onSelect={onChange}
        />
      </View>
      {isWheelOpen && (
        <Sheet
          isFrosted
          hasDraggableContent
          title="Your own colour"
          subtitle="Adjusted to keep text readable"
          leading={<View style={[styles.preview, {backgroundColor: value}]} />}
          onClose={closeWheel}>
          <ColorWheel color={value} onChange={onChange} />
          <Button label="Done" onPress={closeWheel} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  preview: {width: 44, height: 44, borderRadius: radii.lg},
});
