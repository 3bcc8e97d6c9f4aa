import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  getRegion,
  panCamera,
  type MapRegion,
} from '@/entities/world-map/model/projection';
import {useLiveMap} from '@/entities/world-map/ui/LiveMap';
import {STORE_PIN_RECT, StorePin} from '@/entities/world-map/ui/StorePin';
import {MOVE_TIMING} from '@/entities/world-map/ui/useLiveCamera';
import type {Point} from '@/shared/lib/geometry';

/** A pin at the center of a `WorldMap`. Dropping it elsewhere centers the map there. */
export function DraggablePin({
  onDrop,
}: {
  onDrop: (region: MapRegion) => void;
}): ReactElement {
  const {liveCamera} = useLiveMap();
  const offset = useSharedValue({x: 0, y: 0});

  function dropPin({x, y}: Point): void {
    onDrop(getRegion(panCamera(liveCamera.get(), {x: -x, y: -y})));
    offset.set(withTiming({x: 0, y: 0}, MOVE_TIMING));
  }

  const gesture = usePanGesture({
    minDistance: 1,
    onUpdate: ({translationX, translationY}) => {
      'worklet';
      offset.set({x: translationX, y: translationY});
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(dropPin, offset.get());
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get().x}, {translateY: offset.get().y}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="img"
        aria-label="Store pin"
        style={[styles.pin, animatedStyle]}>
        <StorePin />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: STORE_PIN_RECT.x,
    marginTop: STORE_PIN_RECT.y,
  },
});
