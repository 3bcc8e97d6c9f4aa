import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {LocationBanner} from '@/entities/world-map/ui/LocationBanner';
import {WorldMap} from '@/entities/world-map/ui/WorldMap';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {Sheet} from '@/shared/ui/Sheet';
import {TextField} from '@/shared/ui/TextField';

import {
  usePositionSheet,
  type PositionSheetProps,
} from '../model/usePositionSheet';
import {DraggablePin} from './DraggablePin';

const MAP_HEIGHT_FRACTION = 0.4;

export function PositionSheet(props: PositionSheetProps): ReactElement {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const model = usePositionSheet(props);
  const {viewport, userLocation} = model;

  const coordinatesForm = (
    <>
      <AppText color="secondaryText">
        In any maps app, press and hold on the store, then copy its coordinates.
      </AppText>
      <TextField
        autoFocus
        label="Coordinates"
        placeholder="Latitude, longitude"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={model.coordinatesText}
        error={model.coordinatesError}
        onChangeText={model.editCoordinates}
        onSubmitEditing={model.showCoordinates}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Cancel"
          onPress={() => model.setIsEnteringCoordinates(false)}
        />
        <Button label="Show on map" onPress={model.showCoordinates} />
      </ButtonRow>
    </>
  );

  const mapForm = (
    <>
      <ChipGroup>
        <Chip
          isSelected
          icon={LocateFixed}
          label={userLocation.isLocating ? 'Finding you…' : "I'm at the store"}
          onPress={model.showUserPosition}
        />
        <Chip
          isSelected
          icon={ClipboardPaste}
          label="Paste coordinates"
          onPress={() => model.setIsEnteringCoordinates(true)}
        />
      </ChipGroup>
      {userLocation.failure && (
        <LocationBanner failure={userLocation.failure} />
      )}
      <View style={[styles.map, {height: height * MAP_HEIGHT_FRACTION}]}>
        <WorldMap
          viewport={viewport}
          userPosition={userLocation.position}
          ringOrigin={userLocation.position}>
          <DraggablePin onDrop={viewport.setRegion} />
        </WorldMap>
      </View>
      <Button
        label={
          model.canConfirm ? 'Confirm position' : 'Zoom in to place the pin'
        }
        isDisabled={!model.canConfirm}
        onPress={model.confirmPosition}
      />
    </>
  );

  return (
    <Sheet
      hasDraggableContent
      title="Where is the store?"
      subtitle={
        model.isEnteringCoordinates ? undefined : 'Drag the pin or the map'
      }
      onClose={props.onClose}>
      {model.isEnteringCoordinates ? coordinatesForm : mapForm}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
}));
