import {useEffect, useEffectEvent, useMemo, useState} from 'react';

import {useCommunityPreferencesStore} from '@/entities/settings/model/communityPreferencesStore';
import {
  getVisibleBounds,
  NEIGHBORHOOD_ZOOM,
  WORLD_REGION,
  type MapRegion,
} from '@/entities/world-map/model/projection';
import {
  useMapViewport,
  type MapViewport,
} from '@/entities/world-map/model/useMapViewport';
import {
  useUserLocation,
  type UserLocation,
} from '@/entities/world-map/model/useUserLocation';
import {API_ERROR_MESSAGES, getErrorMessage} from '@/shared/api/ApiError';
import type {LayoutPin} from '@/shared/api/types';
import {
  isWithinBounds,
  sortByDistance,
  type GeoPoint,
} from '@/shared/lib/geography';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useServices} from '@/shared/services/Services';
import {useIsOnline} from '@/shared/services/useIsOnline';

import {clusterPins, type PinCluster} from './clusterPins';
import {usePinSearch} from './usePinSearch';

export interface CommunityMapModel {
  viewport: MapViewport;
  userLocation: UserLocation;
  ringOrigin: GeoPoint;
  /** Nearest first: to the user when located, else to the searched center. */
  pins: (LayoutPin & {distanceMeters: number})[];
  clusters: PinCluster[];
  /** The pins of a tapped cluster that no zoom can split. */
  stackedPins?: LayoutPin[];
  hasMore: boolean;
  hasMoved: boolean;
  isSearching: boolean;
  isOnline: boolean;
  errorMessage?: string;
  searchVisibleArea(): void;
  searchNearUser(): void;
  retrySearch(): void;
  openCluster(cluster: PinCluster): void;
  closeStackedPins(): void;
  openLayout(pin: LayoutPin): void;
  openStores(): void;
}

export function useCommunityMapScreen(): CommunityMapModel {
  const navigation = useStackNavigation();
  const {location} = useServices();
  const isOnline = useIsOnline();
  const {lastSearchedArea, hiddenAuthors, updateCommunityPreferences} =
    useCommunityPreferencesStore(state => state);
  const [searchedRegion, setSearchedRegion] = useState<MapRegion>(
    lastSearchedArea ?? WORLD_REGION,
  );
  const [stackedPins, setStackedPins] = useState<LayoutPin[]>();
  const viewport = useMapViewport(searchedRegion);
  const userLocation = useUserLocation();
  const {region, size} = viewport;
  const {position} = userLocation;
  const hasMoved = region !== searchedRegion;

  const bounds = useMemo(
    () => getVisibleBounds(searchedRegion, size),
    [searchedRegion, size],
  );
  const {data, error, isFetching, refetch} = usePinSearch(bounds);
  const pins = useMemo(() => {
    const hiddenIds = new Set(hiddenAuthors.map(({authorId}) => authorId));
    return sortByDistance(
      data?.layouts.filter(pin => !hiddenIds.has(pin.authorId)) ?? [],
      position ?? searchedRegion,
    );
  }, [data, hiddenAuthors, position, searchedRegion]);
  const clusters = useMemo(
    () => clusterPins(pins, region.zoom),
    [pins, region.zoom],
  );

  function searchRegion(nextRegion: MapRegion): void {
    viewport.setRegion(nextRegion);
    setSearchedRegion(nextRegion);
    updateCommunityPreferences({lastSearchedArea: nextRegion});
  }

  function searchAround(center: GeoPoint): void {
    searchRegion({...center, zoom: NEIGHBORHOOD_ZOOM});
  }

  function openLayout({recordId}: LayoutPin): void {
    setStackedPins(undefined);
    navigation.navigate('CommunityLayout', {recordId});
  }

  // A slow position must not pull the map from where the user has moved it.
  const searchIfUnmoved = useEffectEvent(
    (center: GeoPoint, openingRegion: MapRegion) => {
      if (region === openingRegion) {
        searchAround(center);
      }
    },
  );
  const locateOnOpening = useEffectEvent(async () => {
    if (await location.hasPermission()) {
      userLocation.locateUser(center => searchIfUnmoved(center, region));
    }
  });
  useEffect(() => {
    locateOnOpening();
  }, []);

  const searchErrorMessage = error ? getErrorMessage(error) : undefined;

  return {
    viewport,
    userLocation,
    ringOrigin:
      position && isWithinBounds(position, bounds) ? position : searchedRegion,
    pins,
    clusters,
    stackedPins,
    hasMore: data?.hasMore ?? false,
    hasMoved,
    isSearching: isFetching,
    isOnline,
    errorMessage: isOnline ? searchErrorMessage : API_ERROR_MESSAGES.offline,
    searchVisibleArea() {
      userLocation.dismissFailure();
      searchRegion(region);
    },
    searchNearUser: () => userLocation.locateUser(searchAround),
    retrySearch: () => refetch(),
    openCluster({lat, lon, pins: clusteredPins, expansionZoom}) {
      if (expansionZoom !== undefined) {
        searchRegion({lat, lon, zoom: expansionZoom});
      } else if (clusteredPins.length > 1) {
        setStackedPins(clusteredPins);
      } else {
        openLayout(clusteredPins[0]);
      }
    },
    closeStackedPins: () => setStackedPins(undefined),
    openLayout,
    openStores: () => navigation.navigate('Home', {screen: 'Stores'}),
  };
}
