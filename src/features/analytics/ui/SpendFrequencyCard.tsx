import type {ReactElement} from 'react';

import {formatAmount} from '@/entities/trip/model/formatAmount';
import {formatCount} from '@/shared/lib/text';
import {AppText} from '@/shared/ui/AppText';

import type {Analytics} from '../model/computeAnalytics';
import {ChartCard} from './ChartCard';
import {FigureRow} from './FigureRow';
import {TripCountChart} from './TripCountChart';

const CHART_LABEL = 'Trips by day of the week';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function SpendFrequencyCard({
  tripCountsByWeekday,
  spend,
}: Pick<Analytics, 'tripCountsByWeekday' | 'spend'>): ReactElement {
  const hasTotals = spend.tripCount > 0;

  return (
    <ChartCard title="Spend frequency" caption={CHART_LABEL}>
      <TripCountChart
        label={CHART_LABEL}
        columns={WEEKDAY_NAMES.map((name, index) => ({
          name,
          axisLabel: name.slice(0, 3),
          tripCount: tripCountsByWeekday[index],
        }))}
      />
      {hasTotals && (
        <FigureRow
          figures={[
            {label: 'Total spent', value: formatAmount(spend.total)},
            {
              label: 'Average trip',
              value: formatAmount(spend.total / spend.tripCount),
            },
          ]}
        />
      )}
      <AppText variant="caption" color="secondaryText">
        {hasTotals
          ? `From ${formatCount(spend.tripCount, 'trip')} with a receipt total.`
          : 'Enter the receipt total when you finish a trip to see what you spend.'}
      </AppText>
    </ChartCard>
  );
}
