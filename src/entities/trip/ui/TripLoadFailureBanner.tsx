import type {ReactElement} from 'react';

import {Banner} from '@/shared/ui/Banner';

import {useTripStore} from '../model/tripStore';

/** Renders only while a month of trips has failed to load. */
export function TripLoadFailureBanner(): ReactElement | null {
  const hasFailed = useTripStore(state => state.loadStatus === 'failed');
  const loadAllTrips = useTripStore(state => state.loadAllTrips);

  return hasFailed ? (
    <Banner
      tone="warning"
      message="Some trips couldn't be loaded. Nothing was deleted."
      action={{label: 'Retry', onPress: loadAllTrips}}
    />
  ) : null;
}
