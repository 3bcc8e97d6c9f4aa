import {useState} from 'react';

import {useCommunityPreferencesStore} from '@/entities/settings/model/communityPreferencesStore';
import {MIN_CLOSE_ZOOM} from '@/entities/world-map/model/createDistanceRings';
import {WORLD_REGION} from '@/entities/world-map/model/projection';
import {
  useMapViewport,
  type MapViewport,
} from '@/entities/world-map/model/useMapViewport';
import {
  useUserLocation,
  type UserLocation,
} from '@/entities/world-map/model/useUserLocation';
import type {GeoPoint} from '@/shared/lib/geography';

import {parseCoordinates} from './parseCoordinates';

const STORE_ZOOM = 14;
const COORDINATE_ERRORS = {
  unrecognized: 'Enter latitude and longitude, like 51.5262, -0.1021',
  outOfRange: 'Latitude goes from -90 to 90, and longitude from -180 to 180',
};

export interface PositionSheetProps {
  position?: GeoPoint;
  onConfirm: (position: GeoPoint) => void;
  onClose: () => void;
}

interface PositionSheetModel {
  viewport: MapViewport;
  userLocation: UserLocation;
  /** False while the map is too far out for its pin to mean one store. */
  canConfirm: boolean;
  isEnteringCoordinates: boolean;
  coordinatesText: string;
  coordinatesError?: string;
  setIsEnteringCoordinates(isEntering: boolean): void;
  editCoordinates(text: string): void;
  showCoordinates(): void;
  showUserPosition(): void;
  confirmPosition(): void;
}

export function usePositionSheet({
  position,
  onConfirm,
}: PositionSheetProps): PositionSheetModel {
  const lastSearchedArea = useCommunityPreferencesStore(
    state => state.lastSearchedArea,
  );
  const viewport = useMapViewport(
    position
      ? {...position, zoom: STORE_ZOOM}
      : (lastSearchedArea ?? WORLD_REGION),
  );
  const userLocation = useUserLocation();
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);
  const [coordinatesText, setCoordinatesText] = useState('');
  const [coordinatesError, setCoordinatesError] = useState<string>();
  const {lat, lon, zoom} = viewport.region;

  function movePin(center: GeoPoint): void {
    viewport.setRegion({...center, zoom: STORE_ZOOM});
  }

  return {
    viewport,
    userLocation,
    canConfirm: zoom >= MIN_CLOSE_ZOOM,
    isEnteringCoordinates,
    coordinatesText,
    coordinatesError,
    setIsEnteringCoordinates,
    editCoordinates(text) {
      setCoordinatesText(text);
      setCoordinatesError(undefined);
    },
    showCoordinates() {
      const result = parseCoordinates(coordinatesText);
      if (result.status === 'parsed') {
        userLocation.dismissFailure();
        movePin(result.position);
        setIsEnteringCoordinates(false);
      } else {
        setCoordinatesError(COORDINATE_ERRORS[result.status]);
      }
    },
    showUserPosition: () => userLocation.locateUser(movePin),
    confirmPosition: () => onConfirm({lat, lon}),
  };
}
