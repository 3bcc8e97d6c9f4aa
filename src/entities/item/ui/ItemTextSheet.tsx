import type {ReactElement} from 'react';

import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {Sheet} from '@/shared/ui/Sheet';

import {ITEM_LIMITS} from '../model/Item';
import {
  useItemTextSheet,
  type ItemTextSheetOptions,
} from '../model/useItemTextSheet';
import {ItemFormFields} from './ItemFormFields';

/** Edits an item that is not on the list: an imported row or an ingredient. */
export function ItemTextSheet({
  title,
  ...options
}: ItemTextSheetOptions & {title: string}): ReactElement {
  const model = useItemTextSheet(options);

  return (
    <Sheet title={title} onClose={model.closeSheet}>
      <ItemFormFields
        control={model.control}
        categoryId={model.categoryId}
        onChooseCategory={model.chooseCategory}
        isNameMultiline={options.item.name.length > ITEM_LIMITS.name}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={options.onClose} />
        <Button label="Save changes" onPress={model.saveAndClose} />
      </ButtonRow>
    </Sheet>
  );
}
