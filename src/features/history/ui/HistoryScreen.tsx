import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {ReactElement} from 'react';

import {NoTripsState} from '@/entities/trip/ui/NoTripsState';
import {TripLoadFailureBanner} from '@/entities/trip/ui/TripLoadFailureBanner';
import {Screen} from '@/shared/ui/Screen';

import {useHistoryScreen} from '../model/useHistoryScreen';
import {GroupedList} from './GroupedList';
import {OlderTripsCard} from './OlderTripsCard';
import {TripRow} from './TripRow';

export function HistoryScreen(): ReactElement {
  const {hasTrips, rows, hiddenTripCount, openTrip, unlockFullHistory} =
    useHistoryScreen();

  return (
    <Screen title="History" leading="menu">
      {hasTrips ? (
        <GroupedList
          rows={rows}
          elementName="trip"
          renderElement={trip => <TripRow trip={trip} onPress={openTrip} />}
          header={<TripLoadFailureBanner />}
          footer={
            hiddenTripCount > 0 ? (
              <OlderTripsCard
                tripCount={hiddenTripCount}
                onUnlock={unlockFullHistory}
              />
            ) : undefined
          }
        />
      ) : (
        <NoTripsState
          icon={CalendarCheck}
          title="No trips yet"
          message="Finish a trip and it is kept here, ready to shop again."
        />
      )}
    </Screen>
  );
}
