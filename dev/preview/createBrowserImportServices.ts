import type {ImportServices} from '@/shared/services/ImportServices';

export function createBrowserImportServices(): Partial<ImportServices> {
  return {};
}
