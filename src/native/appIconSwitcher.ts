import {resetIcon, setIcon} from 'react-native-app-icon-changer';

import {capitalizeFirstLetter} from '@/shared/lib/text';
import type {AppIconSwitcher} from '@/shared/services/AppIconSwitcher';

export const appIconSwitcher: AppIconSwitcher = {
  async setIcon(iconId) {
    await (iconId === 'default'
      ? resetIcon()
      : setIcon(capitalizeFirstLetter(iconId)));
  },
};
