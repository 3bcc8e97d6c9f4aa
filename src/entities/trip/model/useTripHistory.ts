import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import type {Trip} from './Trip';
import {useTripStore} from './tripStore';

/**
 * Returns the loaded trips, newest first. While the screen is unfocused the
 * result keeps its identity, so that nothing derived from it is computed again.
 */
export function useTripHistory(): Trip[] {
  const isFocused = useIsFocused();
  const trips = useTripStore(state => state.trips);
  const [lastFocusedTrips, setLastFocusedTrips] = useState(trips);
  if (isFocused && lastFocusedTrips !== trips) {
    setLastFocusedTrips(trips);
  }
  return isFocused ? trips : lastFocusedTrips;
}
