import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {MarkerFootprint} from '@/entities/world-map/model/layOutMapLabels';
import {MapMarker} from '@/entities/world-map/ui/MapMarker';
import {STORE_PIN_RECT, StorePin} from '@/entities/world-map/ui/StorePin';
import {WorldMap} from '@/entities/world-map/ui/WorldMap';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {IconButton} from '@/shared/ui/IconButton';
import {Touchable} from '@/shared/ui/Touchable';

import type {PinCluster} from '../model/clusterPins';
import type {CommunityMapModel} from '../model/useCommunityMapScreen';

const CLUSTER_RECT = {x: -22, y: -22, w: 44, h: 44};

function getFootprint({lat, lon, pins}: PinCluster): MarkerFootprint {
  return pins.length === 1
    ? {lat, lon, rect: STORE_PIN_RECT, title: pins[0].storeName}
    : {lat, lon, rect: CLUSTER_RECT};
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
          <ClusterButton
            cluster={cluster}
            onPress={() => model.openCluster(cluster)}
          />
        </MapMarker>
      ))}
    </WorldMap>
  );
}

interface ClusterButtonProps {
  cluster: PinCluster;
  onPress: () => void;
}

function ClusterButton({
  cluster: {pins},
  onPress,
}: ClusterButtonProps): ReactElement {
  const styles = useStyles();

  if (pins.length === 1) {
    return (
      <Touchable aria-label={`Pin: ${pins[0].storeName}`} onPress={onPress}>
        <StorePin />
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={`Group of ${pins.length} layouts`}
      onPress={onPress}
      style={styles.target}>
      <View style={styles.bubble}>
        <AppText variant="strong" color="onAccent" allowFontScaling={false}>
          {pins.length}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {flex: 1, padding: 3},
  bubble: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onAccent,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
