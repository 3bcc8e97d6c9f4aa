import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ScanText from 'lucide-react-native/icons/scan-text';
import type {ComponentProps, ReactElement} from 'react';

import type {StackScreenProps} from '@/shared/navigation/routes';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {
  usePhotoImportScreen,
  type PhotoImportStatus,
} from '../model/usePhotoImportScreen';

const INTRODUCTION = {
  icon: ScanText,
  title: 'Snap a list or a recipe',
  message:
    'Lay it flat in good light. The photo is read on your phone and never uploaded.',
};

const STATES: Record<PhotoImportStatus, ComponentProps<typeof EmptyState>> = {
  idle: INTRODUCTION,
  cancelled: INTRODUCTION,
  denied: {
    icon: CameraOff,
    tone: 'danger',
    title: 'Aisleway needs access',
    message:
      "Allow the camera or photos in your phone's settings, then try again.",
  },
  failed: {
    icon: ImageOff,
    tone: 'danger',
    title: "Couldn't read that photo",
    message: 'Try another photo, or type the items instead.',
  },
  empty: {
    icon: ScanSearch,
    title: 'No items found',
    message:
      'Move closer so the writing fills the photo, or type the items instead.',
  },
};

export function PhotoImportScreen({
  route,
}: StackScreenProps<'PhotoImport'>): ReactElement {
  const model = usePhotoImportScreen(route.params);
  const {status, isReading} = model;

  const sourceButtons = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Images}
        label="Library"
        onPress={() => model.importPhoto('library')}
      />
      <Button
        icon={Camera}
        label="Take photo"
        onPress={() => model.importPhoto('camera')}
      />
    </ButtonRow>
  );

  return (
    <Screen title="Import a photo" footer={!isReading && sourceButtons}>
      {isReading ? (
        <LoadingState message="Reading your photo…" />
      ) : (
        <ScreenScrollView>
          {status === 'cancelled' && (
            <Banner tone="info" message="No photo chosen. Nothing was added." />
          )}
          <EmptyState {...STATES[status]}>
            {status === 'denied' && (
              <Button
                variant="secondary"
                label="Open settings"
                onPress={model.openSystemSettings}
              />
            )}
            {(status === 'failed' || status === 'empty') && (
              <Button
                variant="secondary"
                label="Type the items"
                onPress={model.openTextImport}
              />
            )}
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
