import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {MarkerFootprint} from '../model/layOutMapLabels';
import {getScreenPoint, projectPoint} from '../model/projection';
import {useLiveMap} from './LiveMap';

interface MapMarkerProps {
  footprint: MarkerFootprint;
  children: ReactNode;
}

/** Keeps `children` at a position of a `WorldMap`, at a constant size. */
export function MapMarker({footprint, children}: MapMarkerProps): ReactElement {
  const {liveCamera, size} = useLiveMap();
  const {x: left, y: top, w: width, h: height} = footprint.rect;
  const {x, y} = projectPoint(footprint);
  const animatedStyle = useAnimatedStyle(() => {
    const point = getScreenPoint({x, y}, liveCamera.get(), size);
    return {transform: [{translateX: point.x}, {translateY: point.y}]};
  });

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.marker, {left, top, width, height}, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({marker: {position: 'absolute'}});
