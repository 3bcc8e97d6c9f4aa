import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import type {Rect} from '@/shared/lib/geometry';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {MIN_TOUCH_TARGET, radii} from '@/shared/theme/tokens';
import type {TouchableProps} from '@/shared/ui/Touchable';

interface MapTargetProps extends Omit<TouchableProps, 'style'> {
  rect: Rect;
  /** Limits the hit slop, in dp, so that it does not cover a neighbor. */
  maxHitSlop: number;
}

/** A labelled touch target over `rect` of a map. */
export function MapTarget({
  rect,
  maxHitSlop,
  ...pressableProps
}: MapTargetProps): ReactElement {
  const styles = useStyles();
  const [slopX, slopY] = [rect.w, rect.h].map(side =>
    Math.min(maxHitSlop, Math.max(0, (MIN_TOUCH_TARGET - side) / 2)),
  );

  return (
    <Pressable
      role="button"
      hitSlop={{left: slopX, right: slopX, top: slopY, bottom: slopY}}
      style={({pressed}) => [
        styles.target,
        {left: rect.x, top: rect.y, width: rect.w, height: rect.h},
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {position: 'absolute', borderRadius: radii.sm},
  pressed: {opacity: 0.5, backgroundColor: colors.mapFloor},
}));
