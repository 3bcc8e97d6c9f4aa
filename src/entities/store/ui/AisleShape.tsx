import {memo, type ReactElement} from 'react';
import {G, Rect} from 'react-native-svg';

import {getRectCenter, scaleRect} from '@/shared/lib/geometry';
import {getTextColorOn} from '@/shared/theme/contrast';
import {useTheme} from '@/shared/theme/ThemeProvider';

import {
  layOutAisleLabel,
  type AisleLabel,
  type LabelAlignment,
} from '../model/mapLabels';
import type {Aisle} from '../model/Store';
import {MapText} from './MapText';

export const FADED_AISLE_OPACITY = 0.22;

interface AisleShapeProps {
  aisle: Aisle;
  cellSize: number;
  hasLabel?: boolean;
  labelAlignment?: LabelAlignment;
  isFaded?: boolean;
  outlineColor?: string;
}

export const AisleShape = memo(function AisleShape({
  aisle,
  cellSize,
  hasLabel = true,
  labelAlignment,
  isFaded,
  outlineColor,
}: AisleShapeProps): ReactElement {
  const {colors} = useTheme();
  const {x, y, w, h} = scaleRect(aisle.rect, cellSize);
  const label = hasLabel && layOutAisleLabel(aisle, cellSize, labelAlignment);

  return (
    <G>
      <Rect
        testID={`aisle-${aisle.name}`}
        x={x}
        y={y}
        width={w}
        height={h}
        rx={Math.min(8, cellSize * 0.7, w / 3, h / 3)}
        fill={aisle.color}
        fillOpacity={isFaded ? FADED_AISLE_OPACITY : 1}
        stroke={outlineColor}
        strokeWidth={2.5}
      />
      {label && (
        <AisleLabelText
          label={label}
          color={isFaded ? colors.secondaryText : getTextColorOn(aisle.color)}
        />
      )}
    </G>
  );
});

function AisleLabelText({
  label,
  color,
}: {
  label: AisleLabel;
  color: string;
}): ReactElement {
  const {lines, fontSize, isRotated, bounds} = label;
  const center = getRectCenter(bounds);
  const lineHeight = bounds.h / lines.length;

  return (
    <G transform={`rotate(${isRotated ? -90 : 0} ${center.x} ${center.y})`}>
      {lines.map((line, index) => (
        <MapText
          key={index}
          text={line}
          center={{x: center.x, y: bounds.y + (index + 0.5) * lineHeight}}
          fontSize={fontSize}
          color={color}
        />
      ))}
    </G>
  );
}
