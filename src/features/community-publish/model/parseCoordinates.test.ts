import {parseCoordinates} from './parseCoordinates';

it.each([
  '51.5, -0.125',
  '51.5,-0.125',
  '51.5 -0.125',
  '51.5\t-0.125\r\n',
  '\ufeff(51.5,\u00a0\u22120.125)',
  '51,5, -0,125',
  '51,5; -0,125',
  '５１．５，－０．１２５',
  '51.5° N, 0.125° W',
  '51,5º n 0,125º w',
  '0.125W 51.5N',
  'N 51.5 W 0.125',
  `51°30'00.0"N 0°07'30.0"W`,
  '51° 30′ 0″ N, 0° 7′ 30″ W',
  '51°30’N 0°7.5’W',
  'Latitude: 51.5, Longitude: -0.125',
  'geo:51.5,-0.125?z=17',
  'https://maps.example/@51.5,-0.125,17z',
  'https://maps.example/place/Shop/@51.4,-0.2,17z/data=!3d51.5!4d-0.125',
  'https://maps.example/?ll=51.5%2C-0.125&q=Shop',
  'https://maps.example/#map=17/51.5/-0.125',
])('reads %j', text => {
  expect(parseCoordinates(text)).toEqual({
    status: 'parsed',
    position: {lat: expect.closeTo(51.5, 6), lon: expect.closeTo(-0.125, 6)},
  });
});

it.each([
  '',
  '51.5',
  '51,5',
  '12 High Street',
  '1, 2, 3',
  '51.5N 0.125S',
  'https://maps.example/Ab12',
])('does not guess at %j', text => {
  expect(parseCoordinates(text)).toEqual({status: 'unrecognized'});
});

it.each(['139.7, 35.6', '51.5, 181'])('reports %j as out of range', text => {
  expect(parseCoordinates(text)).toEqual({status: 'outOfRange'});
});
