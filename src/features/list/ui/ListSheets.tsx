import type {ReactElement} from 'react';

import {CancelTripSheet} from '@/entities/list/ui/CancelTripSheet';
import {AssignAisleSheet} from '@/entities/store/ui/AssignAisleSheet';
import {StorePickerSheet} from '@/entities/store/ui/StorePickerSheet';

import type {ListScreenModel} from '../model/useListScreen';
import {EditItemSheet} from './EditItemSheet';

export function ListSheets({
  model,
}: {
  model: ListScreenModel;
}): ReactElement | null {
  const {route, sheetName, sheetItem, openSheet, closeSheet} = model;

  if (model.isStorePickerOpen) {
    return (
      <StorePickerSheet
        selectedStoreId={route.store?.id}
        onSelect={model.selectStore}
        onClose={closeSheet}
      />
    );
  }
  if (sheetName === 'cancelTrip') {
    return (
      <CancelTripSheet onConfirm={model.cancelTrip} onClose={closeSheet} />
    );
  }
  if (sheetName === 'editItem' && sheetItem) {
    return (
      <EditItemSheet
        item={sheetItem}
        onAssignAisle={() =>
          openSheet({name: 'assignAisle', itemId: sheetItem.id})
        }
        onClose={closeSheet}
      />
    );
  }
  if (sheetName === 'assignAisle' && sheetItem && route.store) {
    return (
      <AssignAisleSheet
        item={sheetItem}
        store={route.store}
        onClose={closeSheet}
      />
    );
  }
  return null;
}
