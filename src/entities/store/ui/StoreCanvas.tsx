import Minimize from 'lucide-react-native/icons/minimize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type {Point, Size} from '@/shared/lib/geometry';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';

import {fitGrid, ZOOM_CONTROL_SIZE} from '../model/canvasFit';
import {getMapSize} from '../model/mapLabels';
import {useCanvasViewport, type CanvasDragHandler} from './useCanvasViewport';

const MAX_CELL_SIZE = 32;
const MIN_LEGIBLE_CELL_SIZE = 5.5;
const COMFORTABLE_CELL_SIZE = 9;
const ZOOM_STEP = 1.8;
/** Android draws an SVG into one bitmap, which must fit a GPU texture. */
const MAX_BITMAP_PIXELS = 4096;

interface StoreCanvasProps {
  /** The store's size in cells. */
  gridSize: Size;
  /** A grid point that the view follows while it is zoomed in. */
  focusPoint?: Point;
  /** Starts zoomed in on `focusPoint` if the whole store would be illegible. */
  shouldOpenLegible?: boolean;
  dragHandler?: CanvasDragHandler;
  style?: StyleProp<ViewStyle>;
  /** Draws the content for a cell side of `cellSize` dp. */
  children: (cellSize: number) => ReactNode;
}

/** The zoomable, pannable viewport of every interactive store map. */
export function StoreCanvas({
  gridSize,
  focusPoint,
  shouldOpenLegible,
  dragHandler,
  style,
  children,
}: StoreCanvasProps): ReactElement {
  const styles = useStyles();
  const {width: windowWidth, scale: pixelRatio} = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const estimatedSide = windowWidth - 2 * spacing.xxl;
  const viewportSize = measuredSize ?? {
    width: estimatedSide,
    height: estimatedSide,
  };

  const fit = fitGrid(gridSize, viewportSize);
  const {cellSize: fittedCellSize, contentSize, center} = fit;
  const contentFrame = {
    ...contentSize,
    left: center.x - contentSize.width / 2,
    top: center.y - contentSize.height / 2,
  };
  const maxCellSize = Math.min(
    MAX_CELL_SIZE,
    MAX_BITMAP_PIXELS / pixelRatio / Math.max(gridSize.width, gridSize.height),
  );
  const maxZoom = Math.max(1, maxCellSize / fittedCellSize);
  const {gesture, animatedStyle, settledZoom, animateTo} = useCanvasViewport({
    fit,
    maxZoom,
    dragHandler,
  });
  const drawnZoom = Math.min(settledZoom, maxZoom);
  const cellSize = fittedCellSize * drawnZoom;

  function zoomToFocus(zoom: number): void {
    animateTo(
      zoom,
      focusPoint && {
        x: (focusPoint.x - gridSize.width / 2) * fittedCellSize,
        y: (focusPoint.y - gridSize.height / 2) * fittedCellSize,
      },
    );
  }

  const followFocus = useEffectEvent(() => {
    if (settledZoom > 1) {
      zoomToFocus(settledZoom);
    }
  });
  useEffect(
    () => followFocus(),
    [focusPoint?.x, focusPoint?.y, fittedCellSize],
  );

  const applyInitialZoom = useEffectEvent(() => {
    if (shouldOpenLegible && fittedCellSize < MIN_LEGIBLE_CELL_SIZE) {
      zoomToFocus(COMFORTABLE_CELL_SIZE / fittedCellSize);
    }
  });
  const isMeasured = measuredSize !== undefined;
  useEffect(() => {
    if (isMeasured) {
      applyInitialZoom();
    }
  }, [isMeasured]);

  return (
    <View style={[styles.frame, style]}>
      <GestureDetector gesture={gesture}>
        <View
          testID="store-canvas"
          collapsable={false}
          style={styles.viewport}
          onLayout={({nativeEvent: {layout}}) => {
            if (layout.width > ZOOM_CONTROL_SIZE && layout.height > 0) {
              setMeasuredSize({width: layout.width, height: layout.height});
            }
          }}>
          <Animated.View style={[styles.content, contentFrame, animatedStyle]}>
            {/* The two scales cancel once a gesture settles, so text is sharp. */}
            <View
              style={[
                getMapSize(gridSize, cellSize),
                {transform: [{scale: 1 / drawnZoom}]},
              ]}>
              {children(cellSize)}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View pointerEvents="box-none" style={styles.controls}>
        {settledZoom > 1 && (
          <IconButton
            variant="floating"
            icon={Minimize}
            label="Show whole store"
            onPress={() => animateTo(1)}
          />
        )}
        {maxZoom > 1 && (
          <IconButton
            variant="floating"
            icon={ZoomIn}
            label="Zoom in"
            isDisabled={settledZoom >= maxZoom}
            onPress={() => zoomToFocus(settledZoom * ZOOM_STEP)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.mapFloor,
  },
  viewport: {flex: 1},
  content: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  controls: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    gap: spacing.xs,
  },
}));
