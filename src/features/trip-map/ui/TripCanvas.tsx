import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {layOutStopMarkers} from '@/entities/route/model/layOutStopMarkers';
import {StopMarker} from '@/entities/route/ui/StopMarker';
import type {Store} from '@/entities/store/model/Store';
import {AisleTargets} from '@/entities/store/ui/AisleTargets';
import {RouteLine} from '@/entities/store/ui/RouteLine';
import {StoreCanvas} from '@/entities/store/ui/StoreCanvas';
import {StoreDrawing} from '@/entities/store/ui/StoreDrawing';
import {getRectCenter} from '@/shared/lib/geometry';
import {spacing} from '@/shared/theme/tokens';

import {layOutChips} from '../model/layOutChips';
import type {TripMapScreenModel} from '../model/useTripMapScreen';
import {MapChips} from './MapChips';

interface TripCanvasProps {
  store: Store;
  model: TripMapScreenModel;
}

export function TripCanvas({store, model}: TripCanvasProps): ReactElement {
  return (
    <StoreCanvas
      gridSize={store}
      shouldOpenLegible
      focusPoint={
        model.selectedAisle && getRectCenter(model.selectedAisle.rect)
      }
      style={styles.canvas}>
      {cellSize => (
        <TripLayers store={store} model={model} cellSize={cellSize} />
      )}
    </StoreCanvas>
  );
}

function TripLayers({
  store,
  model,
  cellSize,
}: TripCanvasProps & {cellSize: number}): ReactElement {
  const {route, selectedAisle, finishedAisleIds} = model;
  const markerRects = useMemo(
    () => layOutStopMarkers(store, route, cellSize, 'start'),
    [store, route, cellSize],
  );
  const chips = useMemo(
    () => layOutChips(store, route.stops, markerRects, cellSize),
    [store, route, markerRects, cellSize],
  );
  const firstOpenIndex = route.stops.findIndex(
    stop => !finishedAisleIds.has(stop.aisle.id),
  );
  const walkedStops =
    firstOpenIndex === -1 ? route.stops : route.stops.slice(0, firstOpenIndex);

  return (
    <>
      <StoreDrawing
        store={store}
        cellSize={cellSize}
        labelAlignment="start"
        highlightedAisleId={selectedAisle?.id}
        fadedAisleIds={finishedAisleIds}>
        <RouteLine
          path={route.path}
          cellSize={cellSize}
          walkedIndex={walkedStops.at(-1)?.pathIndex}
        />
        {route.stops.map(
          ({aisle, number}, index) =>
            markerRects[index] && (
              <StopMarker
                key={aisle.id}
                number={number}
                rect={markerRects[index]}
                isSelected={aisle === selectedAisle}
                isDone={finishedAisleIds.has(aisle.id)}
              />
            ),
        )}
      </StoreDrawing>
      <AisleTargets
        aisles={store.aisles}
        cellSize={cellSize}
        selectedAisleId={selectedAisle?.id}
        onSelect={model.selectAisle}
      />
      <MapChips
        chips={chips}
        onCheck={model.applyCheck}
        onSelectAisle={model.selectAisle}
        onAssignAisle={model.openAssignAisle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1, marginHorizontal: spacing.sm, marginVertical: spacing.md},
});
