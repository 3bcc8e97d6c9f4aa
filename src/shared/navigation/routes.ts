import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {CommunityRoutes} from './communityRoutes';
import type {HistoryRoutes} from './historyRoutes';
import type {ImportRoutes} from './importRoutes';
import type {SettingsRoutes} from './settingsRoutes';
import type {ShareRoutes} from './shareRoutes';
import type {StoreRoutes} from './storeRoutes';

export type DrawerRoutes = {
  List: undefined;
  Meals: undefined;
  Stores: undefined;
  Community: undefined;
  History: undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<DrawerRoutes> | undefined;
  TripMap: undefined;
  TripSummary: {store: {id: string; name: string}};
} & CommunityRoutes &
  HistoryRoutes &
  ImportRoutes &
  SettingsRoutes &
  ShareRoutes &
  StoreRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
