import type {BillingErrorKind} from '@/shared/services/Billing';

export type PaywallStatus =
  | BillingErrorKind
  | 'pending'
  | 'slow'
  | 'subscribed'
  | 'awaitingApproval'
  | 'nothingToRestore'
  | 'failed';

export interface PaywallNotice {
  tone: 'info' | 'success' | 'warning' | 'danger';
  message: string;
}

export const PAYWALL_NOTICES: Record<PaywallStatus, PaywallNotice> = {
  pending: {tone: 'info', message: 'Waiting for the app store…'},
  slow: {
    tone: 'warning',
    message: 'This is taking longer than usual. You can keep using the app.',
  },
  subscribed: {tone: 'success', message: "You're subscribed"},
  awaitingApproval: {
    tone: 'info',
    message: "Your purchase is pending. Pro unlocks once it's approved.",
  },
  nothingToRestore: {
    tone: 'info',
    message: 'No subscription was found for this app store account.',
  },
  cancelled: {
    tone: 'info',
    message: "Purchase cancelled. You weren't charged.",
  },
  refused: {
    tone: 'danger',
    message:
      'The payment was declined. Check your payment method and try again.',
  },
  offline: {
    tone: 'warning',
    message: "You're offline — try again when connected",
  },
  unavailable: {
    tone: 'info',
    message: "Purchases aren't available in this version of Aisleway.",
  },
  failed: {
    tone: 'danger',
    message: "Couldn't reach the app store. Please try again.",
  },
};
