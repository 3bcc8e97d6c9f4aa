import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {StorefrontPhoto} from '@/entities/community-layout/ui/StorefrontPhoto';
import type {PhotoRequest, PhotoResult} from '@/shared/services/PhotoPicker';
import {useServices} from '@/shared/services/Services';
import {spacing} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {FieldError} from '@/shared/ui/FieldError';
import {IconButton} from '@/shared/ui/IconButton';
import {Section} from '@/shared/ui/Section';

import type {PublishFormValues} from '../model/publishFormSchema';

/** The size at which the server stores photos, well within its upload limits. */
const MAX_PHOTO_DIMENSION = 960;

export function PhotoField({
  control,
}: {
  control: Control<PublishFormValues>;
}): ReactElement {
  const {photoPicker, links} = useServices();
  const {value: photo, onChange} = useController({
    control,
    name: 'photo',
  }).field;
  const [pickStatus, setPickStatus] = useState<PhotoResult['status']>();

  async function pickPhoto(source: PhotoRequest['source']): Promise<void> {
    const result = await photoPicker.pickPhoto({
      source,
      maxDimension: MAX_PHOTO_DIMENSION,
    });
    setPickStatus(result.status);
    if (result.status === 'picked') {
      onChange({kind: 'picked', ...result.photo});
    }
  }

  return (
    <Section title="Storefront photo" caption="Optional">
      {photo.kind === 'none' ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Camera}
            label="Camera"
            onPress={() => pickPhoto('camera')}
          />
          <Button
            variant="secondary"
            icon={ImageIcon}
            label="Photos"
            onPress={() => pickPhoto('library')}
          />
        </ButtonRow>
      ) : (
        <View>
          <StorefrontPhoto uri={photo.uri} />
          <View style={styles.removeButton}>
            <IconButton
              variant="floating"
              icon={Trash}
              label="Remove photo"
              onPress={() => onChange({kind: 'none'})}
            />
          </View>
        </View>
      )}
      {pickStatus === 'denied' && (
        <Banner
          tone="warning"
          message="Aisleway needs camera or photo access to add a photo."
          action={{label: 'Settings', onPress: links.openSystemSettings}}
        />
      )}
      {pickStatus === 'failed' && (
        <FieldError message="Couldn't get that photo. Try another one." />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
