import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {TokenStorage} from '@/shared/services/CommunityServices';

const SERVICE = 'aisleway.session';

export const tokenStorage: TokenStorage = {
  async read() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : undefined;
  },
  async write(secret) {
    await setGenericPassword('session', secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({service: SERVICE});
  },
};
