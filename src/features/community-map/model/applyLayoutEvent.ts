import type {LayoutEvent, PinSearchResult} from '@/shared/api/types';
import {isWithinBounds, type GeoBounds} from '@/shared/lib/geography';

const MAX_PIN_COUNT = 50;

/** Returns the result of a search of `bounds`, brought up to date with `event`. */
export function applyLayoutEvent(
  {layouts, hasMore}: PinSearchResult,
  {type, pin}: LayoutEvent,
  bounds: GeoBounds,
): PinSearchResult {
  const otherPins = layouts.filter(({recordId}) => recordId !== pin.recordId);
  if (type === 'removed' || !isWithinBounds(pin, bounds)) {
    return {layouts: otherPins, hasMore};
  }
  return otherPins.length < MAX_PIN_COUNT
    ? {layouts: [...otherPins, pin], hasMore}
    : {layouts: otherPins, hasMore: true};
}
