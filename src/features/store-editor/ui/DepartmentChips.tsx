import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {getCategory} from '@/entities/category/model/Category';
import type {Aisle} from '@/entities/store/model/Store';
import {spacing} from '@/shared/theme/tokens';
import {Chip} from '@/shared/ui/Chip';

import {DEPARTMENT_PRESETS, type DepartmentPreset} from '../model/departments';

/** Alternating rows keep the most common departments in view without scrolling. */
const PRESET_ROWS = [0, 1].map(rowIndex =>
  DEPARTMENT_PRESETS.filter((_, index) => index % 2 === rowIndex),
);

interface DepartmentChipsProps {
  aisles: Aisle[];
  onAdd: (preset: DepartmentPreset) => void;
}

export function DepartmentChips({
  aisles,
  onAdd,
}: DepartmentChipsProps): ReactElement {
  function renderChip(preset: DepartmentPreset): ReactElement {
    const isMapped = aisles.some(aisle =>
      aisle.categoryIds.includes(preset.categoryId),
    );
    return (
      <Chip
        key={preset.name}
        aria-label={`Add ${preset.name}`}
        label={preset.name}
        emoji={getCategory(preset.categoryId).emoji}
        isSelected={isMapped}
        trailingIcon={isMapped ? Check : Plus}
        onPress={() => onAdd(preset)}
      />
    );
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View style={styles.rows}>
        {PRESET_ROWS.map((presets, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {presets.map(renderChip)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: {
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  row: {flexDirection: 'row', gap: spacing.sm},
});
