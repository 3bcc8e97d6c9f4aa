import {BackupScreen} from '@/features/backup/ui/BackupScreen';
import {TripDetailScreen} from '@/features/history/ui/TripDetailScreen';

import {Stack} from './Stack';

export const historyScreens = (
  <>
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
  </>
);
