import type {Services} from '@/shared/services/Services';

import {createFakeServices} from '../fakes/createFakeServices';
import {createStorageEntries} from '../scenarios/createStorageEntries';
import type {Scenario} from '../scenarios/Scenario';
import {BrowserBlurView} from './BrowserBlurView';
import {createBrowserCommunityServices} from './createBrowserCommunityServices';
import {createBrowserExportServices} from './createBrowserExportServices';
import {createBrowserImportServices} from './createBrowserImportServices';

/**
 * A scenario runs in memory at a fixed time. Without one, `localStorage` holds
 * the data and the community is the development server's.
 */
export function createBrowserServices(scenario?: Scenario): Services {
  const fakeServices = scenario
    ? createFakeServices(createStorageEntries(scenario))
    : createFakeServices(localStorage, {now: () => new Date()});
  const apiBaseUrl = `http://localhost:${import.meta.env.API_PORT ?? 5050}`;

  return {
    ...fakeServices,
    ...createBrowserImportServices(),
    ...createBrowserExportServices(fakeServices),
    ...(!scenario && createBrowserCommunityServices(apiBaseUrl)),
    config: {...fakeServices.config, apiBaseUrl},
    BlurView: BrowserBlurView,
  };
}
