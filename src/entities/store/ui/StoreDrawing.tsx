import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {useTheme} from '@/shared/theme/ThemeProvider';

import {
  getMapSize,
  layOutEndpoints,
  type LabelAlignment,
} from '../model/mapLabels';
import type {Store} from '../model/Store';
import {AisleShape} from './AisleShape';
import {MapPill} from './MapPill';

interface StoreDrawingProps {
  store: Store;
  /** The side of one grid cell, in dp. */
  cellSize: number;
  hasLabels?: boolean;
  labelAlignment?: LabelAlignment;
  highlightedAisleId?: string;
  fadedAisleIds?: Set<string>;
  /** SVG elements drawn over the aisles, such as a route. */
  children?: ReactNode;
}

export function StoreDrawing({
  store,
  cellSize,
  hasLabels = true,
  labelAlignment,
  highlightedAisleId,
  fadedAisleIds,
  children,
}: StoreDrawingProps): ReactElement {
  const {colors} = useTheme();
  const {entrance, checkout} = layOutEndpoints(store, cellSize);

  return (
    <View aria-hidden pointerEvents="none">
      <Svg {...getMapSize(store, cellSize)}>
        {store.aisles.map(aisle => (
          <AisleShape
            key={aisle.id}
            aisle={aisle}
            cellSize={cellSize}
            hasLabel={hasLabels}
            labelAlignment={labelAlignment}
            isFaded={fadedAisleIds?.has(aisle.id)}
            outlineColor={
              aisle.id === highlightedAisleId ? colors.text : undefined
            }
          />
        ))}
        {children}
        {hasLabels && (
          <>
            <MapPill
              text="Entrance"
              rect={entrance}
              fill={colors.accent}
              textColor={colors.onAccent}
            />
            <MapPill
              text="Checkout"
              rect={checkout}
              fill={colors.text}
              textColor={colors.page}
            />
          </>
        )}
      </Svg>
    </View>
  );
}
