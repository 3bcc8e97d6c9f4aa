import {deviceInfo} from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2',
  getBuildNumber: () => '34',
  getSystemName: () => 'Android',
  getSystemVersion: () => '16',
}));

it('formats the app version with its build number', () => {
  expect(deviceInfo.getAppVersion()).toBe('1.2 (34)');
});

it('formats the system name with its version', () => {
  expect(deviceInfo.getSystemDescription()).toBe('Android 16');
});
