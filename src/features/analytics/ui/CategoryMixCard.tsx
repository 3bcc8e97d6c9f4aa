import type {ReactElement} from 'react';

import {getCategory} from '@/entities/category/model/Category';
import {CategoryTile} from '@/entities/category/ui/CategoryTile';
import {formatCount} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';

import type {RankedCategory} from '../model/rankings';
import {ChartCard} from './ChartCard';
import {RankedBars} from './RankedBars';

const MAX_BAR_COUNT = 7;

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
  const remainingCount = sumCounts(categories.slice(MAX_BAR_COUNT));

  return (
    <ChartCard
      title="Category mix"
      caption={`Share of ${formatCount(itemCount, 'item')} bought`}>
      <RankedBars
        bars={categories.slice(0, MAX_BAR_COUNT).map(({categoryId, count}) => ({
          name: getCategory(categoryId).name,
          leading: <CategoryTile categoryId={categoryId} />,
          value: count,
          valueText: formatPercentage(count / itemCount),
          valueDescription: formatPercentage(count / itemCount),
        }))}
      />
      {remainingCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          Everything else makes up{' '}
          {formatPercentage(remainingCount / itemCount)}.
        </AppText>
      )}
    </ChartCard>
  );
}
