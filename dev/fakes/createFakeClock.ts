import type {Clock} from '@/shared/services/device';

/** The time at which tests and scenarios start. */
export const SAMPLE_NOW = '2027-01-09T12:00:00.000Z';

export interface FakeClock extends Clock {
  advanceMinutes(minuteCount: number): void;
}

export function createFakeClock(startTime: string = SAMPLE_NOW): FakeClock {
  let time = Date.parse(startTime);
  return {
    now: () => new Date(time),
    advanceMinutes(minuteCount) {
      time += minuteCount * 60_000;
    },
  };
}
