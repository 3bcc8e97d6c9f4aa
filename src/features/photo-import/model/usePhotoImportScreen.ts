import {useMutation} from '@tanstack/react-query';

import {normalizeText} from '@/shared/lib/text';
import type {ImportOptions} from '@/shared/navigation/routes';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import type {ImportServices} from '@/shared/services/ImportServices';
import type {PhotoRequest} from '@/shared/services/PhotoPicker';
import {useServices} from '@/shared/services/Services';

import {getTextInReadingOrder} from './getTextInReadingOrder';

// In pixels. Leaves the characters of a full page large enough to recognize.
const MAX_PHOTO_DIMENSION = 2400;

type PhotoSource = PhotoRequest['source'];

type PhotoTextResult =
  | {status: 'recognized'; text: string}
  | {status: 'cancelled' | 'denied' | 'failed' | 'empty'};

export type PhotoImportStatus =
  'idle' | 'cancelled' | 'denied' | 'failed' | 'empty';

interface PhotoImportScreenModel {
  status: PhotoImportStatus;
  isReading: boolean;
  importPhoto(source: PhotoSource): void;
  openTextImport(): void;
  openSystemSettings(): void;
}

async function readPhotoText(
  {photoPicker, textRecognizer}: ImportServices,
  source: PhotoSource,
): Promise<PhotoTextResult> {
  try {
    const result = await photoPicker.pickPhoto({
      source,
      maxDimension: MAX_PHOTO_DIMENSION,
    });
    if (result.status !== 'picked') {
      return result;
    }
    const lines = await textRecognizer.recognizeLines(result.photo.uri);
    const text = getTextInReadingOrder(lines);
    return normalizeText(text)
      ? {status: 'recognized', text}
      : {status: 'empty'};
  } catch {
    return {status: 'failed'};
  }
}

export function usePhotoImportScreen(
  options?: ImportOptions,
): PhotoImportScreenModel {
  const navigation = useStackNavigation();
  const services = useServices();
  const {data, isPending, mutate} = useMutation({
    mutationFn: (source: PhotoSource) => readPhotoText(services, source),
  });

  function openReview(result: PhotoTextResult): void {
    if (result.status === 'recognized') {
      const {text} = result;
      navigation.navigate('ImportReview', {...options, text, source: 'photo'});
    }
  }

  return {
    status: !data || data.status === 'recognized' ? 'idle' : data.status,
    isReading: isPending,
    // A callback given to `mutate` is skipped once the screen has closed.
    importPhoto: source => mutate(source, {onSuccess: openReview}),
    openTextImport: () => navigation.replace('TextImport', options),
    openSystemSettings: () => services.links.openSystemSettings(),
  };
}
