import type {LocationProvider} from '@/shared/services/CommunityServices';

import {SAMPLE_POSITION} from '../scenarios/sampleLayouts';
import {
  createModeControl,
  SLOW_RESPONSE_MS,
  waitForDelay,
  type ModeControl,
} from './ModeControl';

const MODES = ['prompt', 'granted', 'slow', 'denied', 'unavailable'] as const;

export interface FakeLocation extends LocationProvider {
  /** In `prompt`, the user grants the permission when first asked. */
  mode: ModeControl<(typeof MODES)[number]>;
}

export function createFakeLocation(): FakeLocation {
  const mode = createModeControl(MODES);

  return {
    mode,
    hasPermission: async () => !['prompt', 'denied'].includes(mode.get()),
    async getPosition() {
      const status = mode.get();
      if (status === 'denied' || status === 'unavailable') {
        return {status};
      }
      if (status === 'slow') {
        await waitForDelay(SLOW_RESPONSE_MS);
      } else {
        mode.set('granted');
      }
      return {status: 'found', position: SAMPLE_POSITION};
    },
  };
}
