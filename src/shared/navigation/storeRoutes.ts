export type StoreRoutes = {
  StorePreview: {storeId: string};
};
