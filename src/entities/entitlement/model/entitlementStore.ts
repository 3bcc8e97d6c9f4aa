import dayjs from 'dayjs';
import {boolean, object} from 'yup';
import {createStore, type StoreApi} from 'zustand';

import {createStoreContext} from '@/shared/lib/createStoreContext';
import {timestampSchema} from '@/shared/lib/dates';
import {BillingError, type Entitlement} from '@/shared/services/Billing';
import type {Services} from '@/shared/services/Services';
import type {Persistence} from '@/shared/storage/Persistence';
import type {StoredFormat} from '@/shared/storage/StoredFormat';

import {FREE_PLAN, PRO_PLAN, type Plan} from './plans';

const CACHE_LIFETIME_HOURS = 7 * 24;

export const ENTITLEMENT_FORMAT: StoredFormat<Entitlement> = {
  key: 'entitlement',
  schema: object({
    pro: boolean().required(),
    trialEndsAt: timestampSchema,
    renewsAt: timestampSchema,
    checkedAt: timestampSchema.required(),
  }),
};

export interface EntitlementState {
  entitlement?: Entitlement;
  plan: Plan;
  /** False while billing reports that purchases are unavailable. */
  canPurchase: boolean;
  setEntitlement(entitlement: Entitlement): void;
  /** Asks billing. On failure the cached entitlement stands until it expires. */
  refreshEntitlement(): Promise<void>;
}

function getPlan(entitlement: Entitlement | undefined, now: Date): Plan {
  if (!entitlement?.pro) {
    return FREE_PLAN;
  }
  const ageHours = dayjs(now).diff(entitlement.checkedAt, 'hour', true);
  return ageHours >= 0 && ageHours <= CACHE_LIFETIME_HOURS
    ? PRO_PLAN
    : FREE_PLAN;
}

export async function createEntitlementStore(
  persistence: Persistence,
  {billing, clock}: Pick<Services, 'billing' | 'clock'>,
): Promise<StoreApi<EntitlementState>> {
  const cachedEntitlement = await persistence.read(ENTITLEMENT_FORMAT);

  return createStore<EntitlementState>((set, get) => ({
    entitlement: cachedEntitlement,
    plan: getPlan(cachedEntitlement, clock.now()),
    canPurchase: true,
    setEntitlement(response) {
      // The cache ages by the phone's clock, which may differ from billing's.
      const now = clock.now();
      const entitlement = {...response, checkedAt: now.toISOString()};
      set({entitlement, plan: getPlan(entitlement, now), canPurchase: true});
      persistence.write(ENTITLEMENT_FORMAT, entitlement);
    },
    async refreshEntitlement() {
      const {entitlement} = get();
      set({plan: getPlan(entitlement, clock.now())});
      try {
        const response = await billing.getEntitlement();
        // A purchase that completed during the request is newer than `response`.
        if (get().entitlement === entitlement) {
          get().setEntitlement(response);
        }
      } catch (error) {
        if (error instanceof BillingError && error.kind === 'unavailable') {
          set({canPurchase: false});
        }
      }
    },
  }));
}

export const [EntitlementStoreProvider, useEntitlementStore] =
  createStoreContext<EntitlementState>('EntitlementStore');
