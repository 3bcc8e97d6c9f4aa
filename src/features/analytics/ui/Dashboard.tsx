import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type {ReactElement} from 'react';

import {formatMinutes} from '@/shared/lib/dates';
import {formatCount} from '@/shared/lib/text';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StatCard, StatGrid} from '@/shared/ui/StatCard';

import {PERIODS, type Analytics, type Period} from '../model/computeAnalytics';
import {CategoryMixCard} from './CategoryMixCard';
import {FavoriteStoresCard} from './FavoriteStoresCard';
import {SpendFrequencyCard} from './SpendFrequencyCard';
import {StreakCard} from './StreakCard';
import {TopItemsCard} from './TopItemsCard';
import {TripDurationCard} from './TripDurationCard';

const TOP_ITEM_COUNT = 10;

const PERIOD_LABELS: Record<Period, string> = {
  thirtyDays: '30 days',
  year: '12 months',
  allTime: 'All time',
};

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
      <ChipGroup role="radiogroup" aria-label="Period">
        {PERIODS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={PERIOD_LABELS[option]}
            isSelected={option === period}
            onPress={() => onSelectPeriod(option)}
          />
        ))}
      </ChipGroup>
      <StreakCard streak={analytics.streak} />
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
