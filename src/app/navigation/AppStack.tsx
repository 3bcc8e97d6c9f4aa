import type {ReactElement} from 'react';

import {TripMapScreen} from '@/features/trip-map/ui/TripMapScreen';
import {TripSummaryScreen} from '@/features/trip-summary/ui/TripSummaryScreen';

import {communityScreens} from './communityScreens';
import {historyScreens} from './historyScreens';
import {HomeDrawer} from './HomeDrawer';
import {importScreens} from './importScreens';
import {settingsScreens} from './settingsScreens';
import {shareScreens} from './shareScreens';
import {Stack} from './Stack';
import {storeScreens} from './storeScreens';

export function AppStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, statusBarStyle: 'light'}}>
      <Stack.Screen name="Home" component={HomeDrawer} />
      <Stack.Screen
        name="TripMap"
        component={TripMapScreen}
        options={{gestureEnabled: false}}
      />
      <Stack.Screen name="TripSummary" component={TripSummaryScreen} />
      {importScreens}
      {storeScreens}
      {communityScreens}
      {historyScreens}
      {shareScreens}
      {settingsScreens}
    </Stack.Navigator>
  );
}
