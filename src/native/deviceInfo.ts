import {
  getBuildNumber,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

import type {DeviceInfo} from '@/shared/services/device';

export const deviceInfo: DeviceInfo = {
  getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
  getSystemDescription: () => `${getSystemName()} ${getSystemVersion()}`,
};
