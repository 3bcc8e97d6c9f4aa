import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type {ReactElement} from 'react';

import {formatMinutes} from '@/shared/lib/dates';
import {formatCount} from '@/shared/lib/text';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {StatCard, StatGrid} from '@/shared/ui/StatCard';

import type {Analytics, Period} from '../model/computeAnalytics';
import {CategoryMixCard} from './CategoryMixCard';
import {FavoriteStoresCard} from './FavoriteStoresCard';
import {SpendFrequencyCard} from './SpendFrequencyCard';
import {StreakCard} from './StreakCard';
import {TopItemsCard} from './TopItemsCard';
import {TripDurationCard} from './TripDurationCard';

const TOP_ITEM_COUNT = 10;

const PERIOD_OPTIONS: {value: Period; label: string}[] = [
  {value: 'thirtyDays', label: '30 days'},
  {value: 'year', label: '12 months'},
  {value: 'allTime', label: 'All time'},
];

interface DashboardProps {
  analytics: Analytics;
  period: Period;
  onSelectPeriod: (period: Period) => void;
}

export function Dashboard({
  analytics,
  period,
  onSelectPeriod,
}: DashboardProps): ReactElement {
  return (
    <>
      <StreakCard streak={analytics.streak} />
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={onSelectPeriod}
      />
      {analytics.tripCount > 0 ? (
        <PeriodCards analytics={analytics} />
      ) : (
        <EmptyState
          icon={CalendarSearch}
          title="No trips in this period"
          message="Choose a longer period to see your earlier trips.">
          <Button
            label="Show all time"
            onPress={() => onSelectPeriod('allTime')}
          />
        </EmptyState>
      )}
    </>
  );
}

function PeriodCards({analytics}: {analytics: Analytics}): ReactElement {
  const {tripCount, tripsPerWeek, medianDuration, categories} = analytics;

  return (
    <>
      <StatGrid>
        <StatCard
          label="Trips a week"
          value={tripsPerWeek < 0.1 ? '<0.1' : tripsPerWeek.toFixed(1)}
        />
        <StatCard label="Usual trip" value={formatMinutes(medianDuration)} />
      </StatGrid>
      <TopItemsCard
        items={analytics.items.slice(0, TOP_ITEM_COUNT)}
        caption={`Times bought in ${formatCount(tripCount, 'trip')}`}
      />
      <FavoriteStoresCard stores={analytics.stores} />
      <SpendFrequencyCard
        tripCountsByWeekday={analytics.tripCountsByWeekday}
        spend={analytics.spend}
      />
      {categories.length > 0 && <CategoryMixCard categories={categories} />}
      <TripDurationCard durations={analytics.durations} />
    </>
  );
}
