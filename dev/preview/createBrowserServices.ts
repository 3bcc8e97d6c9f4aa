import type {Services} from '@/shared/services/Services';

import {createFakeServices} from '../fakes/createFakeServices';
import {createStorageEntries} from '../scenarios/createStorageEntries';
import type {Scenario} from '../scenarios/Scenario';
import {BrowserBlurView} from './BrowserBlurView';
import {createBrowserExportServices} from './createBrowserExportServices';
import {createBrowserImportServices} from './createBrowserImportServices';

/** A scenario runs in memory at a fixed time; otherwise `localStorage` holds the data. */
export function createBrowserServices(scenario?: Scenario): Services {
  const fakeServices = scenario
    ? createFakeServices(createStorageEntries(scenario))
    : createFakeServices(localStorage, {now: () => new Date()});

  return {
    ...fakeServices,
    ...createBrowserImportServices(),
    ...createBrowserExportServices(),
    config: {
      ...fakeServices.config,
      apiBaseUrl: `http://localhost:${import.meta.env.API_PORT ?? 5050}`,
    },
    BlurView: BrowserBlurView,
  };
}
