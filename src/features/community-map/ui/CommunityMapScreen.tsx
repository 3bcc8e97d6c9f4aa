import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {clampNumber} from '@/shared/lib/geometry';
import {radii} from '@/shared/theme/tokens';
import {ListCard} from '@/shared/ui/ListCard';
import {Screen} from '@/shared/ui/Screen';
import {Sheet} from '@/shared/ui/Sheet';

import {useCommunityMapScreen} from '../model/useCommunityMapScreen';
import {MapNotices} from './MapNotices';
import {PinMap} from './PinMap';
import {PinRow} from './PinRow';
import {ResultsSheet} from './ResultsSheet';

const MIN_SHEET_HEIGHT = 156;
const MAX_SHEET_HEIGHT = 220;

export function CommunityMapScreen(): ReactElement {
  const model = useCommunityMapScreen();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetHeight =
    clampNumber(height / 4, MIN_SHEET_HEIGHT, MAX_SHEET_HEIGHT) + insets.bottom;

  return (
    <Screen title="Community" leading="menu">
      {/* The map ends under the sheet's corners, so its bounds are what is seen. */}
      <View style={[styles.map, {marginBottom: sheetHeight - radii.sheet}]}>
        <PinMap model={model} />
        <MapNotices model={model} />
      </View>
      <ResultsSheet model={model} collapsedHeight={sheetHeight} />
      {model.stackedPins && (
        <Sheet
          title={`${model.stackedPins.length} layouts at this spot`}
          onClose={model.closeStackedPins}>
          <ListCard>
            {model.stackedPins.map(pin => (
              <PinRow key={pin.recordId} pin={pin} onPress={model.openLayout} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({map: {flex: 1}});
