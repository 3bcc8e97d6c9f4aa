export interface Entitlement {
  pro: boolean;
  trialEndsAt?: string;
  renewsAt?: string;
  checkedAt: string;
}

export type BillingErrorKind =
  'cancelled' | 'refused' | 'offline' | 'unavailable';

export class BillingError extends Error {
  readonly kind: BillingErrorKind;

  constructor(kind: BillingErrorKind) {
    super(`Billing request failed with kind "${kind}".`);
    this.kind = kind;
  }
}

/** Every method rejects with a `BillingError`. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  /** Resolves with the current entitlement when the user is already Pro. */
  subscribe(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

export type ProFeature =
  | 'customStores'
  | 'quickMeals'
  | 'fullHistory'
  | 'accentColors'
  | 'appIcons'
  | 'analytics'
  | 'routeStrategies'
  | 'export'
  | 'autoStaples';
