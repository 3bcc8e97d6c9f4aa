import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useMemo, type ReactElement} from 'react';

import type {MarkerFootprint} from '@/entities/world-map/model/layOutMapLabels';
import {MapMarker} from '@/entities/world-map/ui/MapMarker';
import {STORE_PIN_RECT, StorePin} from '@/entities/world-map/ui/StorePin';
import {WorldMap} from '@/entities/world-map/ui/WorldMap';
import {radii} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Touchable} from '@/shared/ui/Touchable';

import type {PinCluster} from '../model/clusterPins';
import type {CommunityMapModel} from '../model/useCommunityMapScreen';

function getFootprint({lat, lon, pins}: PinCluster): MarkerFootprint {
  const title = pins.length === 1 ? pins[0].storeName : undefined;
  return {lat, lon, rect: STORE_PIN_RECT, title};
}

function describeCluster({pins}: PinCluster): string {
  return pins.length === 1
    ? `Pin: ${pins[0].storeName}`
    : `Group of ${pins.length} layouts`;
}

export function PinMap({model}: {model: CommunityMapModel}): ReactElement {
  const {clusters, userLocation} = model;
  const footprints = useMemo(() => clusters.map(getFootprint), [clusters]);

  return (
    <WorldMap
      viewport={model.viewport}
      markers={footprints}
      userPosition={userLocation.position}
      ringOrigin={model.ringOrigin}
      bottomInset={radii.sheet}
      controls={
        <IconButton
          variant="floating"
          icon={LocateFixed}
          label="Near me"
          onPress={model.searchNearUser}
        />
      }>
      {clusters.map((cluster, index) => (
        <MapMarker
          key={`${cluster.pins[0].recordId}/${cluster.pins.length}`}
          footprint={footprints[index]}>
          <Touchable
            aria-label={describeCluster(cluster)}
            onPress={() => model.openCluster(cluster)}>
            <StorePin storeCount={cluster.pins.length} />
          </Touchable>
        </MapMarker>
      ))}
    </WorldMap>
  );
}
