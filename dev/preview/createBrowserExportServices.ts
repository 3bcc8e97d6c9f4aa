import {createFileName} from '@/shared/lib/createFileName';
import type {PickedTextFile} from '@/shared/services/DocumentPicker';

import type {FakeExportServices} from '../fakes/createFakeExportServices';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {captureElement} from './captureElement';

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([content]));
  link.click();
  URL.revokeObjectURL(link.href);
}

async function uploadTextFile(maxByteCount: number): Promise<PickedTextFile> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return {status: 'cancelled'};
  }
  return file.size > maxByteCount
    ? {status: 'tooLarge'}
    : {status: 'picked', text: await file.text()};
}

/**
 * Downloads what a phone would share or save. Each call goes to its fake first,
 * so that the fake's mode applies.
 */
export function createBrowserExportServices({
  sharing,
  viewCapture,
  pdfPrinter,
  documentPicker,
}: FakeExportServices): Partial<FakeExportServices> {
  return {
    sharing: {
      mode: sharing.mode,
      async shareText({title, message}) {
        await sharing.shareText({title, message});
        downloadFile(createFileName(title, 'txt'), message);
      },
      async shareFile({title, file}) {
        await sharing.shareFile({title, file});
        downloadFile(
          createFileName(title, file.extension),
          Uint8Array.fromBase64(file.base64),
        );
      },
    },
    viewCapture: {
      mode: viewCapture.mode,
      captureView: async (view, pixelWidth) => ({
        ...(await viewCapture.captureView(view, pixelWidth)),
        base64: await captureElement(
          view as unknown as HTMLElement,
          pixelWidth,
        ),
      }),
    },
    pdfPrinter: {
      mode: pdfPrinter.mode,
      // A page cannot make a PDF, so the result is the printable HTML itself.
      async printHtml(html) {
        await pdfPrinter.printHtml(html);
        const base64 = new TextEncoder().encode(html).toBase64();
        return {base64, mimeType: 'text/html', extension: 'html'};
      },
    },
    documentPicker: {
      mode: documentPicker.mode,
      pickTextFile: maxByteCount =>
        documentPicker.mode.get() === 'working'
          ? uploadTextFile(maxByteCount)
          : documentPicker.pickTextFile(maxByteCount),
      async saveTextFile(file) {
        if (documentPicker.mode.get() === 'working') {
          downloadFile(file.fileName, file.text);
        }
        return documentPicker.saveTextFile(file);
      },
    },
    DateTimePicker: BrowserDateTimePicker,
  };
}
