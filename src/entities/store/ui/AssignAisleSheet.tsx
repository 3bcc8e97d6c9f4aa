import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import type {ItemDetails} from '@/entities/item/model/Item';
import {getRectCenter} from '@/shared/lib/geometry';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {Sheet} from '@/shared/ui/Sheet';

import type {Store} from '../model/Store';
import {useAssignAisleSheet} from '../model/useAssignAisleSheet';
import {AisleTargets} from './AisleTargets';
import {StoreCanvas} from './StoreCanvas';
import {StoreDrawing} from './StoreDrawing';

interface AssignAisleSheetProps {
  item: ItemDetails;
  store: Store;
  onClose: () => void;
}

export function AssignAisleSheet({
  item,
  store,
  onClose,
}: AssignAisleSheetProps): ReactElement {
  const {
    currentAisle,
    sortedAisles,
    hasPlacement,
    assignAisle,
    forgetPlacement,
  } = useAssignAisleSheet(item, store, onClose);
  const {width, height} = useWindowDimensions();
  const [isListShown, setIsListShown] = useState(false);

  return (
    <Sheet
      title="Assign aisle"
      subtitle={`${item.name} · ${currentAisle?.name ?? 'Unassigned'}`}
      leading={<CategoryTile categoryId={item.categoryId} />}
      hasDraggableContent={!isListShown}
      onClose={onClose}>
      {isListShown ? (
        <ChipGroup>
          {sortedAisles.map(aisle => (
            <Chip
              key={aisle.id}
              role="radio"
              label={aisle.name}
              isSelected={aisle === currentAisle}
              onPress={() => assignAisle(aisle)}
            />
          ))}
        </ChipGroup>
      ) : (
        <StoreCanvas
          gridSize={store}
          focusPoint={currentAisle && getRectCenter(currentAisle.rect)}
          style={{height: Math.min(width, height / 2)}}>
          {cellSize => (
            <>
              <StoreDrawing
                store={store}
                cellSize={cellSize}
                highlightedAisleId={currentAisle?.id}
              />
              <AisleTargets
                aisles={sortedAisles}
                cellSize={cellSize}
                selectedAisleId={currentAisle?.id}
                onSelect={assignAisle}
              />
            </>
          )}
        </StoreCanvas>
      )}
      <Button
        variant="secondary"
        icon={isListShown ? MapIcon : List}
        label={isListShown ? 'Choose on the map' : 'Choose from a list'}
        onPress={() => setIsListShown(!isListShown)}
      />
      {hasPlacement && (
        <Button
          variant="text"
          label="Forget this aisle"
          onPress={forgetPlacement}
        />
      )}
    </Sheet>
  );
}
