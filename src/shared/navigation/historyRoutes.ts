export type HistoryRoutes = {
  TripDetail: {tripId: string};
  Backup: undefined;
};
