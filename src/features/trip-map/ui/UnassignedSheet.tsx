import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {Sheet} from '@/shared/ui/Sheet';

import type {TripMapScreenModel} from '../model/useTripMapScreen';
import {ItemChip} from './ItemChip';

/** A sheet takes the height of its content, so it cannot virtualize rows. */
const PAGE_SIZE = 30;

export function UnassignedSheet({
  model,
}: {
  model: TripMapScreenModel;
}): ReactElement {
  const {route, selectedAisle} = model;
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <Sheet
      title="Unassigned"
      subtitle={
        selectedAisle
          ? `You're in ${selectedAisle.name}. Finds are remembered.`
          : 'Tap an aisle on the map first to remember a find.'
      }
      onClose={model.closeSheet}>
      {route.unassignedItems.slice(0, rowCount).map(item => (
        <View key={item.id} style={styles.row}>
          <ItemChip
            item={item}
            onCheck={model.applyCheck}
            onAssignAisle={model.openAssignAisle}
          />
          {selectedAisle && (
            <Chip
              isSelected
              icon={MapPinCheck}
              label="Found it here"
              aria-label={`Found it here: ${item.name}`}
              onPress={() => model.markFoundIn(selectedAisle, item)}
            />
          )}
        </View>
      ))}
      {rowCount < route.unassignedItems.length && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
