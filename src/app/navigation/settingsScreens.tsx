import {PaywallScreen} from '@/features/paywall/ui/PaywallScreen';

import {Stack} from './Stack';

export const settingsScreens = (
  <>
    <Stack.Screen name="Paywall" component={PaywallScreen} initialParams={{}} />
  </>
);
