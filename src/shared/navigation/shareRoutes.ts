export type ShareRoutes = {
  Share: undefined;
};
