import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {CommunityLayout} from '@/shared/api/types';
import type {ProFeature} from '@/shared/services/Billing';

export interface ImportOptions {
  /** Opens the review with "Save as a Quick Meal" switched on. */
  shouldSaveMeal?: boolean;
}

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
  Add: undefined;
  CategoryBrowse: {categoryId: string};
  TextImport: ImportOptions | undefined;
  PhotoImport: ImportOptions | undefined;
  RecipeLink: ImportOptions | undefined;
  ImportReview: ImportOptions & {
    text: string;
    source: 'text' | 'photo' | 'recipe';
    /** `id` is the URL of a linked recipe, or the title of a search result. */
    recipe?: {id: string; title: string};
  };
  Recipes: undefined;
  MealEditor: {mealId: string} | undefined;
  StorePreview: {storeId: string};
  /** Without `storeId`, the editor starts a new store. */
  StoreEditor: {storeId?: string};
  CommunityLayout: {recordId: string};
  CommunityReport: {recordId: string; storeName: string};
  CommunityPublish: {storeId: string};
  CommunityUpdate: {layout: CommunityLayout};
  SignIn: undefined;
  Account: undefined;
  Guidelines: undefined;
  Privacy: undefined;
  TripDetail: {tripId: string};
  Backup: undefined;
  Share: undefined;
  Paywall: {feature?: ProFeature};
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
