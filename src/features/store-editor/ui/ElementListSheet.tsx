import type {ReactElement} from 'react';

import {getCategory} from '@/entities/category/model/Category';
import type {Store} from '@/entities/store/model/Store';
import {compareNaturally} from '@/shared/lib/text';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {Sheet} from '@/shared/ui/Sheet';

import {getElements, type StoreElement} from '../model/storeElements';

interface ElementListSheetProps {
  store: Store;
  selectedId?: string;
  onSelect: (element: StoreElement) => void;
  onClose: () => void;
}

/** Selects what is too small to tap on the map, or hidden under an overlap. */
export function ElementListSheet({
  store,
  selectedId,
  onSelect,
  onClose,
}: ElementListSheetProps): ReactElement {
  const aisles = [...store.aisles].sort((first, second) =>
    compareNaturally(first.name, second.name),
  );

  return (
    <Sheet
      title="On this map"
      subtitle="Choose one to select it"
      onClose={onClose}>
      <ChipGroup>
        {getElements({...store, aisles}).map(element => {
          const categoryId = element.aisle?.categoryIds[0];
          return (
            <Chip
              key={element.id}
              aria-label={`Select ${element.name}`}
              label={element.name}
              emoji={categoryId && getCategory(categoryId).emoji}
              isSelected={element.id === selectedId}
              onPress={() => onSelect(element)}
            />
          );
        })}
      </ChipGroup>
    </Sheet>
  );
}
