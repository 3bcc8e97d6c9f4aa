import dayjs from 'dayjs';

import {TRIAL_DAYS} from '@/entities/entitlement/model/plans';
import {
  BillingError,
  type Billing,
  type Entitlement,
} from '@/shared/services/Billing';
import type {Services} from '@/shared/services/Services';

import {
  createModeControl,
  SLOW_RESPONSE_MS,
  waitForDelay,
  type ModeControl,
} from './ModeControl';

const TRIAL_END_KEY = 'fakeBilling/trialEndsAt';
const MODES = [
  'trial',
  'subscribed',
  'lapsed',
  'cancelled',
  'pending',
  'slow',
  'refusing',
  'offline',
  'unavailable',
] as const;

export interface FakeBilling extends Billing {
  mode: ModeControl<(typeof MODES)[number]>;
}

/** Subscribing starts a one-week trial, which `storage` keeps across launches. */
export function createFakeBilling({
  clock,
  storage,
}: Pick<Services, 'clock' | 'storage'>): FakeBilling {
  const mode = createModeControl(MODES);

  async function simulateConnection(): Promise<void> {
    const currentMode = mode.get();
    if (currentMode === 'offline' || currentMode === 'unavailable') {
      throw new BillingError(currentMode);
    }
    if (currentMode === 'slow') {
      await waitForDelay(SLOW_RESPONSE_MS);
    }
  }

  async function readEntitlement(): Promise<Entitlement> {
    const now = dayjs(clock.now());
    const checkedAt = now.toISOString();
    if (mode.get() === 'subscribed') {
      return {
        pro: true,
        renewsAt: now.add(1, 'month').toISOString(),
        checkedAt,
      };
    }
    if (mode.get() === 'lapsed') {
      return {
        pro: false,
        trialEndsAt: now.subtract(1, 'day').toISOString(),
        checkedAt,
      };
    }
    const trialEndsAt = (await storage.getItem(TRIAL_END_KEY)) ?? undefined;
    const pro = trialEndsAt !== undefined && now.isBefore(trialEndsAt);
    return {
      pro,
      trialEndsAt,
      renewsAt: pro ? trialEndsAt : undefined,
      checkedAt,
    };
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateConnection();
    return readEntitlement();
  }

  async function subscribe(): Promise<Entitlement> {
    const current = await getEntitlement();
    if (current.pro || mode.get() === 'pending') {
      return current;
    }
    if (mode.get() === 'cancelled') {
      throw new BillingError('cancelled');
    }
    if (mode.get() === 'refusing') {
      throw new BillingError('refused');
    }
    if (current.trialEndsAt) {
      mode.set('subscribed');
    } else {
      await storage.setMany({
        [TRIAL_END_KEY]: dayjs(clock.now())
          .add(TRIAL_DAYS, 'day')
          .toISOString(),
      });
    }
    return readEntitlement();
  }

  return {mode, getEntitlement, subscribe, restore: getEntitlement};
}
