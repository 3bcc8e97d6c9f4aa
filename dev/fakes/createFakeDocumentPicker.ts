import type {DocumentPicker, TextFile} from '@/shared/services/DocumentPicker';

import {createModeControl, type ModeControl} from './ModeControl';
import {throwIfFailing} from './throwIfFailing';

// `inMemory` differs from `working` only in the preview, where it opens no dialog.
const MODES = [
  'working',
  'inMemory',
  'cancelled',
  'tooLarge',
  'failing',
] as const;

export interface FakeDocumentPicker extends DocumentPicker {
  mode: ModeControl<(typeof MODES)[number]>;
  /** The file that was saved last, which is also the file that is picked. */
  file?: TextFile;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const mode = createModeControl(MODES);

  const documentPicker: FakeDocumentPicker = {
    mode,
    async pickTextFile() {
      throwIfFailing('documentPicker', mode);
      const status = mode.get();
      return status === 'cancelled' || status === 'tooLarge'
        ? {status}
        : {status: 'picked', text: documentPicker.file?.text ?? ''};
    },
    async saveTextFile(file) {
      throwIfFailing('documentPicker', mode);
      if (mode.get() === 'cancelled') {
        return 'cancelled';
      }
      documentPicker.file = file;
      return 'saved';
    },
  };
  return documentPicker;
}
