import type {Connectivity} from '@/shared/services/device';

import {createModeControl, type ModeControl} from './ModeControl';

export interface FakeConnectivity extends Connectivity {
  mode: ModeControl<'online' | 'offline'>;
}

export function createFakeConnectivity(): FakeConnectivity {
  const mode = createModeControl(['online', 'offline']);
  return {
    mode,
    isOnline: () => mode.get() === 'online',
    subscribe: mode.subscribe,
  };
}
