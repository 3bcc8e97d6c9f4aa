import {Platform} from 'react-native';
import Share from 'react-native-share';

import {createFileName} from '@/shared/lib/createFileName';
import type {Sharing} from '@/shared/services/Sharing';

import {removeTemporaryFile, writeTemporaryFile} from './temporaryFiles';

export const sharing: Sharing = {
  async shareText({title, message}) {
    await Share.open({title, subject: title, message, failOnCancel: false});
  },
  async shareFile({title, file}) {
    const {path, uri} = await writeTemporaryFile(
      createFileName(title, file.extension),
      file.base64,
      'base64',
    );
    try {
      await Share.open({
        title,
        subject: title,
        url: uri,
        type: file.mimeType,
        failOnCancel: false,
      });
    } finally {
      // Android resolves as soon as an app is chosen, before that app reads the
      // file, so there the file stays until the next launch.
      if (Platform.OS === 'ios') {
        await removeTemporaryFile(path);
      }
    }
  },
};
