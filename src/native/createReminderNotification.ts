import {AndroidStyle, type Notification} from '@notifee/react-native';
import {escapeText} from 'entities/escape';
import {Platform} from 'react-native';

import type {ReminderContent} from '@/shared/services/Reminders';

export const NOTIFICATION_ID = 'list-reminder';
export const CHANNEL_ID = 'reminders';

// notifee's default loads the launcher component as a class. That fails here,
// because the launcher is the activity alias of the chosen app icon.
const LAUNCH_ACTIVITY = 'com.aisleway.app.MainActivity';

/** notifee parses a notification's text as HTML on Android only. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? escapeText(text).replaceAll('\n', '<br>')
    : text;
}

export function createReminderNotification(
  content: ReminderContent,
  {shouldAlert}: {shouldAlert: boolean},
): Notification {
  const body = encodeText(content.body);

  return {
    id: NOTIFICATION_ID,
    title: encodeText(content.title),
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      style: {type: AndroidStyle.BIGTEXT, text: body},
      pressAction: {id: 'default', launchActivity: LAUNCH_ACTIVITY},
      onlyAlertOnce: !shouldAlert,
    },
    ios: shouldAlert
      ? {sound: 'default'}
      : {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: {
            list: true,
            alert: false,
            banner: false,
            sound: false,
          },
        },
  };
}
