import {useMemo, type ReactElement, type Ref} from 'react';
import {View, type HostInstance} from 'react-native';

import type {ListRoute} from '@/entities/route/model/createListRoute';
import {layOutStopMarkers} from '@/entities/route/model/layOutStopMarkers';
import {StopMarker} from '@/entities/route/ui/StopMarker';
import type {Store} from '@/entities/store/model/Store';
import {RouteLine} from '@/entities/store/ui/RouteLine';
import {StoreDrawing} from '@/entities/store/ui/StoreDrawing';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {spacing} from '@/shared/theme/tokens';

const MAP_PADDING = spacing.xl;

interface ImageMapProps {
  store: Store;
  route: ListRoute;
  /** The side, in dp, of the square that the map fits in. */
  size: number;
  ref: Ref<HostInstance>;
}

export function ImageMap({
  store,
  route,
  size,
  ref,
}: ImageMapProps): ReactElement {
  const styles = useStyles();
  const cellSize =
    (size - 2 * MAP_PADDING) / Math.max(store.width, store.height);
  const markerRects = useMemo(
    () => layOutStopMarkers(store, route, cellSize),
    [store, route, cellSize],
  );

  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.map}>
        <StoreDrawing store={store} cellSize={cellSize}>
          <RouteLine path={route.path} cellSize={cellSize} />
          {route.stops.map(({number}, index) => {
            const rect = markerRects[index];
            return (
              rect && <StopMarker key={number} number={number} rect={rect} />
            );
          })}
        </StoreDrawing>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.mapFloor,
  },
  map: {padding: MAP_PADDING, backgroundColor: colors.mapFloor},
}));
