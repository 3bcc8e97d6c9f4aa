export type ImportRoutes = {
  Add: undefined;
};
