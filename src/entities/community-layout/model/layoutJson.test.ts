import {createSampleLayout} from '@dev/scenarios/sampleLayouts';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';

import {decodeLayout, encodeLayoutJson} from './layoutJson';

const LAYOUT = createSampleLayout(['Green Basket', 'Old Street', 51.5, -0.08]);
const DOCUMENT = JSON.parse(encodeLayoutJson(CORNER_FRESH));
const [AISLE] = DOCUMENT.aisles;

function decodeWithChanges(changes) {
  return decodeLayout({
    ...LAYOUT,
    layoutJson: JSON.stringify({...DOCUMENT, ...changes}),
  });
}

it('encodes the floor plan and no local id', () => {
  const layoutJson = encodeLayoutJson({
    ...CORNER_FRESH,
    aisles: CORNER_FRESH.aisles.slice(0, 1),
  });

  expect(JSON.parse(layoutJson)).toEqual({
    version: 1,
    width: 36,
    height: 31,
    entrance: {x: 4, y: 30},
    checkout: {x: 22, y: 27},
    aisles: [
      {
        name: 'Bakery',
        rect: {x: 0, y: 0, w: 10, h: 4},
        color: '#F5C242',
        cold: false,
        categoryIds: ['bakery'],
      },
    ],
  });
});

it('decodes the floor plan that was encoded', () => {
  expect(encodeLayoutJson(decodeLayout(LAYOUT).store)).toBe(LAYOUT.layoutJson);
});

it('ignores fields with which a document could replace a local store', () => {
  const {store} = decodeWithChanges({id: CORNER_FRESH.id, kind: 'builtin'});

  expect(store).toMatchObject({
    id: expect.not.stringContaining(CORNER_FRESH.id),
    kind: 'imported',
  });
});

it('recognizes a newer format', () => {
  expect(decodeWithChanges({version: 2, aisles: undefined})).toEqual({
    status: 'newerVersion',
  });
});

it.each([
  ['no version', {version: undefined}],
  ['no aisles', {aisles: []}],
  ['a width past the limit', {width: 121}],
  ['a width given as text', {width: '36'}],
  ['an entrance out of bounds', {entrance: {x: 99, y: 0}}],
  ['overlapping aisles', {aisles: [AISLE, {...AISLE, name: 'Other'}]}],
  ['an unknown category', {aisles: [{...AISLE, categoryIds: ['toys']}]}],
  ['a color that is not hex', {aisles: [{...AISLE, color: 'url(#x)'}]}],
  ['more than 128 KB of text', {padding: 'x'.repeat(128 * 1024)}],
])('rejects a document with %s', (_description, changes) => {
  expect(decodeWithChanges(changes)).toEqual({status: 'invalid'});
});

it.each(['', 'null', '[]', '{"version":1'])(
  'rejects the text %j',
  layoutJson => {
    expect(decodeLayout({...LAYOUT, layoutJson})).toEqual({status: 'invalid'});
  },
);
