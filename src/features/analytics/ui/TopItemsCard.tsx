import type {ReactElement} from 'react';

import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import {formatCount} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';

import type {RankedItem} from '../model/rankings';
import {ChartCard} from './ChartCard';
import {RankedBars} from './RankedBars';

interface TopItemsCardProps {
  items: RankedItem[];
  caption: string;
}

export function TopItemsCard({
  items,
  caption,
}: TopItemsCardProps): ReactElement {
  return (
    <ChartCard title="Top items" caption={caption}>
      {items.length > 0 ? (
        <RankedBars
          bars={items.map(({name, categoryId, count}) => ({
            name,
            leading: <CategoryTile categoryId={categoryId} />,
            value: count,
            valueText: String(count),
            valueDescription: `bought ${formatCount(count, 'time')}`,
          }))}
        />
      ) : (
        <AppText>
          Nothing was bought in this period. Items that you check off on your
          next trip show here.
        </AppText>
      )}
    </ChartCard>
  );
}
