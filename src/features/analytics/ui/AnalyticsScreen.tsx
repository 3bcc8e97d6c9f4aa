import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ReactElement} from 'react';

import {NoTripsState} from '@/entities/trip/ui/NoTripsState';
import {TripLoadFailureBanner} from '@/entities/trip/ui/TripLoadFailureBanner';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {useAnalyticsScreen} from '../model/useAnalyticsScreen';
import {Dashboard} from './Dashboard';
import {LockedDashboardCard} from './LockedDashboardCard';
import {TopItemsCard} from './TopItemsCard';

const FREE_TOP_ITEM_COUNT = 5;

export function AnalyticsScreen(): ReactElement {
  const model = useAnalyticsScreen();

  return (
    <Screen title="Analytics" leading="menu">
      {model.hasTrips ? (
        <ScreenScrollView>
          <TripLoadFailureBanner />
          {model.hasDashboard ? (
            <Dashboard
              analytics={model.analytics}
              period={model.period}
              onSelectPeriod={model.selectPeriod}
            />
          ) : (
            <>
              <TopItemsCard
                items={model.analytics.items.slice(0, FREE_TOP_ITEM_COUNT)}
                caption="Times bought in the last 30 days"
              />
              <LockedDashboardCard onUnlock={model.unlockDashboard} />
            </>
          )}
        </ScreenScrollView>
      ) : (
        <NoTripsState
          icon={ChartColumn}
          title="Nothing to chart yet"
          message="Finish your first trip to see what you buy most."
        />
      )}
    </Screen>
  );
}
