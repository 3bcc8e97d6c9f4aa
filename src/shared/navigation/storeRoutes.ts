export type StoreRoutes = {
  StorePreview: {storeId: string};
  /** Without `storeId`, the editor starts a new store. */
  StoreEditor: {storeId?: string};
};
