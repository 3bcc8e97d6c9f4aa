import type {ExportServices} from '@/shared/services/ExportServices';

export type FakeExportServices = ExportServices;

export function createFakeExportServices(): FakeExportServices {
  return {sharing: {shareText: async () => {}}};
}
