import {Platform} from 'react-native';
import {getActiveIcon, setIcon} from 'react-native-app-icon-changer';

import {capitalizeFirstLetter} from '@/shared/lib/text';
import type {AppIconSwitcher} from '@/shared/services/AppIconSwitcher';

export const appIconSwitcher: AppIconSwitcher = {
  async setIcon(iconId) {
    const iconName = capitalizeFirstLetter(iconId);
    // On Android `getActiveIcon` ignores changes made since the app's launch.
    if (Platform.OS === 'ios' && (await getActiveIcon()) === iconName) {
      return;
    }
    await setIcon(iconName).catch((error: {code?: string}) => {
      if (error.code !== 'ICON_ALREADY_USED') {
        throw error;
      }
    });
  },
};
