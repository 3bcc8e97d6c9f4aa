import type {ReactElement} from 'react';

import {formatDuration} from '@/shared/lib/dates';
import {StatCard, StatGrid} from '@/shared/ui/StatCard';

import {formatAmount} from '../model/formatAmount';
import {getBoughtItems, type Trip} from '../model/Trip';

export function TripStats({trip}: {trip: Trip}): ReactElement {
  return (
    <StatGrid>
      <StatCard
        label="Bought"
        value={`${getBoughtItems(trip).length} of ${trip.items.length}`}
      />
      <StatCard
        label="Time taken"
        value={formatDuration(trip.startedAt, trip.endedAt)}
      />
      {trip.receiptTotal !== undefined && (
        <StatCard
          label="Receipt total"
          value={formatAmount(trip.receiptTotal)}
        />
      )}
    </StatGrid>
  );
}
