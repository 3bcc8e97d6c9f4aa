import type {ReactElement} from 'react';

import {formatCount} from '@/shared/lib/text';
import {ListCardSegment} from '@/shared/ui/ListCard';
import {ScreenList} from '@/shared/ui/ScreenList';
import {SectionHeaderRow} from '@/shared/ui/Section';

import type {GroupedRow} from '../model/createGroupedRows';

interface GroupedListProps<Element> {
  rows: GroupedRow<Element>[];
  /** The singular noun of each heading's count, such as "trip". */
  elementName: string;
  renderElement: (element: Element) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

export function GroupedList<Element>({
  rows,
  elementName,
  renderElement,
  header,
  footer,
}: GroupedListProps<Element>): ReactElement {
  function renderRow({item: row}: {item: GroupedRow<Element>}): ReactElement {
    return row.type === 'heading' ? (
      <SectionHeaderRow
        title={row.title}
        caption={formatCount(row.elementCount, elementName)}
      />
    ) : (
      <ListCardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {renderElement(row.element)}
      </ListCardSegment>
    );
  }

  return (
    <ScreenList
      data={rows}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
