import type {ReactElement} from 'react';

import {formatMinutes} from '@/shared/lib/dates';

import type {Analytics} from '../model/computeAnalytics';
import {ChartCard} from './ChartCard';
import {FigureRow} from './FigureRow';
import {TripCountChart} from './TripCountChart';

const CHART_LABEL = 'Trips by minutes in the store';

const DURATION_RANGES = [
  {min: 0, max: 14, name: 'Under 15', axisLabel: '<15'},
  {min: 15, max: 29, name: '15 to 29', axisLabel: '15–29'},
  {min: 30, max: 44, name: '30 to 44', axisLabel: '30–44'},
  {min: 45, max: 59, name: '45 to 59', axisLabel: '45–59'},
  {min: 60, max: Infinity, name: '60 or more', axisLabel: '60+'},
];

export function TripDurationCard({
  durations,
}: Pick<Analytics, 'durations'>): ReactElement {
  return (
    <ChartCard title="Trip duration" caption={CHART_LABEL}>
      <TripCountChart
        label={CHART_LABEL}
        columns={DURATION_RANGES.map(({min, max, ...labels}) => ({
          ...labels,
          tripCount: durations.filter(
            minutes => minutes >= min && minutes <= max,
          ).length,
        }))}
      />
      {durations.length > 1 && (
        <FigureRow
          figures={[
            {label: 'Quickest', value: formatMinutes(durations[0])},
            {
              label: 'Longest',
              value: formatMinutes(durations[durations.length - 1]),
            },
          ]}
        />
      )}
    </ChartCard>
  );
}
