import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Size} from '@/shared/lib/geometry';

import {getScreenPoint, type Camera} from '../model/projection';
import {Basemap, type BasemapProps} from './Basemap';
import {useLiveMap} from './LiveMap';

/**
 * How far, in dp, the picture extends past each edge of the map. Android draws
 * an SVG into one bitmap, so its size stays near the screen's at every zoom.
 */
const OVERSCAN = 128;
const REDRAW_DISTANCE = OVERSCAN * 0.75;
const REDRAW_ZOOM_CHANGE = 0.5;
const NEGLIGIBLE_DRIFT = 1e-6;

/** Measures how far `camera` has moved from `origin`. A redraw is due at 1. */
function getDrift(origin: Camera, camera: Camera, size: Size): number {
  'worklet';
  const {x, y} = getScreenPoint(origin, camera, size);
  return Math.max(
    Math.hypot(x - size.width / 2, y - size.height / 2) / REDRAW_DISTANCE,
    Math.abs(camera.zoom - origin.zoom) / REDRAW_ZOOM_CHANGE,
  );
}

/**
 * Shows the basemap for `camera`, the resting camera. While the map moves, the
 * picture is transformed on the UI thread, and redrawn before it runs out.
 */
export function MovingBasemap(props: BasemapProps): ReactElement {
  const {camera: restingCamera, size} = props;
  const {liveCamera} = useLiveMap();
  const [camera, setCamera] = useState(restingCamera);

  function redrawAtLiveCamera(): void {
    setCamera({...liveCamera.get()});
  }

  useAnimatedReaction(
    () => {
      const currentCamera = liveCamera.get();
      const isAtRest =
        getDrift(restingCamera, currentCamera, size) < NEGLIGIBLE_DRIFT;
      const isStale =
        getDrift(camera, currentCamera, size) >
        (isAtRest ? NEGLIGIBLE_DRIFT : 1);
      return isStale ? camera : null;
    },
    (staleCamera, previousStaleCamera) => {
      // One request for each picture, so that redraws cannot queue up.
      if (staleCamera && staleCamera !== previousStaleCamera) {
        scheduleOnRN(redrawAtLiveCamera);
      }
    },
  );

  // The key mounts each picture together with its transform, in one frame.
  return (
    <TransformedBasemap
      key={`${camera.x}/${camera.y}/${camera.zoom}`}
      {...props}
      camera={camera}
    />
  );
}

function TransformedBasemap(props: BasemapProps): ReactElement {
  const {camera, size} = props;
  const {liveCamera} = useLiveMap();
  const pictureSize = useMemo(
    () => ({
      width: size.width + 2 * OVERSCAN,
      height: size.height + 2 * OVERSCAN,
    }),
    [size],
  );
  const animatedStyle = useAnimatedStyle(() => {
    const {x, y} = getScreenPoint(camera, liveCamera.get(), size);
    return {
      transform: [
        {translateX: x - size.width / 2},
        {translateY: y - size.height / 2},
        {scale: 2 ** (liveCamera.get().zoom - camera.zoom)},
      ],
    };
  });

  return (
    <Animated.View pointerEvents="none" style={[styles.picture, animatedStyle]}>
      <Basemap {...props} size={pictureSize} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  picture: {position: 'absolute', left: -OVERSCAN, top: -OVERSCAN},
});
