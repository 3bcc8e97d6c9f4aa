import {ShareScreen} from '@/features/share/ui/ShareScreen';

import {Stack} from './Stack';

export const shareScreens = (
  <>
    <Stack.Screen name="Share" component={ShareScreen} />
  </>
);
