import dayjs from 'dayjs';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ItemRow} from '@/entities/item/ui/ItemRow';
import {StoreThumbnail} from '@/entities/store/ui/StoreThumbnail';
import type {Trip} from '@/entities/trip/model/Trip';
import {useTripHistory} from '@/entities/trip/model/useTripHistory';
import {NoTripsState} from '@/entities/trip/ui/NoTripsState';
import {TripStats} from '@/entities/trip/ui/TripStats';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';

import {useTripDetailScreen} from '../model/useTripDetailScreen';
import {GroupedList} from './GroupedList';

export function TripDetailScreen({
  route,
}: StackScreenProps<'TripDetail'>): ReactElement {
  const trip = useTripHistory().find(({id}) => id === route.params.tripId);

  return trip ? (
    <TripDetail trip={trip} />
  ) : (
    <Screen title="Trip">
      <NoTripsState
        icon={CalendarX}
        title="Trip not found"
        message="This trip is no longer in your history."
      />
    </Screen>
  );
}

function TripDetail({trip}: {trip: Trip}): ReactElement {
  const {store, rows, shopAgain, deleteTrip} = useTripDetailScreen(trip);

  const header = (
    <View style={styles.header}>
      <Card style={styles.storeCard}>
        {store && <StoreThumbnail store={store} size={64} />}
        <View style={styles.storeText}>
          <AppText variant="heading">{trip.storeName}</AppText>
          <AppText variant="caption" color="secondaryText">
            {dayjs(trip.startedAt).format('ddd D MMM YYYY · h:mm a')}
          </AppText>
        </View>
      </Card>
      <TripStats trip={trip} />
    </View>
  );

  return (
    <Screen
      title="Trip"
      actions={
        <IconButton
          variant="header"
          icon={Trash}
          label="Delete trip"
          onPress={deleteTrip}
        />
      }
      footer={
        rows.length > 0 && (
          <Button icon={ListPlus} label="Shop this again" onPress={shopAgain} />
        )
      }>
      <GroupedList
        rows={rows}
        elementName="item"
        renderElement={item => <ItemRow item={item} />}
        header={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  storeCard: {flexDirection: 'row', alignItems: 'center'},
  storeText: {flex: 1},
});
