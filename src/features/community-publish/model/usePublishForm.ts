import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type DefaultValues, type UseFormReturn} from 'react-hook-form';

import {useAccountGate} from '@/entities/account/model/useAccountGate';
import {findNearestTown} from '@/entities/world-map/model/towns';
import {useTileset} from '@/entities/world-map/model/useTileset';
import type {GeoPoint} from '@/shared/lib/geography';
import {
  useDiscardGuard,
  type DiscardGuard,
} from '@/shared/navigation/useDiscardGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {useShowToast} from '@/shared/ui/Toast';

import {publishFormSchema, type PublishFormValues} from './publishFormSchema';
import {usePublishRequest, type PublishSource} from './usePublishRequest';

function getInitialValues({
  store,
  published,
}: PublishSource): DefaultValues<PublishFormValues> {
  if (!published) {
    return {
      storeName: store?.name,
      areaName: '',
      position: undefined,
      photo: {kind: 'none'},
      acceptsGuidelines: false,
    };
  }
  const {storeName, areaName, lat, lon, photoUrl} = published;
  return {
    storeName,
    areaName,
    position: {lat, lon},
    photo: photoUrl ? {kind: 'published', uri: photoUrl} : {kind: 'none'},
    acceptsGuidelines: true,
  };
}

export interface PublishFormModel {
  form: UseFormReturn<PublishFormValues>;
  guard: DiscardGuard;
  isUpdate: boolean;
  isSending: boolean;
  /** True while a submission is blocked by errors in the form. */
  isIncomplete: boolean;
  error: Error | null;
  hasPhotoFailure: boolean;
  setPosition(position: GeoPoint): void;
  submitForm(): void;
}

export function usePublishForm(source: PublishSource): PublishFormModel {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const requireAccount = useAccountGate();
  const isOnline = useIsOnline();
  const tileset = useTileset();
  const isUpdate = source.published !== undefined;
  const form = useForm<PublishFormValues>({
    mode: 'onChange',
    resolver: yupResolver(publishFormSchema),
    defaultValues: getInitialValues(source),
  });
  const {isDirty, isSubmitted, errors} = form.formState;
  const guard = useDiscardGuard(isDirty);
  const request = usePublishRequest(source);

  function closeForm(_result: void, {storeName}: PublishFormValues): void {
    showToast({
      message: isUpdate
        ? `${storeName} is updated`
        : `${storeName} is on the community map`,
    });
    guard.allowRemoval();
    navigation.goBack();
  }

  return {
    form,
    guard,
    isUpdate,
    isSending: request.isPending,
    isIncomplete: isOnline && isSubmitted && Object.keys(errors).length > 0,
    error: request.error,
    hasPhotoFailure: request.hasPhotoFailure,
    setPosition(position) {
      const options = {shouldDirty: true, shouldValidate: true};
      const town = tileset && findNearestTown(tileset, position);
      form.setValue('position', position, options);
      if (town && form.getValues('areaName') === '') {
        form.setValue('areaName', town.name, options);
      }
    },
    submitForm: form.handleSubmit(values =>
      requireAccount(() => request.mutate(values, {onSuccess: closeForm})),
    ),
  };
}
