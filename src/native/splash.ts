import BootSplash from 'react-native-bootsplash';

import type {Splash} from '@/shared/services/device';

export const splash: Splash = {
  hide: () => BootSplash.hide({fade: true}),
};
