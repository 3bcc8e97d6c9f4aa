import dayjs from 'dayjs';
import {useMemo} from 'react';

import {getHistoryStartTime} from '@/entities/entitlement/model/plans';
import {usePlan} from '@/entities/entitlement/model/usePlan';
import {useProGate} from '@/entities/entitlement/model/useProGate';
import type {Trip} from '@/entities/trip/model/Trip';
import {useTripHistory} from '@/entities/trip/model/useTripHistory';
import {groupBy} from '@/shared/lib/groupBy';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useServices} from '@/shared/services/Services';

import {createGroupedRows, type GroupedRow} from './createGroupedRows';

interface HistoryScreenModel {
  hasTrips: boolean;
  rows: GroupedRow<Trip>[];
  /** The number of trips that are kept but older than the plan shows. */
  hiddenTripCount: number;
  openTrip(trip: Trip): void;
  unlockFullHistory(): void;
}

function formatLocalMonth(trip: Trip): string {
  return dayjs(trip.startedAt).format('MMMM YYYY');
}

export function useHistoryScreen(): HistoryScreenModel {
  const navigation = useStackNavigation();
  const {clock} = useServices();
  const runWithPro = useProGate();
  const trips = useTripHistory();
  const startTime = getHistoryStartTime(usePlan(), clock.now());
  const history = useMemo(() => {
    const visibleTrips = trips.filter(
      trip => Date.parse(trip.startedAt) >= startTime,
    );
    return {
      rows: createGroupedRows(groupBy(visibleTrips, formatLocalMonth)),
      hiddenTripCount: trips.length - visibleTrips.length,
    };
  }, [trips, startTime]);

  return {
    ...history,
    hasTrips: trips.length > 0,
    openTrip: trip => navigation.navigate('TripDetail', {tripId: trip.id}),
    unlockFullHistory: () => runWithPro('fullHistory'),
  };
}
