import type {ReactElement} from 'react';

import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import {ListRow, type ListRowProps} from '@/shared/ui/ListRow';

import {formatItemLabel, formatItemSubtitle} from '../model/describeItem';
import type {NewItem} from '../model/Item';
import {QuantityBadge} from './QuantityBadge';

interface ItemRowProps extends Partial<ListRowProps> {
  item: Omit<NewItem, 'source'>;
}

export function ItemRow({item, ...rowProps}: ItemRowProps): ReactElement {
  return (
    <ListRow
      aria-label={formatItemLabel(item)}
      title={item.name}
      subtitle={formatItemSubtitle(item)}
      leading={<CategoryTile categoryId={item.categoryId} />}
      trailing={<QuantityBadge quantity={item.quantity} />}
      {...rowProps}
    />
  );
}
