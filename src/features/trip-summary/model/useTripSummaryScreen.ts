import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {boolean, object, string, type InferType} from 'yup';

import {useEffectiveSettings} from '@/entities/entitlement/model/usePlan';
import {useListStoreApi} from '@/entities/list/model/listStore';
import type {Trip} from '@/entities/trip/model/Trip';
import {useTripStoreApi} from '@/entities/trip/model/tripStore';
import type {StackRoutes} from '@/shared/navigation/routes';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useServices} from '@/shared/services/Services';
import {useShowToast} from '@/shared/ui/Toast';

import {createTripFromList} from './createTripFromList';
import {finishTrip} from './finishTrip';
import {parseReceiptTotal} from './parseReceiptTotal';

const summaryFormSchema = object({
  receiptTotal: string()
    .trim()
    .defined()
    .test(
      'amount',
      'Enter an amount like 42.50, with at most two decimals',
      text => text === '' || parseReceiptTotal(text) !== undefined,
    ),
  shouldCarryOver: boolean().required(),
});

type SummaryFormValues = InferType<typeof summaryFormSchema>;

interface TripSummaryScreenModel {
  trip: Trip;
  control: Control<SummaryFormValues>;
  isSaving: boolean;
  hasSaveFailed: boolean;
  saveTrip(): void;
  keepShopping(): void;
  cancelTrip(): void;
}

export function useTripSummaryScreen({
  store,
}: StackRoutes['TripSummary']): TripSummaryScreenModel {
  const navigation = useStackNavigation();
  const {clock, haptics} = useServices();
  const showToast = useShowToast();
  const listStore = useListStoreApi();
  const tripStore = useTripStoreApi();
  const {autoStaples} = useEffectiveSettings();
  const [trip] = useState(() =>
    createTripFromList(listStore.getState(), store, clock.now()),
  );
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const {control, handleSubmit, formState} = useForm<SummaryFormValues>({
    resolver: yupResolver(summaryFormSchema),
    defaultValues: {receiptTotal: '', shouldCarryOver: true},
  });

  async function saveTrip({
    receiptTotal,
    shouldCarryOver,
  }: SummaryFormValues): Promise<void> {
    try {
      await finishTrip(
        {...trip, receiptTotal: parseReceiptTotal(receiptTotal)},
        {listStore, tripStore, shouldCarryOver, shouldAddStaples: autoStaples},
      );
    } catch {
      setHasSaveFailed(true);
      return;
    }
    haptics.playSuccess();
    showToast({message: 'Trip added to History'});
    navigation.popToTop();
  }

  return {
    trip,
    control,
    isSaving: formState.isSubmitting,
    hasSaveFailed,
    saveTrip: handleSubmit(saveTrip),
    keepShopping: navigation.goBack,
    cancelTrip() {
      listStore.getState().cancelTrip();
      navigation.popToTop();
    },
  };
}
