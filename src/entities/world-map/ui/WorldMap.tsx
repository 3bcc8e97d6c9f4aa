import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import type {GeoPoint} from '@/shared/lib/geography';
import {spacing} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';

import type {MarkerFootprint} from '../model/layOutMapLabels';
import {clampZoom, getCamera} from '../model/projection';
import type {MapViewport} from '../model/useMapViewport';
import {useTileset} from '../model/useTileset';
import {LiveMapProvider} from './LiveMap';
import {useMapColors} from './mapColors';
import {MapLegend} from './MapLegend';
import {MapMarker} from './MapMarker';
import {MovingBasemap} from './MovingBasemap';
import {useLiveCamera} from './useLiveCamera';
import {USER_POSITION_RECT, UserPositionDot} from './UserPositionDot';

const ZOOM_BUTTONS = [
  {icon: Plus, label: 'Zoom in', zoomChange: 1},
  {icon: Minus, label: 'Zoom out', zoomChange: -1},
];

interface WorldMapProps {
  viewport: MapViewport;
  /** The footprints of the `MapMarker` children. */
  markers?: MarkerFootprint[];
  userPosition?: GeoPoint;
  ringOrigin?: GeoPoint;
  /** Floating buttons, shown below the zoom buttons. */
  controls?: ReactNode;
  /** The height, in dp, that another view covers at the bottom of the map. */
  bottomInset?: number;
  children?: ReactNode;
}

/** A pannable, zoomable map of the world, drawn from the bundled tiles. */
export function WorldMap({
  viewport,
  markers,
  userPosition,
  ringOrigin,
  controls,
  bottomInset = 0,
  children,
}: WorldMapProps): ReactElement {
  const {region, size, setRegion, setSize} = viewport;
  const {land} = useMapColors();
  const tileset = useTileset();
  const {liveCamera, gesture} = useLiveCamera(viewport);
  const liveMap = useMemo(() => ({liveCamera, size}), [liveCamera, size]);
  const camera = useMemo(() => getCamera(region, size), [region, size]);
  const userFootprint = useMemo(
    () => userPosition && {...userPosition, rect: USER_POSITION_RECT},
    [userPosition],
  );
  const footprints = useMemo(
    () => [markers ?? [], userFootprint ?? []].flat(),
    [markers, userFootprint],
  );

  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    const {width, height} = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }

  return (
    <View style={[styles.map, {backgroundColor: land}]} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View testID="world-map" collapsable={false} style={styles.map}>
          <LiveMapProvider value={liveMap}>
            {tileset && (
              <MovingBasemap
                tileset={tileset}
                camera={camera}
                size={size}
                markers={footprints}
                ringOrigin={ringOrigin}
              />
            )}
            {userFootprint && (
              <MapMarker footprint={userFootprint}>
                <UserPositionDot />
              </MapMarker>
            )}
            {children}
          </LiveMapProvider>
        </View>
      </GestureDetector>
      <View
        pointerEvents="box-none"
        style={[styles.overlay, {bottom: bottomInset}]}>
        {tileset && <MapLegend tileset={tileset} camera={camera} />}
        <View pointerEvents="box-none" style={styles.controls}>
          {ZOOM_BUTTONS.map(({zoomChange, ...buttonProps}) => {
            const zoom = clampZoom(camera.zoom + zoomChange, size);
            return (
              <IconButton
                key={zoomChange}
                variant="floating"
                {...buttonProps}
                isDisabled={zoom === camera.zoom}
                onPress={() => setRegion({...region, zoom})}
              />
            );
          })}
          {controls}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  controls: {gap: spacing.sm, paddingBottom: spacing.xs},
});
