import Globe from 'lucide-react-native/icons/globe';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RequestBanner} from '@/entities/account/ui/RequestBanner';
import type {Store} from '@/entities/store/model/Store';
import {StoreThumbnail} from '@/entities/store/ui/StoreThumbnail';
import {API_ERROR_MESSAGES} from '@/shared/api/ApiError';
import {formatCount} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {DiscardSheet} from '@/shared/ui/DiscardSheet';
import {FormTextField} from '@/shared/ui/FormTextField';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {usePublishForm, type PublishFormModel} from '../model/usePublishForm';
import type {PublishSource} from '../model/usePublishRequest';
import {GuidelinesField} from './GuidelinesField';
import {PhotoField} from './PhotoField';
import {PositionField} from './PositionField';

const FIELD_LABELS = {
  storeName: 'store name',
  areaName: 'area',
  position: 'position',
  acceptsGuidelines: 'guidelines',
};

type PublishFormProps = PublishSource & {
  /** Offers to publish a new layout instead of updating `published`. */
  onPublishAsNew?: () => void;
};

export function PublishForm(props: PublishFormProps): ReactElement {
  const {store, onPublishAsNew} = props;
  const model = usePublishForm(props);
  const {control, getValues, setValue} = model.form;

  function publishAsNew(): void {
    // The server's photo stays with the record that it was uploaded to.
    if (getValues('photo').kind === 'published') {
      setValue('photo', {kind: 'none'});
    }
    onPublishAsNew?.();
  }

  return (
    <Screen
      title={model.isUpdate ? 'Update layout' : 'Publish layout'}
      footer={<PublishFooter model={model} />}>
      <ScreenScrollView>
        {store ? (
          <LayoutSummary store={store} />
        ) : (
          <Banner
            tone="info"
            message="This store isn't on this phone, so its aisles stay as they are."
          />
        )}
        {onPublishAsNew && (
          <Banner
            tone="info"
            message="Replaces the published version"
            action={{label: 'Publish as new', onPress: publishAsNew}}
          />
        )}
        <FormTextField
          control={control}
          name="storeName"
          label="Store name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="areaName"
          label="Area"
          placeholder="Neighbourhood, street or town"
          autoCapitalize="words"
        />
        <PositionField control={control} onChange={model.setPosition} />
        <PhotoField control={control} />
        <GuidelinesField control={control} />
      </ScreenScrollView>
      <DiscardSheet
        guard={model.guard}
        title="Discard these details?"
        message="Anything you haven't published is lost. Your store isn't changed."
      />
    </Screen>
  );
}

function LayoutSummary({store}: {store: Store}): ReactElement {
  return (
    <Card style={styles.summary}>
      <StoreThumbnail store={store} size={72} />
      <View style={styles.summaryText}>
        <AppText variant="strong">
          Share {formatCount(store.aisles.length, 'aisle')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          Only the layout is published. Your lists, items and email address stay
          private.
        </AppText>
      </View>
    </Card>
  );
}

function PublishFooter({model}: {model: PublishFormModel}): ReactElement {
  const invalidLabels = Object.entries(FIELD_LABELS)
    .filter(([fieldName]) => fieldName in model.form.formState.errors)
    .map(([, label]) => label);

  return (
    <>
      {model.hasPhotoFailure && (
        <Banner
          tone="warning"
          message="The layout is published, but its photo wasn't saved."
        />
      )}
      {model.isIncomplete ? (
        <Banner
          tone="danger"
          message={`Please check: ${invalidLabels.join(', ')}`}
        />
      ) : (
        <RequestBanner
          error={model.error}
          signInMessage={API_ERROR_MESSAGES.unauthorized}
        />
      )}
      <Button
        icon={Globe}
        label={model.isUpdate ? 'Update' : 'Publish'}
        isLoading={model.isSending}
        onPress={model.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  summaryText: {flex: 1},
});
