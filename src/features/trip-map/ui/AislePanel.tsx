import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button, type ButtonProps} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';

import type {TripMapScreenModel} from '../model/useTripMapScreen';
import {AislePanelHeader} from './AislePanelHeader';
import {ItemChip} from './ItemChip';

// The height is fixed, so that the map does not resize from aisle to aisle.
const HEIGHT_FRACTION = 0.37;
const MIN_HEIGHT = 216;

function getMainAction(model: TripMapScreenModel): ButtonProps {
  const {selectedStop, nextStop, finishedAisleIds} = model;
  if (selectedStop && !finishedAisleIds.has(selectedStop.aisle.id)) {
    return {
      label: 'Aisle done',
      icon: CheckCheck,
      onPress: () => model.finishAisle(selectedStop),
    };
  }
  if (nextStop) {
    return {
      label: 'Next aisle',
      icon: ArrowRight,
      onPress: () => model.selectAisle(nextStop.aisle),
    };
  }
  return {label: 'Finish trip', icon: Flag, onPress: model.openSummary};
}

export function AislePanel({model}: {model: TripMapScreenModel}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const height = Math.max(
    MIN_HEIGHT,
    useWindowDimensions().height * HEIGHT_FRACTION,
  );
  const {route, selectedAisle, selectedStop} = model;

  return (
    <View
      style={[
        styles.panel,
        {
          height: height + insets.bottom,
          paddingBottom: spacing.md + insets.bottom,
        },
      ]}>
      <AislePanelHeader model={model} />
      <ScrollView
        key={selectedAisle?.id}
        contentContainerStyle={styles.content}>
        {selectedStop ? (
          <ChipGroup>
            {selectedStop.items.map(item => (
              <ItemChip
                key={item.id}
                item={item}
                aisleId={selectedStop.aisle.id}
                onCheck={model.applyCheck}
                onAssignAisle={model.openAssignAisle}
              />
            ))}
          </ChipGroup>
        ) : (
          <AppText color="secondaryText">
            {selectedAisle
              ? 'Nothing on your list is in this aisle.'
              : 'Tap the aisle you are in, then open Unassigned to save where things are.'}
          </AppText>
        )}
        {route.unassignedItems.length > 0 && (
          <ChipGroup>
            <Chip
              isSelected
              icon={MapPinPlus}
              label={`Unassigned (${model.uncheckedUnassignedCount})`}
              onPress={() => model.openSheet({name: 'unassigned'})}
            />
          </ChipGroup>
        )}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={Undo2}
          label="Undo"
          isDisabled={!model.canUndo}
          onPress={model.undoCheck}
          style={styles.undo}
        />
        <Button {...getMainAction(model)} style={styles.mainAction} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  actions: {flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs},
  undo: {minWidth: '36%'},
  mainAction: {flex: 1},
}));
