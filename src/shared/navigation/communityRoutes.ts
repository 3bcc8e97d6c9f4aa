export type CommunityRoutes = {
  CommunityPublish: {storeId: string};
  Account: undefined;
  Guidelines: undefined;
  Privacy: undefined;
};
