import type {Clock} from '@/shared/services/device';
import type {ReminderContent, Reminders} from '@/shared/services/Reminders';

import {createModeControl, type ModeControl} from './ModeControl';
import {throwIfFailing} from './throwIfFailing';

export interface FakeReminders extends Reminders {
  mode: ModeControl<'allowed' | 'denied' | 'failing'>;
  /** Scheduled until `time`, and displayed from then on. */
  notification?: ReminderContent & {time: Date};
  pressNotification(): void;
}

export function createFakeReminders(clock: Clock): FakeReminders {
  const mode = createModeControl(['allowed', 'denied', 'failing']);
  const pressListeners = new Set<() => void>();

  const reminders: FakeReminders = {
    mode,
    requestPermission: async () => mode.get() !== 'denied',
    async getStatus() {
      const {notification} = reminders;
      if (mode.get() === 'denied') {
        return 'denied';
      }
      if (!notification) {
        return 'none';
      }
      return notification.time > clock.now() ? 'scheduled' : 'displayed';
    },
    async scheduleReminder(content, time) {
      throwIfFailing('reminders', mode);
      reminders.notification = {...content, time};
    },
    async updateDisplayedReminder(content) {
      reminders.notification = {...content, time: clock.now()};
    },
    async cancelReminder() {
      reminders.notification = undefined;
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
    pressNotification() {
      reminders.notification = undefined;
      pressListeners.forEach(listener => listener());
    },
  };
  return reminders;
}
