import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type {GeoPoint} from '@/shared/lib/geography';
import type {LocationProvider} from '@/shared/services/CommunityServices';

const POSITION_TIMEOUT_MS = 6000;
const MAX_POSITION_AGE_MS = 60_000;

/** Android users may grant the coarse permission alone, which is enough. */
async function isGranted(getStatuses: typeof checkMultiple): Promise<boolean> {
  const statuses = await getStatuses(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
  );
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

function readPosition(enableHighAccuracy: boolean): Promise<GeoPoint> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
      reject,
      {
        enableHighAccuracy,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    ),
  );
}

export const locationProvider: LocationProvider = {
  hasPermission: () => isGranted(checkMultiple).catch(() => false),
  async getPosition() {
    try {
      if (!(await isGranted(requestMultiple))) {
        return {status: 'denied'};
      }
      // On Android, high accuracy means GPS alone, which fails indoors and
      // under the coarse permission.
      const position = await readPosition(true).catch(() =>
        readPosition(false),
      );
      return {status: 'found', position};
    } catch {
      return {status: 'unavailable'};
    }
  },
};
