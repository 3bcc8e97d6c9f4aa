import BellRing from 'lucide-react-native/icons/bell-ring';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useRef, type ReactElement} from 'react';
import type {HostInstance} from 'react-native';

import {Banner} from '@/shared/ui/Banner';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

import {useShareScreen} from '../model/useShareScreen';
import {ListImagePreview} from './ListImagePreview';
import {ReminderSheet} from './ReminderSheet';
import {ShareOptions} from './ShareOptions';

export function ShareScreen(): ReactElement {
  const imageRef = useRef<HostInstance>(null);
  const mapRef = useRef<HostInstance>(null);
  const model = useShareScreen({imageRef, mapRef});
  const {reminderDescription, reminderSheetContent, failedFormat} = model;

  return (
    <>
      <Screen
        title="Share list"
        footer={
          <>
            {failedFormat && (
              <Banner
                tone="danger"
                message={`Couldn't share the ${failedFormat}. Try again.`}
              />
            )}
            <ShareOptions model={model} />
          </>
        }>
        <ScreenScrollView>
          {!!reminderDescription && (
            <Banner
              tone="success"
              icon={BellRing}
              message={reminderDescription}
              action={{label: 'Change', onPress: model.openReminderSheet}}
            />
          )}
          {!model.imageLayout.columns && (
            <Banner
              tone="info"
              message="This list is too long for one image. Text and PDF hold every item."
            />
          )}
          <ListImagePreview
            list={model.list}
            route={model.route}
            layout={model.imageLayout}
            imageRef={imageRef}
            mapRef={mapRef}
          />
          {!model.hasProExport && (
            <Banner
              tone="info"
              icon={Sparkles}
              message="Pro adds a full-size image and a printable PDF."
              action={{label: 'See Pro', onPress: model.openPaywall}}
            />
          )}
        </ScreenScrollView>
      </Screen>
      {reminderSheetContent && (
        <ReminderSheet
          content={reminderSheetContent}
          onClose={model.closeReminderSheet}
        />
      )}
    </>
  );
}
