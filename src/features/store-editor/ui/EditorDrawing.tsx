import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect as SvgRect} from 'react-native-svg';

import {
  getMapSize,
  layOutEndpoints,
  PILL_HEIGHT,
} from '@/entities/store/model/mapLabels';
import type {Aisle, Store} from '@/entities/store/model/Store';
import type {StoreProblem} from '@/entities/store/model/validateStore';
import {AisleShape} from '@/entities/store/ui/AisleShape';
import {MapPill} from '@/entities/store/ui/MapPill';
import {
  centerRectWithin,
  getRectCenter,
  scaleRect,
  type Rect,
  type Size,
} from '@/shared/lib/geometry';
import {useTheme} from '@/shared/theme/ThemeProvider';

import {MAX_SHOWN_PROBLEMS} from '../model/describeProblem';
import {ENDPOINTS} from '../model/storeElements';

export const ENDPOINT_COLORS = {
  entrance: {fill: 'accent', text: 'onAccent'},
  checkout: {fill: 'text', text: 'page'},
} as const;

/** Closer dots, in dp, would merge into a tint. */
const MIN_DOT_SPACING = 7;

interface EditorDrawingProps {
  store: Store;
  cellSize: number;
  problems: StoreProblem[];
}

/** A store on its grid, with the aisles of each problem highlighted. */
export const EditorDrawing = memo(function EditorDrawing({
  store,
  cellSize,
  problems,
}: EditorDrawingProps): ReactElement {
  const {colors} = useTheme();
  const mapSize = getMapSize(store, cellSize);
  const pillRects = layOutEndpoints(store, cellSize);
  const problemAisles = new Set(problems.flatMap(problem => problem.aisles));
  const problemRects = problems
    .slice(0, MAX_SHOWN_PROBLEMS)
    .flatMap(({code, aisles}) =>
      code === 'aislesOverlap'
        ? [getIntersection(aisles)]
        : aisles.map(aisle => aisle.rect),
    );

  return (
    <View aria-hidden pointerEvents="none">
      <Svg {...mapSize}>
        <FloorGrid {...mapSize} cellSize={cellSize} />
        {store.aisles.map(aisle => (
          <AisleShape
            key={aisle.id}
            aisle={aisle}
            cellSize={cellSize}
            outlineColor={problemAisles.has(aisle) ? colors.danger : undefined}
          />
        ))}
        {problemRects.map((rect, index) => (
          <ProblemMark
            key={index}
            rect={scaleRect(rect, cellSize)}
            mapSize={mapSize}
          />
        ))}
        {ENDPOINTS.map(({id, name}) => (
          <MapPill
            key={id}
            text={name}
            rect={pillRects[id]}
            fill={colors[ENDPOINT_COLORS[id].fill]}
            textColor={colors[ENDPOINT_COLORS[id].text]}
          />
        ))}
      </Svg>
    </View>
  );
});

function getIntersection([{rect: first}, {rect: second}]: Aisle[]): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    w: Math.min(first.x + first.w, second.x + second.w) - x,
    h: Math.min(first.y + first.h, second.y + second.h) - y,
  };
}

function ProblemMark({
  rect,
  mapSize,
}: {
  rect: Rect;
  mapSize: Size;
}): ReactElement {
  const {colors} = useTheme();

  return (
    <>
      <SvgRect
        testID="problem-area"
        x={rect.x}
        y={rect.y}
        width={rect.w}
        height={rect.h}
        fill={colors.danger}
        fillOpacity={0.45}
      />
      <MapPill
        text="!"
        rect={centerRectWithin(
          getRectCenter(rect),
          {w: PILL_HEIGHT, h: PILL_HEIGHT},
          mapSize,
        )}
        fill={colors.danger}
        stroke={colors.card}
        textColor={colors.card}
      />
    </>
  );
}

function FloorGrid({
  width,
  height,
  cellSize,
}: Size & {cellSize: number}): ReactElement {
  const {colors} = useTheme();
  const dotSpacing = cellSize * Math.ceil(MIN_DOT_SPACING / cellSize);
  const dotLength = 0.01;
  // One dashed line a row costs far less than one element a dot.
  const rowPaths = Array.from(
    {length: Math.round(height / dotSpacing) - 1},
    (_, index) => `M${dotSpacing} ${(index + 1) * dotSpacing}H${width - 1}`,
  );

  return (
    <>
      <SvgRect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={height - 1}
        rx={6}
        fill={colors.mapFloor}
        stroke={colors.outline}
      />
      <Path
        d={rowPaths.join('')}
        stroke={colors.outline}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeDasharray={[dotLength, dotSpacing - dotLength]}
      />
    </>
  );
}
