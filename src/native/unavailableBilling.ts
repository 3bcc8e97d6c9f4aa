import {BillingError, type Billing} from '@/shared/services/Billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The release has no billing vendor, so it never grants Pro. */
export const unavailableBilling: Billing = {
  getEntitlement: rejectAsUnavailable,
  subscribe: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
