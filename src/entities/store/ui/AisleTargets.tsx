import {memo, type ReactElement} from 'react';

import {scaleRect} from '@/shared/lib/geometry';

import {formatAisleCategories} from '../model/describeStore';
import type {Aisle} from '../model/Store';
import {MapTarget} from './MapTarget';

interface AisleTargetsProps {
  aisles: Aisle[];
  cellSize: number;
  selectedAisleId?: string;
  onSelect: (aisle: Aisle) => void;
}

/** Makes the aisles of a `StoreDrawing` selectable. */
export const AisleTargets = memo(function AisleTargets({
  aisles,
  selectedAisleId,
  ...targetProps
}: AisleTargetsProps): ReactElement[] {
  return aisles.map(aisle => (
    <AisleTarget
      key={aisle.id}
      aisle={aisle}
      isSelected={aisle.id === selectedAisleId}
      {...targetProps}
    />
  ));
});

interface AisleTargetProps extends Pick<
  AisleTargetsProps,
  'cellSize' | 'onSelect'
> {
  aisle: Aisle;
  isSelected: boolean;
}

const AisleTarget = memo(function AisleTarget({
  aisle,
  cellSize,
  isSelected,
  onSelect,
}: AisleTargetProps): ReactElement {
  return (
    <MapTarget
      role="radio"
      aria-label={`Aisle ${aisle.name}`}
      aria-checked={isSelected}
      accessibilityHint={formatAisleCategories(aisle)}
      rect={scaleRect(aisle.rect, cellSize)}
      maxHitSlop={cellSize}
      onPress={() => onSelect(aisle)}
    />
  );
});
