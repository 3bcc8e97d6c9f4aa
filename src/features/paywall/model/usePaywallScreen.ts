import {useIsMutating, useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useEntitlementStore} from '@/entities/entitlement/model/entitlementStore';
import {usePlan} from '@/entities/entitlement/model/usePlan';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {BillingError, type ProFeature} from '@/shared/services/Billing';
import {useServices} from '@/shared/services/Services';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {useShowToast} from '@/shared/ui/Toast';

import {
  PAYWALL_NOTICES,
  type PaywallNotice,
  type PaywallStatus,
} from './paywallNotices';

const SLOW_THRESHOLD_MS = 8000;
const BILLING_MUTATION_KEY = ['billing'];

type BillingAction = 'subscribe' | 'restore';

interface PaywallScreenModel {
  notice?: PaywallNotice;
  /** The request that this screen is waiting for. */
  pendingAction?: BillingAction;
  /** Also true for a request that an earlier visit to the screen started. */
  isBusy: boolean;
  runAction(action: BillingAction): void;
}

/** With `feature`, gaining Pro returns to the screen that asked for it. */
export function usePaywallScreen(feature?: ProFeature): PaywallScreenModel {
  const {billing, haptics} = useServices();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const {isPro} = usePlan();
  const setEntitlement = useEntitlementStore(state => state.setEntitlement);
  const canPurchase = useEntitlementStore(state => state.canPurchase);
  const [isSlow, setIsSlow] = useState(false);
  const isBusy = useIsMutating({mutationKey: BILLING_MUTATION_KEY}) > 0;
  const mutation = useMutation({
    mutationKey: BILLING_MUTATION_KEY,
    mutationFn: requestEntitlement,
  });

  async function requestEntitlement(
    action: BillingAction,
  ): Promise<PaywallStatus> {
    if (isPro && action === 'subscribe') {
      return 'subscribed';
    }
    if (!isOnline) {
      return 'offline';
    }
    const slowTimer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    try {
      const entitlement = await billing[action]();
      setEntitlement(entitlement);
      if (entitlement.pro) {
        return 'subscribed';
      }
      return action === 'subscribe' ? 'awaitingApproval' : 'nothingToRestore';
    } catch (error) {
      return error instanceof BillingError ? error.kind : 'failed';
    } finally {
      clearTimeout(slowTimer);
      setIsSlow(false);
    }
  }

  function handleResult(status: PaywallStatus): void {
    if (status !== 'subscribed') {
      return;
    }
    haptics.playSuccess();
    if (feature && navigation.isFocused()) {
      showToast({message: PAYWALL_NOTICES.subscribed.message});
      navigation.goBack();
    }
  }

  function getStatus(): PaywallStatus | undefined {
    if (isBusy) {
      return isSlow ? 'slow' : 'pending';
    }
    if (isPro && mutation.data === 'awaitingApproval') {
      return 'subscribed';
    }
    if (mutation.data || isPro) {
      return mutation.data;
    }
    if (!canPurchase) {
      return 'unavailable';
    }
    return isOnline ? undefined : 'offline';
  }

  const status = getStatus();

  return {
    notice: status && PAYWALL_NOTICES[status],
    pendingAction: mutation.isPending ? mutation.variables : undefined,
    isBusy,
    runAction: action => mutation.mutate(action, {onSuccess: handleResult}),
  };
}
