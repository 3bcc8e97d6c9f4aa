import {createDrawerNavigator} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {AnalyticsScreen} from '@/features/analytics/ui/AnalyticsScreen';
import {CommunityMapScreen} from '@/features/community-map/ui/CommunityMapScreen';
import {HistoryScreen} from '@/features/history/ui/HistoryScreen';
import {ListScreen} from '@/features/list/ui/ListScreen';
import {MealsScreen} from '@/features/meals/ui/MealsScreen';
import {SettingsScreen} from '@/features/settings/ui/SettingsScreen';
import {StoresScreen} from '@/features/stores/ui/StoresScreen';
import type {DrawerRoutes} from '@/shared/navigation/routes';

import {DrawerMenu} from './DrawerMenu';

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function HomeDrawer(): ReactElement {
  const {width} = useWindowDimensions();

  return (
    <Drawer.Navigator
      drawerContent={props => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {width: Math.min(340, width * 0.86), overflow: 'hidden'},
        overlayAccessibilityLabel: 'Close menu',
      }}>
      <Drawer.Screen name="List" component={ListScreen} />
      <Drawer.Screen name="Meals" component={MealsScreen} />
      <Drawer.Screen name="Stores" component={StoresScreen} />
      <Drawer.Screen
        name="Community"
        component={CommunityMapScreen}
        options={{swipeEnabled: false}}
      />
      <Drawer.Screen name="History" component={HistoryScreen} />
      <Drawer.Screen name="Analytics" component={AnalyticsScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
