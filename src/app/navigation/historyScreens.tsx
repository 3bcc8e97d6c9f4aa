import {TripDetailScreen} from '@/features/history/ui/TripDetailScreen';

import {Stack} from './Stack';

export const historyScreens = (
  <>
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </>
);
