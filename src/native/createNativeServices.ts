import type {AppConfig, Services} from '@/shared/services/Services';

import {appIconSwitcher} from './appIconSwitcher';
import {createCommunityServices} from './createCommunityServices';
import {createConnectivity} from './createConnectivity';
import {createExportServices} from './createExportServices';
import {createImportServices} from './createImportServices';
import {deviceInfo} from './deviceInfo';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {links} from './links';
import {NativeBlurView} from './NativeBlurView';
import {splash} from './splash';
import {storage} from './storage';
import {unavailableBilling} from './unavailableBilling';

export function createNativeServices(config: AppConfig): Services {
  return {
    config,
    storage,
    clock: {now: () => new Date()},
    connectivity: createConnectivity(),
    billing: unavailableBilling,
    splash,
    haptics,
    keepAwake,
    deviceInfo,
    links,
    appIconSwitcher,
    BlurView: NativeBlurView,
    ...createImportServices(),
    ...createExportServices(),
    ...createCommunityServices(config.apiBaseUrl),
  };
}
