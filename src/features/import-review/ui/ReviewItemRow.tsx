import Pencil from 'lucide-react-native/icons/pencil';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {getCategory} from '@/entities/category/model/Category';
import {getItemNameKey} from '@/entities/item/model/getItemNameKey';
import {getItemTextError} from '@/entities/item/model/ItemText';
import {useCategoryResolver} from '@/entities/item/model/useCategoryResolver';
import {ItemRow} from '@/entities/item/ui/ItemRow';
import {getListedNameKeys} from '@/entities/list/model/listSelectors';
import {useListStore} from '@/entities/list/model/listStore';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {CheckboxRow} from '@/shared/ui/CheckboxRow';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

import type {ReviewRow} from '../model/useReviewRows';

/** A line can be as long as the whole import. Its sheet shows all of it. */
const MAX_PREVIEW_LENGTH = 140;

/** Aligns a status line with the name, past the category's tile. */
const STATUS_INDENT = 60;

interface ReviewItemRowProps {
  row: ReviewRow;
  onToggle: (row: ReviewRow) => void;
  onEdit: (row: ReviewRow) => void;
}

function formatPreview(text: string): string {
  return text.length > MAX_PREVIEW_LENGTH
    ? `${text.slice(0, MAX_PREVIEW_LENGTH)}…`
    : text;
}

export const ReviewItemRow = memo(function ReviewItemRow({
  row,
  onToggle,
  onEdit,
}: ReviewItemRowProps): ReactElement {
  const name = formatPreview(row.item.name);

  return (
    <CheckboxRow
      label={`Include ${name}`}
      isChecked={row.isSelected}
      onToggle={() => onToggle(row)}>
      {row.isSkipped && !row.isSelected ? (
        <ListRow
          title={name}
          trailing={<Icon icon={Pencil} size="sm" color="secondaryText" />}
          onPress={() => onEdit(row)}
        />
      ) : (
        <ItemSummary row={row} onEdit={onEdit} />
      )}
    </CheckboxRow>
  );
});

function ItemSummary({
  row,
  onEdit,
}: Omit<ReviewItemRowProps, 'onToggle'>): ReactElement {
  const {item} = row;
  const resolveCategoryId = useCategoryResolver();
  const isListed = useListStore(state =>
    getListedNameKeys(state.items).has(getItemNameKey(item.name)),
  );
  const category = getCategory(resolveCategoryId(item));
  const error = getItemTextError(item);

  return (
    <>
      <ItemRow
        item={{
          ...item,
          name: formatPreview(item.name),
          categoryId: category.id,
        }}
        subtitle={formatPreview(
          [category.name, item.note].filter(Boolean).join(' · '),
        )}

        onPress={() => onEdit(row)}
      />
      {(error !== undefined || isListed) && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'accent'}
          style={styles.status}>
          {error ?? 'Already on your list'}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    marginTop: -spacing.sm,
    paddingLeft: STATUS_INDENT,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
});
