import {readFile} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import type {DocumentPicker} from '@/shared/services/DocumentPicker';

import {removeTemporaryFile, writeTemporaryFile} from './temporaryFiles';

function ignoreCancellation(error: unknown): undefined {
  if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
}

/** react-native-fs opens a `content://` URI as it is, but decodes no `file://` URI. */
function getReadablePath(uri: string): string {
  return uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;
}

export const documentPicker: DocumentPicker = {
  async pickTextFile(maxByteCount) {
    // No type filter, because Android providers disagree on the type of JSON.
    const documents = await pick({mode: 'import'}).catch(ignoreCancellation);
    if (!documents) {
      return {status: 'cancelled'};
    }
    const [{uri, size}] = documents;
    const path = getReadablePath(uri);
    try {
      if (size !== null && size > maxByteCount) {
        return {status: 'tooLarge'};
      }
      const text = await readFile(path, 'utf8');
      // A provider may report no size.
      return text.length > maxByteCount
        ? {status: 'tooLarge'}
        : {status: 'picked', text};
    } finally {
      // iOS returns a temporary copy; Android returns the user's own file.
      if (Platform.OS === 'ios') {
        await removeTemporaryFile(path);
      }
    }
  },
  async saveTextFile({fileName, mimeType, text}) {
    const {path, uri} = await writeTemporaryFile(fileName, text, 'utf8');
    try {
      const documents = await saveDocuments({
        sourceUris: [uri],
        fileName,
        mimeType,
        copy: true,
      }).catch(ignoreCancellation);
      if (documents?.[0].error) {
        throw new Error(`Saving "${fileName}" failed: ${documents[0].error}`);
      }
      return documents ? 'saved' : 'cancelled';
    } finally {
      await removeTemporaryFile(path);
    }
  },
};
