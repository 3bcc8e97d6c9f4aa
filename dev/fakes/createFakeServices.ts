import type {Services} from '@/shared/services/Services';

import {createFakeBilling, type FakeBilling} from './createFakeBilling';
import {createFakeClock} from './createFakeClock';
import {
  createFakeCommunityApi,
  type FakeCommunityApi,
} from './createFakeCommunityApi';
import {
  createFakeCommunitySocket,
  type FakeCommunitySocket,
} from './createFakeCommunitySocket';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './createFakeConnectivity';
import {
  createFakeExportServices,
  type FakeExportServices,
} from './createFakeExportServices';
import {
  createFakeImportServices,
  type FakeImportServices,
} from './createFakeImportServices';
import {createFakeLocation, type FakeLocation} from './createFakeLocation';
import {createFakeStorage, type FakeStorage} from './createFakeStorage';
import {
  createFakeTokenStorage,
  type FakeTokenStorage,
} from './createFakeTokenStorage';
import {DEVELOPMENT_CONFIG} from './developmentConfig';
import type {ModeControl} from './ModeControl';

export type FakeServices = Services &
  FakeImportServices &
  FakeExportServices & {
    storage: FakeStorage;
    billing: FakeBilling;
    connectivity: FakeConnectivity;
    communityApi: FakeCommunityApi;
    communitySocket: FakeCommunitySocket;
    tokenStorage: FakeTokenStorage;
    location: FakeLocation;
  };

/** A mode for any of the fakes that have modes, by service name. */
export type FakeModes = {
  [Name in keyof FakeServices]?: FakeServices[Name] extends {
    mode: ModeControl<infer Mode>;
  }
    ? Mode
    : never;
};

export function createFakeServices(
  storageEntries: Record<string, string> = {},
  clock: Services['clock'] = createFakeClock(),
): FakeServices {
  const storage = createFakeStorage(storageEntries);

  return {
    config: DEVELOPMENT_CONFIG,
    storage,
    clock,
    connectivity: createFakeConnectivity(),
    billing: createFakeBilling({clock, storage}),
    communityApi: createFakeCommunityApi(),
    communitySocket: createFakeCommunitySocket(),
    tokenStorage: createFakeTokenStorage(),
    location: createFakeLocation(),
    splash: {hide() {}},
    haptics: {playLightImpact() {}, playSuccess() {}},
    keepAwake: {activate() {}, deactivate() {}},
    deviceInfo: {
      getAppVersion: () => '1.0 (1)',
      getSystemDescription: () => 'Development',
    },
    links: {async openMailDraft() {}, async openSystemSettings() {}},
    appIconSwitcher: {async setIcon() {}},
    BlurView: () => null,
    ...createFakeImportServices(),
    ...createFakeExportServices(clock),
  };
}
