import type {ExportServices} from '@/shared/services/ExportServices';

export function createBrowserExportServices(): Partial<ExportServices> {
  return {};
}
