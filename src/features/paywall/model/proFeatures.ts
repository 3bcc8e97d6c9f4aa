import type {LucideIcon} from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import FileImage from 'lucide-react-native/icons/file-image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Store from 'lucide-react-native/icons/store';

import {FREE_PLAN} from '@/entities/entitlement/model/plans';
import {formatCount} from '@/shared/lib/text';
import type {ProFeature} from '@/shared/services/Billing';

export interface FeatureSummary {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** In display order. */
export const PRO_FEATURES: Record<ProFeature, FeatureSummary> = {
  routeStrategies: {
    icon: Route,
    title: 'Advanced routes',
    description: 'The shortest walk, or cold items last.',
  },
  customStores: {
    icon: Store,
    title: 'Unlimited custom stores',
    description: `Map every branch you use. Free has ${formatCount(FREE_PLAN.maxCustomStores, 'store')}.`,
  },
  quickMeals: {
    icon: ChefHat,
    title: 'Unlimited Quick Meals',
    description: `Save everything you cook. Free has ${formatCount(FREE_PLAN.maxQuickMeals, 'meal')}.`,
  },
  autoStaples: {
    icon: Repeat,
    title: 'Automatic staples',
    description: 'Each new list starts with your regulars.',
  },
  fullHistory: {
    icon: ReceiptText,
    title: 'Full history',
    description: `Look back at any trip. Free shows ${formatCount(FREE_PLAN.historyDays, 'day')}.`,
  },
  analytics: {
    icon: ChartColumn,
    title: 'Full analytics',
    description: 'Favourite stores, streaks and spending.',
  },
  export: {
    icon: FileImage,
    title: 'Map image and PDF export',
    description: 'Share or print your route at full size.',
  },
  accentColors: {
    icon: Palette,
    title: 'Premium accent colours',
    description: 'The whole palette, or mix your own.',
  },
  appIcons: {
    icon: LayoutGrid,
    title: 'Alternate app icons',
    description: 'Match Aisleway to your home screen.',
  },
};
