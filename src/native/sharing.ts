import Share from 'react-native-share';

import type {Sharing} from '@/shared/services/Sharing';

export const sharing: Sharing = {
  async shareText({title, message}) {
    await Share.open({title, subject: title, message, failOnCancel: false});
  },
};
