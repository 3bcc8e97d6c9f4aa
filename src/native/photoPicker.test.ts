import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const ASSET = {uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg'};

function pickPhoto(source) {
  return photoPicker.pickPhoto({source, maxDimension: 1600});
}

beforeEach(() => {
  jest.resetAllMocks();
  launchCamera.mockResolvedValue({assets: [ASSET]});
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
});

it('returns the photo with its registered media type', async () => {
  expect(await pickPhoto('library')).toEqual({
    status: 'picked',
    photo: {uri: ASSET.uri, fileName: 'a.jpg', mimeType: 'image/jpeg'},
  });
});

it('limits both sides of the photo to maxDimension', async () => {
  await pickPhoto('library');

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 1600, maxHeight: 1600}),
  );
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'failed'],
  [{assets: []}, 'failed'],
])('maps the response %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await pickPhoto('library')).toEqual({status});
});

it.each([
  ['granted', 'picked'],
  ['blocked', 'denied'],
])('maps the iOS camera permission %s to %s', async (permission, status) => {
  request.mockResolvedValue(permission);

  expect(await pickPhoto('camera')).toMatchObject({status});
});

it.each([
  ['android', 'camera'],
  ['android', 'library'],
  ['ios', 'library'],
])('requests no permission on %s for the %s', async (system, source) => {
  jest.replaceProperty(Platform, 'OS', system);

  await pickPhoto(source);

  expect(request).not.toHaveBeenCalled();
});
