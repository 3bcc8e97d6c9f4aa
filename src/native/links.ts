import {Linking} from 'react-native';

import type {Links} from '@/shared/services/device';

export const links: Links = {
  openMailDraft: ({to, subject, body}) =>
    Linking.openURL(
      `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    ),
  openSystemSettings: () => Linking.openSettings(),
};
