import type {ReminderStatus} from '@/shared/services/Reminders';

/** The system lists a notification as displayed only some time after it is due. */
const DELIVERY_TIMEOUT_MS = 10_000;

export type ReminderAction = 'schedule' | 'update' | 'clear' | 'none';

/** Returns what brings a notification in `status` up to date with the list. */
export function chooseReminderAction(
  status: ReminderStatus,
  time: Date,
  now: Date,
): ReminderAction {
  const overdueMs = now.getTime() - time.getTime();
  if (status === 'denied') {
    return 'clear';
  }
  // An inexact alarm can still be scheduled after its time.
  if (overdueMs < 0 || status === 'scheduled') {
    return 'schedule';
  }
  if (status === 'displayed') {
    return 'update';
  }
  const isDismissed = overdueMs > DELIVERY_TIMEOUT_MS;
  return isDismissed ? 'clear' : 'none';
}
