import {useEffect, type ReactElement} from 'react';

import {useListStore} from '@/entities/list/model/listStore';
import {useServices} from '@/shared/services/Services';

import {useReminderSync} from '../model/useReminderSync';

/**
 * Mirrors the list's reminder to the system. It is a component that draws
 * nothing, so that a change to the list does not render its parent.
 */
export function ReminderSync(): ReactElement | null {
  const {reminders} = useServices();
  const reminderAt = useListStore(state => state.list.reminderAt);

  useEffect(() => {
    if (!reminderAt) {
      // The next launch retries a failure.
      reminders.cancelReminder().catch(() => {});
    }
  }, [reminders, reminderAt]);

  return reminderAt ? <ActiveReminderSync reminderAt={reminderAt} /> : null;
}

function ActiveReminderSync({reminderAt}: {reminderAt: string}): null {
  useReminderSync(reminderAt);
  return null;
}
