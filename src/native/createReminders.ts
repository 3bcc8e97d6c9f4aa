import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';

import type {
  ReminderContent,
  Reminders,
  ReminderStatus,
} from '@/shared/services/Reminders';

import {
  CHANNEL_ID,
  createReminderNotification,
  NOTIFICATION_ID,
} from './createReminderNotification';

async function isAllowed(settings: NotificationSettings): Promise<boolean> {
  return (
    settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

async function getStatus(): Promise<ReminderStatus> {
  if (!(await isAllowed(await notifee.getNotificationSettings()))) {
    return 'denied';
  }
  const displayed = await notifee.getDisplayedNotifications();
  if (displayed.some(({id}) => id === NOTIFICATION_ID)) {
    return 'displayed';
  }
  const scheduledIds = await notifee.getTriggerNotificationIds();
  return scheduledIds.includes(NOTIFICATION_ID) ? 'scheduled' : 'none';
}

function cancelReminder(): Promise<void> {
  return notifee.cancelNotification(NOTIFICATION_ID);
}

async function scheduleReminder(
  content: ReminderContent,
  time: Date,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'List reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const notification = createReminderNotification(content, {shouldAlert: true});
  // notifee throws on a trigger that is not in the future.
  if (time.getTime() <= Date.now()) {
    await notifee.cancelTriggerNotification(NOTIFICATION_ID);
    await notifee.displayNotification(notification);
  } else {
    await notifee.cancelDisplayedNotification(NOTIFICATION_ID);
    // This replaces the trigger of the same id, with no gap in which it is lost.
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: time.getTime(),
      // An inexact alarm needs no permission, and this one also fires in Doze.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  }
}

async function updateDisplayedReminder(
  content: ReminderContent,
): Promise<void> {
  await notifee.displayNotification(
    createReminderNotification(content, {shouldAlert: false}),
  );
}

/** Call while the entry module loads: notifee needs its background handler then. */
export function createReminders(): Reminders {
  const pressListeners = new Set<() => void>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Keeps a cancellation from overtaking a schedule that is in progress. */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function handleEvent({type}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      pressListeners.forEach(listener => listener());
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission: async () => isAllowed(await notifee.requestPermission()),
    getStatus: () => enqueueOperation(getStatus),
    scheduleReminder: (content, time) =>
      enqueueOperation(() => scheduleReminder(content, time)),
    updateDisplayedReminder: content =>
      enqueueOperation(() => updateDisplayedReminder(content)),
    cancelReminder: () => enqueueOperation(cancelReminder),
    subscribeToPress(listener) {
      pressListeners.add(listener);
      notifee.getInitialNotification().then(press => press && listener());
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
