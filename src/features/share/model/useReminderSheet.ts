import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useListStore} from '@/entities/list/model/listStore';
import type {ReminderContent} from '@/shared/services/Reminders';
import {useServices} from '@/shared/services/Services';
import {useShowToast} from '@/shared/ui/Toast';

import {
  describeReminder,
  getReminderPresets,
  type ReminderPreset,
} from './reminderTimes';

export type ReminderProblem = 'pastTime' | 'denied' | 'failed';

interface ReminderSheetModel {
  now: Date;
  presets: ReminderPreset[];
  time: Date;
  hasReminder: boolean;
  isSaving: boolean;
  problem?: ReminderProblem;
  selectTime(time: Date): void;
  saveReminder(requestedTime: Date | 'now'): void;
  cancelReminder(): void;
  openSystemSettings(): void;
}

export function useReminderSheet(
  content: ReminderContent,
  onClose: () => void,
): ReminderSheetModel {
  const {clock, links, reminders} = useServices();
  const showToast = useShowToast();
  const reminderAt = useListStore(state => state.list.reminderAt);
  const setReminderTime = useListStore(state => state.setReminderTime);
  const [now] = useState(() => clock.now());
  const presets = getReminderPresets(now);
  const [time, setTime] = useState(() =>
    reminderAt && new Date(reminderAt) > now
      ? new Date(reminderAt)
      : presets[0].time,
  );

  async function saveReminder(
    requestedTime: Date | 'now',
  ): Promise<ReminderProblem | undefined> {
    if (requestedTime !== 'now' && requestedTime <= clock.now()) {
      return 'pastTime';
    }
    if (!(await reminders.requestPermission())) {
      return 'denied';
    }
    const dueTime = requestedTime === 'now' ? clock.now() : requestedTime;
    await reminders.scheduleReminder(content, dueTime);
    setReminderTime(dueTime);
    AccessibilityInfo.announceForAccessibility(
      describeReminder(dueTime, clock.now()),
    );
    onClose();
  }
  const saving = useMutation({mutationFn: saveReminder});

  return {
    now,
    presets,
    time,
    hasReminder: reminderAt !== undefined,
    isSaving: saving.isPending,
    problem: saving.isError ? 'failed' : saving.data,
    selectTime(selectedTime) {
      setTime(selectedTime);
      saving.reset();
    },
    saveReminder: saving.mutate,
    cancelReminder() {
      setReminderTime(undefined);
      showToast({message: 'Reminder cancelled'});
      onClose();
    },
    openSystemSettings: () => links.openSystemSettings(),
  };
}
