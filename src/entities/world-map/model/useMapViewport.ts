import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {Size} from '@/shared/lib/geometry';

import type {MapRegion} from './projection';

/** The state of a `WorldMap`, held by the screen that shows it. */
export interface MapViewport {
  /** Where the map last came to rest, or is moving to. */
  region: MapRegion;
  size: Size;
  setRegion(region: MapRegion): void;
  setSize(size: Size): void;
}

export function useMapViewport(initialRegion: MapRegion): MapViewport {
  const {width, height} = useWindowDimensions();
  const [region, setRegion] = useState(initialRegion);
  // The window stands in for the map until the map is measured.
  const [size, setSize] = useState({width, height});

  return {region, size, setRegion, setSize};
}
