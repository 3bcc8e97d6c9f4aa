import type {ComponentType} from 'react';

import type {DateTimePickerProps} from './DateTimePicker';
import type {DocumentPicker} from './DocumentPicker';
import type {PdfPrinter} from './PdfPrinter';
import type {Reminders} from './Reminders';
import type {Sharing} from './Sharing';
import type {ViewCapture} from './ViewCapture';

export interface ExportServices {
  sharing: Sharing;
  viewCapture: ViewCapture;
  pdfPrinter: PdfPrinter;
  documentPicker: DocumentPicker;
  reminders: Reminders;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
