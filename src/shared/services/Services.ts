import type {ComponentType} from 'react';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';

import type {AppIconSwitcher} from './AppIconSwitcher';
import type {Billing} from './Billing';
import type {BlurViewProps} from './BlurView';
import type {CommunityServices} from './CommunityServices';
import type {
  Clock,
  Connectivity,
  DeviceInfo,
  Haptics,
  KeepAwake,
  Links,
  Splash,
} from './device';
import type {ExportServices} from './ExportServices';
import type {ImportServices} from './ImportServices';
import type {KeyValueStorage} from './KeyValueStorage';

export interface AppConfig {
  apiBaseUrl: string;
  supportEmail: string;
}

/** Everything outside JavaScript that the app uses. An entry point builds it. */
export interface Services
  extends ImportServices, ExportServices, CommunityServices {
  config: AppConfig;
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  billing: Billing;
  splash: Splash;
  haptics: Haptics;
  keepAwake: KeepAwake;
  deviceInfo: DeviceInfo;
  links: Links;
  appIconSwitcher: AppIconSwitcher;
  BlurView: ComponentType<BlurViewProps>;
}

export const [ServicesProvider, useServices] =
  createRequiredContext<Services>('Services');
