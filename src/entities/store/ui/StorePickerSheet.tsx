import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type {ReactElement} from 'react';

import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {SelectionMark} from '@/shared/ui/SelectionMark';
import {Sheet} from '@/shared/ui/Sheet';

import {BUILTIN_STORES} from '../model/builtins';
import {formatStoreSubtitle} from '../model/describeStore';
import {useLayoutStore} from '../model/layoutStore';
import {StoreThumbnail} from './StoreThumbnail';

interface StorePickerSheetProps {
  selectedStoreId?: string;
  onSelect: (storeId: string) => void;
  onClose: () => void;
}

export function StorePickerSheet({
  selectedStoreId,
  onSelect,
  onClose,
}: StorePickerSheetProps): ReactElement {
  const navigation = useStackNavigation();
  const ownStores = useLayoutStore(state => state.stores);

  function openStores(): void {
    onClose();
    navigation.popTo('Home', {screen: 'Stores'});
  }

  return (
    <Sheet
      title="Choose a store"
      subtitle="Your list follows its aisles"
      onClose={onClose}>
      <ListCard>
        {[...ownStores, ...BUILTIN_STORES].map(store => (
          <ListRow
            key={store.id}
            role="radio"
            aria-checked={store.id === selectedStoreId}
            title={store.name}
            subtitle={formatStoreSubtitle(store)}
            leading={<StoreThumbnail store={store} size={48} />}
            trailing={
              <SelectionMark
                kind="radio"
                isSelected={store.id === selectedStoreId}
              />
            }
            onPress={() => onSelect(store.id)}
          />
        ))}
      </ListCard>
      <Button
        variant="secondary"
        icon={PencilRuler}
        label="Map your own store"
        onPress={openStores}
      />
    </Sheet>
  );
}
