import type {ReactElement} from 'react';

import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import {joinLabelParts} from '@/shared/lib/text';
import {ListRow, type ListRowProps} from '@/shared/ui/ListRow';

import {formatItemSubtitle} from '../model/describeItem';
import type {NewItem} from '../model/Item';
import {QuantityBadge} from './QuantityBadge';

interface ItemRowProps extends Partial<ListRowProps> {
  item: Omit<NewItem, 'source'>;
}

export function ItemRow({
  item,
  subtitle = formatItemSubtitle(item),
  ...rowProps
}: ItemRowProps): ReactElement {
  return (
    <ListRow
      aria-label={joinLabelParts(item.name, subtitle, item.quantity)}
      title={item.name}
      subtitle={subtitle}
      leading={<CategoryTile categoryId={item.categoryId} />}
      trailing={<QuantityBadge quantity={item.quantity} />}
      {...rowProps}
    />
  );
}
