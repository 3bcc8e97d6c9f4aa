import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useListStore} from '@/entities/list/model/listStore';
import {useServices} from '@/shared/services/Services';

import {chooseReminderAction} from './chooseReminderAction';
import {createReminderContent} from './createReminderContent';
import {useSharedList} from './useSharedList';

/** Keeps the notification of the reminder at `reminderAt` current with the list. */
export function useReminderSync(reminderAt: string): void {
  const {reminders, clock} = useServices();
  const setReminderTime = useListStore(state => state.setReminderTime);
  const {list} = useSharedList();

  useEffect(() => {
    const content = createReminderContent(list);
    const time = new Date(reminderAt);
    let isStale = false;

    async function syncNotification(): Promise<void> {
      const status = await reminders.getStatus();
      if (isStale) {
        return;
      }
      const action = chooseReminderAction(status, time, clock.now());
      if (action === 'clear') {
        setReminderTime(undefined);
      } else if (!content) {
        // The list keeps the time, so adding an item schedules it again.
        await reminders.cancelReminder();
      } else if (action === 'schedule') {
        await reminders.scheduleReminder(content, time);
      } else if (action === 'update') {
        await reminders.updateDisplayedReminder(content);
      }
    }

    function startSync(): void {
      // The next list change or return to the foreground retries a failure.
      syncNotification().catch(() => {});
    }

    startSync();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        startSync();
      }
    });
    return () => {
      isStale = true;
      subscription.remove();
    };
  }, [clock, list, reminderAt, reminders, setReminderTime]);
}
