import dayjs, {type ConfigType} from 'dayjs';

import type {Entitlement} from '@/shared/services/Billing';

import type {EntitlementState} from './entitlementStore';
import {TRIAL_DAYS} from './plans';

export interface PlanSummary {
  title: string;
  subtitle: string;
  /** The state of the trial or subscription, shown beside Subscribe. */
  terms: string;
}

type PlanDetails = Omit<PlanSummary, 'title'>;

function formatDate(date: ConfigType): string {
  return dayjs(date).format('D MMM YYYY');
}

function describeProPlan(
  {trialEndsAt, renewsAt}: Entitlement,
  now: Date,
): PlanDetails {
  if (trialEndsAt && dayjs(now).isBefore(trialEndsAt)) {
    return {
      subtitle: `Free trial until ${formatDate(trialEndsAt)}`,
      terms: `Your free trial ends on ${formatDate(trialEndsAt)}.`,
    };
  }
  if (renewsAt && dayjs(now).isBefore(renewsAt)) {
    return {
      subtitle: `Renews on ${formatDate(renewsAt)}`,
      terms: `Your subscription renews on ${formatDate(renewsAt)}.`,
    };
  }
  return {
    subtitle: 'Everything is unlocked',
    terms: 'Your subscription is active.',
  };
}

function describeFreePlan(
  {entitlement, canPurchase}: EntitlementState,
  now: Date,
): PlanDetails {
  if (entitlement?.pro) {
    return {
      subtitle: 'Connect to confirm your subscription',
      terms: 'Pro is paused until you reconnect.',
    };
  }
  if (entitlement?.trialEndsAt) {
    return {
      subtitle: 'Pro has ended. Nothing was deleted.',
      terms: `Your free trial ended on ${formatDate(entitlement.trialEndsAt)}.`,
    };
  }
  const trialEndDate = formatDate(dayjs(now).add(TRIAL_DAYS, 'day'));
  return {
    subtitle: 'See what Pro adds',
    terms: canPurchase
      ? `Free for ${TRIAL_DAYS} days, until ${trialEndDate}.`
      : "You're on the free plan.",
  };
}

export function describePlan(state: EntitlementState, now: Date): PlanSummary {
  return state.entitlement && state.plan.isPro
    ? {title: 'Aisleway Pro', ...describeProPlan(state.entitlement, now)}
    : {title: 'Free plan', ...describeFreePlan(state, now)};
}
