import type {Clock} from '@/shared/services/device';
import type {ExportServices} from '@/shared/services/ExportServices';
import type {PdfPrinter} from '@/shared/services/PdfPrinter';
import type {Sharing} from '@/shared/services/Sharing';
import type {ViewCapture} from '@/shared/services/ViewCapture';

import {
  createFakeDocumentPicker,
  type FakeDocumentPicker,
} from './createFakeDocumentPicker';
import {createFakeReminders, type FakeReminders} from './createFakeReminders';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {
  createModeControl,
  SLOW_RESPONSE_MS,
  waitForDelay,
  type ModeControl,
} from './ModeControl';
import {throwIfFailing} from './throwIfFailing';

const MODES = ['working', 'slow', 'failing'] as const;

type WithMode<Service> = Service & {mode: ModeControl<(typeof MODES)[number]>};

export interface FakeExportServices extends ExportServices {
  sharing: WithMode<Sharing>;
  viewCapture: WithMode<ViewCapture>;
  pdfPrinter: WithMode<PdfPrinter>;
  documentPicker: FakeDocumentPicker;
  reminders: FakeReminders;
}

export function createFakeExportServices(clock: Clock): FakeExportServices {
  async function simulateCall(
    serviceName: 'sharing' | 'viewCapture' | 'pdfPrinter',
  ): Promise<void> {
    const {mode} = services[serviceName];
    throwIfFailing(serviceName, mode);
    if (mode.get() === 'slow') {
      await waitForDelay(SLOW_RESPONSE_MS);
    }
  }

  const services: FakeExportServices = {
    sharing: {
      mode: createModeControl(MODES),
      shareText: () => simulateCall('sharing'),
      shareFile: () => simulateCall('sharing'),
    },
    viewCapture: {
      mode: createModeControl(MODES),
      async captureView() {
        await simulateCall('viewCapture');
        return {base64: 'iVBORw==', mimeType: 'image/png', extension: 'png'};
      },
    },
    pdfPrinter: {
      mode: createModeControl(MODES),
      async printHtml() {
        await simulateCall('pdfPrinter');
        return {
          base64: 'JVBERg==',
          mimeType: 'application/pdf',
          extension: 'pdf',
        };
      },
    },
    documentPicker: createFakeDocumentPicker(),
    reminders: createFakeReminders(clock),
    DateTimePicker: FakeDateTimePicker,
  };
  return services;
}
