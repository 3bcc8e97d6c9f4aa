import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useRef} from 'react';

import type {LayoutEvent, PinSearchResult} from '@/shared/api/types';
import type {GeoBounds} from '@/shared/lib/geography';
import {useServices} from '@/shared/services/Services';
import {useIsOnline} from '@/shared/services/useIsOnline';

import {applyLayoutEvent} from './applyLayoutEvent';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useLayoutEvents} from './useLayoutEvents';

/**
 * Searches `bounds` and keeps the result live. Results are keyed by their
 * bounds, so a slow earlier search cannot replace a later one. The search
 * repeats whenever the screen or the network comes back.
 */
export function usePinSearch(
  bounds: GeoBounds,
): UseQueryResult<PinSearchResult> {
  const {communityApi} = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isEnabled = useIsScreenVisible() && isOnline;
  const eventsSinceRequest = useRef<LayoutEvent[]>([]);
  const queryKey = ['pins', bounds];

  const query = useQuery({
    queryKey,
    async queryFn() {
      eventsSinceRequest.current = [];
      const response = await communityApi.searchPins(bounds);
      // An event can overtake a response that was computed before it.
      return eventsSinceRequest.current.reduce(
        (result, event) => applyLayoutEvent(result, event, bounds),
        response,
      );
    },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });

  useLayoutEvents(bounds, isEnabled, {
    onLayoutEvent(event) {
      eventsSinceRequest.current.push(event);
      queryClient.setQueryData<PinSearchResult>(
        queryKey,
        result => result && applyLayoutEvent(result, event, bounds),
      );
    },
    onReconnect: () => query.refetch(),
  });

  return query;
}
