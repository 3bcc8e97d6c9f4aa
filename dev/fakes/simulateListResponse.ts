import {SLOW_RESPONSE_MS, waitForDelay} from './ModeControl';

export const LIST_MODES = ['canned', 'empty', 'error', 'slow'] as const;

export type ListMode = (typeof LIST_MODES)[number];

/** Answers as a service in `mode` would, when its usual answer is `rows`. */
export async function simulateListResponse<Row>(
  mode: ListMode,
  rows: Row[],
): Promise<Row[]> {
  if (mode === 'error') {
    throw new Error('The fake service is in mode "error".');
  }
  if (mode === 'slow') {
    await waitForDelay(SLOW_RESPONSE_MS);
  }
  return mode === 'empty' ? [] : rows;
}
