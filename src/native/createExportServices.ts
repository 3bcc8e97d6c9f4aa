import type {ExportServices} from '@/shared/services/ExportServices';

import {sharing} from './sharing';

export function createExportServices(): ExportServices {
  return {sharing};
}
