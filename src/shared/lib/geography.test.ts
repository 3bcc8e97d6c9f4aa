import {formatDistance, getDistanceMeters, isWithinBounds} from './geography';

it('measures London to New York along the great circle', () => {
  const meters = getDistanceMeters(
    {lat: 51.5074, lon: -0.1278},
    {lat: 40.7128, lon: -74.006},
  );

  expect(Math.round(meters / 1000)).toBe(5570);
});

it('measures the short way across the antimeridian', () => {
  const meters = getDistanceMeters({lat: 0, lon: 179.5}, {lat: 0, lon: -179.5});

  expect(Math.round(meters / 1000)).toBe(111);
});

it.each([
  [175, true],
  [-175, true],
  [0, false],
])(
  'finds whether longitude %d is in bounds that cross the antimeridian',
  (lon, expected) => {
    const bounds = {minLat: -10, minLon: 170, maxLat: 10, maxLon: -170};

    expect(isWithinBounds({lat: 0, lon}, bounds)).toBe(expected);
  },
);

it.each([
  [347, '350 m'],
  [996, '1 km'],
  [1249, '1.2 km'],
  [5_570_200, '5,570 km'],
])('formats %d meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
