import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';

import {locationProvider} from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: {LOCATION_WHEN_IN_USE: 'whenInUse'},
    ANDROID: {ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse'},
  },
  RESULTS: {GRANTED: 'granted'},
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

const FOUND = {status: 'found', position: {lat: 51.5, lon: -0.12}};
const reportPosition = onSuccess =>
  onSuccess({coords: {latitude: 51.5, longitude: -0.12}});
const reportTimeout = (_onSuccess, onError) => onError({code: 3});

beforeEach(() => {
  jest.clearAllMocks();
  requestMultiple.mockResolvedValue({whenInUse: 'granted'});
  Geolocation.getCurrentPosition.mockImplementation(reportPosition);
});

it('maps the coordinates of a position', async () => {
  expect(await locationProvider.getPosition()).toEqual(FOUND);
});

it.each(['denied', 'blocked'])(
  'reports the permission status "%s" as denied',
  async status => {
    requestMultiple.mockResolvedValue({whenInUse: status});

    expect(await locationProvider.getPosition()).toEqual({status: 'denied'});
  },
);

it('asks Android for the fine and coarse permissions together', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await locationProvider.getPosition();

  expect(requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
});

it('accepts the coarse permission alone', async () => {
  checkMultiple.mockResolvedValue({fine: 'denied', coarse: 'granted'});

  expect(await locationProvider.hasPermission()).toBe(true);
});

it('checks the permission without a prompt', async () => {
  checkMultiple.mockResolvedValue({whenInUse: 'denied'});

  await locationProvider.hasPermission();

  expect(requestMultiple).not.toHaveBeenCalled();
});

it('falls back to low accuracy when GPS times out', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce(reportTimeout);

  expect(await locationProvider.getPosition()).toEqual(FOUND);
});

it('reports unavailable when no accuracy gives a position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(reportTimeout);

  expect(await locationProvider.getPosition()).toEqual({status: 'unavailable'});
});
