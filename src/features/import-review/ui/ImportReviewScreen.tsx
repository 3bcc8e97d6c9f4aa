import type {ReactElement} from 'react';

import {ItemTextSheet} from '@/entities/item/ui/ItemTextSheet';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {Banner} from '@/shared/ui/Banner';
import {DiscardSheet} from '@/shared/ui/DiscardSheet';
import {Screen} from '@/shared/ui/Screen';
import {SectionedList} from '@/shared/ui/SectionedList';

import {useImportReviewScreen} from '../model/useImportReviewScreen';
import {ReviewFooter} from './ReviewFooter';
import {ReviewItemRow} from './ReviewItemRow';
import {ReviewMealFields} from './ReviewMealFields';
import {UnsavedMealScreen} from './UnsavedMealScreen';

export function ImportReviewScreen({
  route,
}: StackScreenProps<'ImportReview'>): ReactElement {
  const model = useImportReviewScreen(route.params);
  const {itemRows, editedRow} = model;

  if (model.unsavedMealName) {
    return (
      <UnsavedMealScreen
        mealName={model.unsavedMealName}
        onSaveMeal={model.saveMealOnly}
        onClose={model.closeImport}
      />
    );
  }

  return (
    <Screen title="Review items" footer={<ReviewFooter model={model} />}>
      <SectionedList
        header={
          <ReviewMealFields
            control={model.control}
            isAtMealLimit={model.isAtMealLimit}
          />
        }
        sections={[
          {
            title: 'Items',
            caption: itemRows.length > 0 ? 'tap one to edit it' : undefined,
            rows: itemRows,
            emptyContent: (
              <Banner
                tone="warning"
                message="No items found. Check any line below to add it anyway."
              />
            ),
          },
          {
            title: 'Skipped lines',
            caption: 'check one to add it',
            rows: model.skippedRows,
          },
        ]}
        getRowKey={row => row.id}
        renderRow={row => (
          <ReviewItemRow
            row={row}
            onToggle={model.toggleRow}
            onEdit={model.setEditedRow}
          />
        )}
      />
      {editedRow && (
        <ItemTextSheet
          title="Edit item"
          item={editedRow.item}
          onSave={item => model.editRow(editedRow, item)}
          onClose={() => model.setEditedRow(undefined)}
        />
      )}
      <DiscardSheet
        guard={model.discardGuard}
        title="Discard your changes?"
        message="These items aren't on your list yet."
      />
    </Screen>
  );
}
