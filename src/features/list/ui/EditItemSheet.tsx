import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';

import {ItemFormFields} from '@/entities/item/ui/ItemFormFields';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Chip} from '@/shared/ui/Chip';
import {Sheet} from '@/shared/ui/Sheet';

import {
  useEditItemSheet,
  type EditItemSheetProps,
} from '../model/useEditItemSheet';

/** Closing the sheet also saves, so that typed text is never lost. */
export function EditItemSheet(props: EditItemSheetProps): ReactElement {
  const model = useEditItemSheet(props);

  return (
    <Sheet title="Edit item" onClose={model.saveAndClose}>
      <ItemFormFields
        control={model.control}
        categoryId={model.categoryId}
        onChooseCategory={model.setCategoryId}
        extraChips={
          <Chip
            isSelected
            label="Assign aisle"
            icon={MapPin}
            onPress={model.saveAndAssignAisle}
          />
        }
      />
      <ButtonRow>
        <Button
          variant="danger"
          icon={Trash}
          label="Delete"
          onPress={model.deleteItem}
        />
        <Button label="Save changes" onPress={model.saveAndClose} />
      </ButtonRow>
    </Sheet>
  );
}
