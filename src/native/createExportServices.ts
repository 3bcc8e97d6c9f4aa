import type {ExportServices} from '@/shared/services/ExportServices';

import {createReminders} from './createReminders';
import {documentPicker} from './documentPicker';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {pdfPrinter} from './pdfPrinter';
import {sharing} from './sharing';
import {removeAllTemporaryFiles} from './temporaryFiles';
import {viewCapture} from './viewCapture';

/** Also removes the temporary files that the previous launch left. */
export function createExportServices(): ExportServices {
  removeAllTemporaryFiles();

  return {
    sharing,
    viewCapture,
    pdfPrinter,
    documentPicker,
    reminders: createReminders(),
    DateTimePicker: NativeDateTimePicker,
  };
}
