import type {ProFeature} from '@/shared/services/Billing';

export type SettingsRoutes = {
  Paywall: {feature?: ProFeature};
};
