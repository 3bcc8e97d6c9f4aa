import {useEffect, useMemo, type ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {layOutEndpoints} from '@/entities/store/model/mapLabels';
import type {Store} from '@/entities/store/model/Store';
import {clampNumber, scaleRect, type Rect} from '@/shared/lib/geometry';
import type {ThemeColors} from '@/shared/theme/createTheme';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

import {getNextColor} from '../model/createAisle';
import {CORNERS, getDraggedFrame, type DragTarget} from '../model/dragGeometry';
import {ENDPOINTS} from '../model/storeElements';
import {ENDPOINT_COLORS} from './EditorDrawing';
import type {ElementDrag} from './useElementDrag';

const MIN_HANDLE_SIZE = 8;
const MAX_HANDLE_SIZE = 14;
const FRAME_BORDER_WIDTH = 2;
const AISLE_RADIUS = 5;
const EMPTY_RECT = {x: 0, y: 0, w: 0, h: 0};

function createDragTargets(
  store: Store,
  cellSize: number,
  colors: ThemeColors,
): DragTarget[] {
  const pillRects = layOutEndpoints(store, cellSize);
  const endpoints = ENDPOINTS.map(({id}) => ({
    id,
    rect: {...store[id], w: 1, h: 1},
    frame: scaleRect(pillRects[id], 1 / cellSize),
    color: colors[ENDPOINT_COLORS[id].fill],
    isResizable: false,
  }));
  const aisles = store.aisles.map(({id, rect, color}) => ({
    id,
    rect,
    frame: rect,
    color,
    isResizable: true,
  }));
  return [...aisles, ...endpoints].reverse();
}

function getFrameStyle({x, y, w, h}: Rect, cellSize: number): ViewStyle {
  'worklet';
  return {
    left: x * cellSize,
    top: y * cellSize,
    width: w * cellSize,
    height: h * cellSize,
  };
}

interface DragLayerProps extends Pick<ElementDrag, 'scene' | 'preview'> {
  store: Store;
  cellSize: number;
  selectedId?: string;
}

/** Makes the store draggable, and draws the selection and the drag in progress. */
export function DragLayer({
  store,
  cellSize,
  selectedId,
  scene,
  preview,
}: DragLayerProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const targets = useMemo(
    () => createDragTargets(store, cellSize, colors),
    [store, cellSize, colors],
  );
  const selected = targets.find(target => target.id === selectedId);
  const newAisleColor = getNextColor(store);
  const {width, height} = store;

  useEffect(() => {
    scene.set({targets, selectedId, cellSize, gridSize: {width, height}});
    return () => scene.set(undefined);
  }, [scene, targets, selectedId, cellSize, width, height]);

  const selectionStyle = useAnimatedStyle(() => ({
    opacity: preview.get() ? 0 : 1,
  }));

  const originStyle = useAnimatedStyle(() => {
    const target = preview.get()?.drag.target;
    return getFrameStyle(target?.frame ?? EMPTY_RECT, cellSize);
  });

  const previewStyle = useAnimatedStyle(() => {
    const current = preview.get();
    const target = current?.drag.target;
    const frame = current && getDraggedFrame(current.drag, current.rect);
    return {
      ...getFrameStyle(frame ?? EMPTY_RECT, cellSize),
      opacity: current ? 0.9 : 0,
      backgroundColor: target?.color ?? newAisleColor,
    };
  });

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {selected && (
        <Animated.View
          style={[
            styles.frame,
            !selected.isResizable && styles.pillFrame,
            getFrameStyle(selected.frame, cellSize),
            selectionStyle,
          ]}>
          {selected.isResizable && (
            <ResizeHandles rect={scaleRect(selected.rect, cellSize)} />
          )}
        </Animated.View>
      )}
      <Animated.View style={[styles.origin, originStyle]} />
      <Animated.View
        testID="drag-preview"
        style={[styles.frame, styles.preview, previewStyle]}
      />
    </View>
  );
}

/** The handles shrink on a thin aisle, so that they do not cover it. */
function ResizeHandles({rect}: {rect: Rect}): ReactElement[] {
  const styles = useStyles();
  const size = clampNumber(
    Math.min(rect.w, rect.h) - 2 * FRAME_BORDER_WIDTH,
    MIN_HANDLE_SIZE,
    MAX_HANDLE_SIZE,
  );

  return CORNERS.map(({x, y}) => (
    <View
      key={`${x},${y}`}
      style={[
        styles.handle,
        {
          left: x * rect.w - size / 2 - FRAME_BORDER_WIDTH,
          top: y * rect.h - size / 2 - FRAME_BORDER_WIDTH,
          width: size,
          height: size,
        },
      ]}
    />
  ));
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    position: 'absolute',
    borderWidth: FRAME_BORDER_WIDTH,
    borderColor: colors.text,
    borderRadius: AISLE_RADIUS,
  },
  pillFrame: {
    borderColor: colors.mapFloor,
    borderRadius: radii.pill,
    boxShadow: `0 0 0 ${FRAME_BORDER_WIDTH}px ${colors.text}`,
  },
  handle: {
    position: 'absolute',
    borderWidth: FRAME_BORDER_WIDTH,
    borderColor: colors.text,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  origin: {
    position: 'absolute',
    opacity: 0.75,
    backgroundColor: colors.mapFloor,
  },
  preview: {boxShadow: `0 3px 10px ${colors.scrim}`},
}));
