import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';

import {AssignAisleSheet} from '@/entities/store/ui/AssignAisleSheet';
import {StorePickerSheet} from '@/entities/store/ui/StorePickerSheet';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {HeaderButton} from '@/shared/ui/HeaderButton';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';

import {useTripMapScreen} from '../model/useTripMapScreen';
import {AislePanel} from './AislePanel';
import {TripCanvas} from './TripCanvas';
import {TripProgress} from './TripProgress';
import {UnassignedSheet} from './UnassignedSheet';

export function TripMapScreen(): ReactElement {
  const model = useTripMapScreen();
  const {sheet, openSheet, closeSheet} = model;
  const {store} = model.route;

  if (!store) {
    return (
      <>
        <Screen title="Trip">
          <EmptyState
            icon={Store}
            title="This trip needs a store"
            message="Your items and checks are kept. Choose a store to see them on its map.">
            <Button
              label="Choose a store"
              onPress={() => openSheet({name: 'chooseStore'})}
            />
          </EmptyState>
        </Screen>
        {sheet?.name === 'chooseStore' && (
          <StorePickerSheet onSelect={model.selectStore} onClose={closeSheet} />
        )}
      </>
    );
  }

  return (
    <>
      <Screen
        title={store.name}
        actions={
          <>
            <IconButton
              variant="header"
              icon={Plus}
              label="Add"
              onPress={model.openAdd}
            />
            <HeaderButton label="Finish" onPress={model.openSummary} />
          </>
        }>
        <TripProgress />
        <TripCanvas key={store.id} store={store} model={model} />
        <AislePanel model={model} />
      </Screen>
      {sheet?.name === 'unassigned' && <UnassignedSheet model={model} />}
      {sheet?.name === 'assignAisle' && (
        <AssignAisleSheet
          item={sheet.item}
          store={store}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
