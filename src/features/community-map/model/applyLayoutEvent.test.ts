import {applyLayoutEvent} from './applyLayoutEvent';

const BOUNDS = {minLat: 51, minLon: -1, maxLat: 52, maxLon: 0};
const PIN = {recordId: 'a', storeName: 'Green Basket', lat: 51.5, lon: -0.5};
const RENAMED_PIN = {...PIN, storeName: 'Blue Basket'};
const DISTANT_PIN = {...PIN, lat: 10};

it.each([
  ['adds a published pin', [], 'published', PIN, [PIN]],
  ['does not double a known pin', [PIN], 'published', PIN, [PIN]],
  ['ignores a pin out of bounds', [], 'published', DISTANT_PIN, []],
  ['replaces an updated pin', [PIN], 'updated', RENAMED_PIN, [RENAMED_PIN]],
  ['drops a pin that moved away', [PIN], 'updated', DISTANT_PIN, []],
  ['drops a removed pin', [PIN], 'removed', PIN, []],
])('%s', (_description, layouts, type, pin, expected) => {
  const result = applyLayoutEvent(
    {layouts, hasMore: false},
    {type, pin},
    BOUNDS,
  );

  expect(result.layouts).toEqual(expected);
});

it('reports more results instead of adding a 51st pin', () => {
  const layouts = Array.from({length: 50}, (_, index) => ({
    ...PIN,
    recordId: String(index),
  }));

  const result = applyLayoutEvent(
    {layouts, hasMore: false},
    {type: 'published', pin: PIN},
    BOUNDS,
  );

  expect(result).toEqual({layouts, hasMore: true});
});
