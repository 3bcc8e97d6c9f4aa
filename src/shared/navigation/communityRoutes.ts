import type {CommunityLayout} from '@/shared/api/types';

export type CommunityRoutes = {
  CommunityLayout: {recordId: string};
  CommunityReport: {recordId: string; storeName: string};
  CommunityPublish: {storeId: string};
  CommunityUpdate: {layout: CommunityLayout};
  SignIn: undefined;
  Account: undefined;
  Guidelines: undefined;
  Privacy: undefined;
};
