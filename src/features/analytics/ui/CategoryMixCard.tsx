import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';

import {getCategory} from '@/entities/category/model/Category';
import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import {formatCount} from '@/shared/lib/text';
import {IconTile} from '@/shared/ui/IconTile';

import type {RankedCategory} from '../model/rankings';
import {ChartCard} from './ChartCard';
import {RankedBars} from './RankedBars';

const MAX_NAMED_CATEGORY_COUNT = 6;

function sumCounts(categories: RankedCategory[]): number {
  return categories.reduce((sum, {count}) => sum + count, 0);
}

function formatPercentage(fraction: number): string {
  return fraction < 0.01 ? '<1%' : `${Math.round(fraction * 100)}%`;
}

export function CategoryMixCard({
  categories,
}: {
  categories: RankedCategory[];
}): ReactElement {
  const itemCount = sumCounts(categories);
  const shares = categories
    .slice(0, MAX_NAMED_CATEGORY_COUNT)
    .map(({categoryId, count}) => ({
      name: getCategory(categoryId).name,
      leading: <CategoryTile categoryId={categoryId} />,
      value: count,
    }));
  const remainder = categories.slice(MAX_NAMED_CATEGORY_COUNT);
  if (remainder.length > 0) {
    shares.push({
      name: 'Everything else',
      leading: <IconTile icon={Ellipsis} />,
      value: sumCounts(remainder),
    });
  }

  return (
    <ChartCard
      title="Category mix"
      caption={`Share of ${formatCount(itemCount, 'item')} bought`}>
      <RankedBars
        bars={shares.map(share => {
          const valueText = formatPercentage(share.value / itemCount);
          return {...share, valueText, valueDescription: valueText};
        })}
      />
    </ChartCard>
  );
}
