import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {fitGrid} from '@/entities/store/model/canvasFit';
import {LAYOUTS_FORMAT} from '@/entities/store/model/layoutStore';
import type {Point, Size} from '@/shared/lib/geometry';
import {createPersistence} from '@/shared/storage/Persistence';

import type {FakeServices} from '../fakes/createFakeServices';
import {advanceTimers} from './renderApp';

const VIEWPORT_SIZE = {width: 360, height: 540};

export async function layOutCanvas() {
  await fireEvent(screen.getByTestId('store-canvas'), 'layout', {
    nativeEvent: {layout: VIEWPORT_SIZE},
  });
}

/** Moves a finger between two points, in cells, and leaves it down. */
export async function startCanvasDrag(gridSize: Size, from: Point, to: Point) {
  await layOutCanvas();
  await advanceTimers();
  const {center, cellSize} = fitGrid(gridSize, VIEWPORT_SIZE);
  const [start, end] = [from, to].map(({x, y}) => ({
    x: center.x + (x - gridSize.width / 2) * cellSize,
    y: center.y + (y - gridSize.height / 2) * cellSize,
  }));
  const gesture = createGestureController('canvas-pan');
  await act(() => {
    gesture.begin(start);
    gesture.activate(start);
    gesture.update(end);
  });
  await advanceTimers();
  return gesture;
}

export async function dragOnCanvas(gridSize: Size, from: Point, to: Point) {
  const gesture = await startCanvasDrag(gridSize, from, to);
  await act(() => gesture.end());
  await advanceTimers();
}

/** Returns the stores and placements that a relaunch would load. */
export async function readStoredLayouts({storage}: FakeServices) {
  return (await createPersistence(storage).read(LAYOUTS_FORMAT))!;
}
