import PartyPopper from 'lucide-react-native/icons/party-popper';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import {useState, type ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {CancelTripSheet} from '@/entities/list/ui/CancelTripSheet';
import type {TripItem} from '@/entities/trip/model/Trip';
import {TripStats} from '@/entities/trip/ui/TripStats';
import {formatCount} from '@/shared/lib/text';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Illustration} from '@/shared/ui/Illustration';
import {ListCard} from '@/shared/ui/ListCard';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {SwitchRow} from '@/shared/ui/SwitchRow';

import {useTripSummaryScreen} from '../model/useTripSummaryScreen';

const MAX_NAMED_ITEM_COUNT = 8;

function formatItemNames(items: TripItem[]): string {
  const names = items
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map(item => item.name)
    .join(', ');
  const unnamedCount = items.length - MAX_NAMED_ITEM_COUNT;
  return unnamedCount > 0 ? `${names} and ${unnamedCount} more` : names;
}

export function TripSummaryScreen({
  route,
}: StackScreenProps<'TripSummary'>): ReactElement {
  const {
    trip,
    control,
    isSaving,
    hasSaveFailed,
    saveTrip,
    keepShopping,
    cancelTrip,
  } = useTripSummaryScreen(route.params);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const uncheckedItems = trip.items.filter(item => !item.checked);
  const isComplete = uncheckedItems.length === 0;

  return (
    <>
      <Screen
        title="Trip summary"
        footer={
          <>
            {hasSaveFailed && (
              <Banner
                tone="danger"
                message="Couldn't save this trip. Your list is unchanged. Try again."
              />
            )}
            <ButtonRow>
              <Button
                variant="secondary"
                label="Keep shopping"
                onPress={keepShopping}
              />
              <Button
                label="Save trip"
                isLoading={isSaving}
                onPress={saveTrip}
              />
            </ButtonRow>
          </>
        }>
        <ScreenScrollView>
          <View style={styles.hero}>
            <Illustration
              icon={isComplete ? PartyPopper : ShoppingCart}
              tone="accent"
            />
            <AppText variant="title" align="center">
              {isComplete ? 'You got everything' : 'Ready for the checkout?'}
            </AppText>
            <AppText color="secondaryText" align="center">
              {trip.storeName}
            </AppText>
          </View>
          <TripStats trip={trip} />
          <FormTextField
            control={control}
            name="receiptTotal"
            label="Receipt total (optional)"
            placeholder="0.00"
            icon={ReceiptText}
            inputMode="decimal"
          />
          {!isComplete && (
            <ListCard>
              <Controller
                control={control}
                name="shouldCarryOver"
                render={({field}) => (
                  <SwitchRow
                    title={`Carry over ${formatCount(uncheckedItems.length, 'item')}`}
                    subtitle={formatItemNames(uncheckedItems)}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </ListCard>
          )}
          <Button
            variant="text"
            label="Cancel trip"
            onPress={() => setIsConfirmingCancel(true)}
          />
        </ScreenScrollView>
      </Screen>
      {isConfirmingCancel && (
        <CancelTripSheet
          onConfirm={cancelTrip}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({hero: {alignItems: 'center'}});
