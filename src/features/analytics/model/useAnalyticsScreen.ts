import dayjs from 'dayjs';
import {useMemo, useState} from 'react';

import {usePlan} from '@/entities/entitlement/model/usePlan';
import {useProGate} from '@/entities/entitlement/model/useProGate';
import {useTripHistory} from '@/entities/trip/model/useTripHistory';
import {useServices} from '@/shared/services/Services';

import {
  computeAnalytics,
  type Analytics,
  type Period,
} from './computeAnalytics';

interface AnalyticsScreenModel {
  hasTrips: boolean;
  hasDashboard: boolean;
  period: Period;
  analytics: Analytics;
  selectPeriod(period: Period): void;
  unlockDashboard(): void;
}

export function useAnalyticsScreen(): AnalyticsScreenModel {
  const {clock} = useServices();
  const runWithPro = useProGate();
  const trips = useTripHistory();
  const hasDashboard = usePlan().allowsFeature('analytics');
  const [selectedPeriod, selectPeriod] = useState<Period>('year');
  const period = hasDashboard ? selectedPeriod : 'thirtyDays';
  // The results depend on the date only, so they are reused for the whole day.
  const dayStartTime = dayjs(clock.now()).startOf('day').valueOf();
  const analytics = useMemo(
    () => computeAnalytics(trips, period, new Date(dayStartTime)),
    [trips, period, dayStartTime],
  );

  return {
    hasTrips: trips.length > 0,
    hasDashboard,
    period,
    analytics,
    selectPeriod,
    unlockDashboard: () => runWithPro('analytics'),
  };
}
