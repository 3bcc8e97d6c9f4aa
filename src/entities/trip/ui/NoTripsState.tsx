import type {LucideIcon} from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {useTripStore} from '../model/tripStore';

interface NoTripsStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The body of a screen with no trip to show: loading, failed or empty. */
export function NoTripsState(emptyStateProps: NoTripsStateProps): ReactElement {
  const navigation = useStackNavigation();
  const loadStatus = useTripStore(state => state.loadStatus);
  const loadAllTrips = useTripStore(state => state.loadAllTrips);

  return (
    <ScreenScrollView>
      {loadStatus === 'loading' && (
        <LoadingState message="Loading your trips…" />
      )}
      {loadStatus === 'failed' && (
        <EmptyState
          tone="danger"
          icon={TriangleAlert}
          title="Couldn't load your trips"
          message="Your phone's storage didn't respond. Nothing was deleted.">
          <Button label="Try again" onPress={loadAllTrips} />
        </EmptyState>
      )}
      {loadStatus === 'loaded' && (
        <EmptyState {...emptyStateProps}>
          <Button
            label="Go to my list"
            onPress={() => navigation.popTo('Home', {screen: 'List'})}
          />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
