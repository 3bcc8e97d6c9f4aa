import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from '@/shared/services/device';

export const haptics: Haptics = {
  playLightImpact: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
};
