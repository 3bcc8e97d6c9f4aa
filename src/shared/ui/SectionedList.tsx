import type {ReactElement} from 'react';

import {ListCardSegment} from './ListCard';
import {ScreenList} from './ScreenList';
import {SectionHeaderRow} from './Section';

export interface ListSection<Row> {
  title: string;
  caption?: string;
  rows: Row[];
  /** Shown when `rows` is empty. Without it, an empty section is left out. */
  emptyContent?: ReactElement;
}

interface SectionedListProps<Row> {
  header: ReactElement;
  sections: ListSection<Row>[];
  getRowKey: (row: Row) => string | number;
  renderRow: (row: Row) => ReactElement;
}

interface Cell<Row> {
  type: 'heading' | 'empty' | 'row';
  section: ListSection<Row>;
  rowIndex: number;
}

function createCells<Row>(section: ListSection<Row>): Cell<Row>[] {
  const heading: Cell<Row> = {type: 'heading', section, rowIndex: -1};
  if (section.rows.length === 0) {
    return section.emptyContent ? [heading, {...heading, type: 'empty'}] : [];
  }
  return [
    heading,
    ...section.rows.map((_, rowIndex): Cell<Row> => ({
      type: 'row',
      section,
      rowIndex,
    })),
  ];
}

/** A virtualized screen body: `header`, then a titled list card per section. */
export function SectionedList<Row>({
  header,
  sections,
  getRowKey,
  renderRow,
}: SectionedListProps<Row>): ReactElement {
  function getCellKey({type, section, rowIndex}: Cell<Row>): string {
    const key = type === 'row' ? getRowKey(section.rows[rowIndex]) : '';
    return `${section.title}/${type}/${key}`;
  }

  function renderCell({type, section, rowIndex}: Cell<Row>): ReactElement {
    const {title, caption, rows, emptyContent} = section;
    switch (type) {
      case 'heading':
        return <SectionHeaderRow title={title} caption={caption} />;
      case 'empty':
        return <>{emptyContent}</>;
      case 'row':
        return (
          <ListCardSegment
            isFirst={rowIndex === 0}
            isLast={rowIndex === rows.length - 1}>
            {renderRow(rows[rowIndex])}
          </ListCardSegment>
        );
    }
  }

  return (
    <ScreenList
      data={sections.flatMap(createCells)}
      keyExtractor={getCellKey}
      getItemType={cell => cell.type}
      renderItem={({item: cell}) => renderCell(cell)}
      ListHeaderComponent={header}
    />
  );
}
