import {useCallback, useState} from 'react';

import type {ItemText} from '@/entities/item/model/ItemText';
import {parseItemText} from '@/entities/item/model/parseItemText';
import {upsertById} from '@/shared/lib/upsertById';

export interface ReviewRow {
  id: string;
  item: ItemText;
  isSelected: boolean;
  /** The parser did not take the line for an item. Selecting it recovers it. */
  isSkipped: boolean;
}

export interface ReviewRows {
  itemRows: ReviewRow[];
  skippedRows: ReviewRow[];
  selectedRows: ReviewRow[];
  hasEdits: boolean;
  areAllItemsSelected: boolean;
  toggleRow(row: ReviewRow): void;
  toggleAllItems(): void;
  editRow(row: ReviewRow, item: ItemText): void;
}

function createReviewRows(text: string): ReviewRow[] {
  return parseItemText(text).map(({name, quantity, note, selected}, index) => ({
    id: String(index),
    item: {name, quantity, note},
    isSelected: selected,
    isSkipped: !selected,
  }));
}

export function useReviewRows(text: string): ReviewRows {
  const [rows, setRows] = useState(() => createReviewRows(text));
  const [hasEdits, setHasEdits] = useState(false);
  const itemRows = rows.filter(row => !row.isSkipped);
  const areAllItemsSelected = itemRows.every(row => row.isSelected);
  // Stable, so that a toggle renders only its own row.
  const toggleRow = useCallback((row: ReviewRow) => {
    setRows(current =>
      upsertById(current, {...row, isSelected: !row.isSelected}),
    );
  }, []);

  return {
    itemRows,
    skippedRows: rows.filter(row => row.isSkipped),
    selectedRows: rows.filter(row => row.isSelected),
    hasEdits,
    areAllItemsSelected,
    toggleRow,
    toggleAllItems() {
      setRows(
        rows.map(row => ({
          ...row,
          isSelected:
            !areAllItemsSelected && (row.isSelected || !row.isSkipped),
        })),
      );
    },
    editRow(row, item) {
      setRows(upsertById(rows, {...row, item, isSelected: true}));
      setHasEdits(true);
    },
  };
}
