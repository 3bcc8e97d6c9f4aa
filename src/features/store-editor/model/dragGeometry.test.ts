import {beginDrag, getDraggedRect} from './dragGeometry';

function createTarget(id, rect) {
  return {id, rect, frame: rect, color: '#F2706B', isResizable: true};
}

const SCENE = {
  targets: [
    createTarget('tiny', {x: 20, y: 20, w: 1, h: 1}),
    createTarget('upper', {x: 6, y: 9, w: 8, h: 2}),
    createTarget('selected', {x: 5, y: 5, w: 3, h: 10}),
  ],
  selectedId: 'selected',
  gridSize: {width: 30, height: 30},
  cellSize: 10,
};

function dragBetween([fromX, fromY], [x, y]) {
  return getDraggedRect(beginDrag(SCENE, {x: fromX, y: fromY}, false), {x, y});
}

it.each([
  ['snaps a move to cells', [6, 8], [8.4, 10.6], [7, 8, 3, 10]],
  ['stops a move at the walls', [6, 8], [-20, 90], [0, 20, 3, 10]],
  ['resizes from the bottom right', [8, 15], [10, 18], [5, 5, 5, 13]],
  ['resizes from the top left', [5, 5], [3, 7], [3, 7, 5, 8]],
  ['keeps one cell when resizing', [8, 15], [0, 0], [5, 5, 1, 1]],
  ['stops a resize at the walls', [8, 15], [90, 90], [5, 5, 25, 25]],
  ['draws in any direction', [27.5, 12.5], [25.5, 3.5], [25, 3, 3, 10]],
  ['stops drawing at the walls', [27.5, 2.5], [90, -9], [27, 0, 3, 3]],
])('%s', (_, from, to, [x, y, w, h]) => {
  expect(dragBetween(from, to)).toEqual({x, y, w, h});
});

it('drags the selected aisle out from under another', () => {
  expect(beginDrag(SCENE, {x: 7, y: 10}, false).target.id).toBe('selected');
});

it('moves a selected one-cell aisle by its center', () => {
  const scene = {...SCENE, selectedId: 'tiny'};

  expect(beginDrag(scene, {x: 20.5, y: 20.5}, false).kind).toBe('move');
});

it('takes a touch just beside a thin aisle', () => {
  expect(beginDrag(SCENE, {x: 21.5, y: 20.5}, false).target.id).toBe('tiny');
});

it.each([
  ['free floor', {x: 27, y: 3}],
  ['an aisle that is not selected', {x: 20.5, y: 20.5}],
])('pans from %s while zoomed in', (_, point) => {
  expect(beginDrag(SCENE, point, true)).toBeUndefined();
});

it('draws nothing from outside the walls', () => {
  expect(beginDrag(SCENE, {x: 15, y: -3}, false)).toBeUndefined();
});
