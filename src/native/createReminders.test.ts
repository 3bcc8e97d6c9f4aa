import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {NOTIFICATION_ID} from './createReminderNotification';
import {createReminders} from './createReminders';

// The real module, so that notifee's own validation checks every argument.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
    async createChannel() {},
    async cancelNotification() {},
    async cancelDisplayedNotification() {},
    async cancelTriggerNotification() {},
    async cancelAllNotificationsWithIds() {},
    async displayNotification() {},
    async createTriggerNotification() {},
  };
  return jest.requireActual('@notifee/react-native');
});

const CONTENT = {title: '<b>Tom & "Jerry"</b>', body: '../x 🍕\nחלב'};
const PAST = new Date(0);
const FUTURE = new Date('2100-01-01');

function stubNotifee(methodName, result) {
  return jest.spyOn(notifee, methodName).mockResolvedValue(result);
}

describe('scheduling', () => {
  it('uses an inexact alarm for a future time', async () => {
    const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');

    await createReminders().scheduleReminder(CONTENT, FUTURE);

    expect(createTrigger.mock.lastCall[1]).toMatchObject({
      timestamp: FUTURE.getTime(),
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  it.each([
    ['ios', CONTENT],
    [
      'android',
      {title: '&lt;b&gt;Tom &amp; "Jerry"&lt;/b&gt;', body: '../x 🍕<br>חלב'},
    ],
  ])('displays names as text on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const display = jest.spyOn(notifee, 'displayNotification');

    await createReminders().scheduleReminder(CONTENT, PAST);

    expect(display.mock.lastCall[0]).toMatchObject(expected);
  });

  it('updates a displayed reminder without an alert', async () => {
    const display = jest.spyOn(notifee, 'displayNotification');

    await createReminders().updateDisplayedReminder(CONTENT);

    expect(display.mock.lastCall[0]).toMatchObject({
      android: {onlyAlertOnce: true},
      ios: {interruptionLevel: 'passive'},
    });
  });

  it('cancels only after a schedule in progress', async () => {
    const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');
    const cancel = jest.spyOn(notifee, 'cancelNotification');
    const reminders = createReminders();

    await Promise.all([
      reminders.scheduleReminder(CONTENT, FUTURE),
      reminders.cancelReminder(),
    ]);

    expect(cancel.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
      createTrigger.mock.invocationCallOrder[0],
    );
  });
});

describe('status', () => {
  beforeEach(() => {
    stubNotifee('getNotificationSettings', {
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
  });

  it.each([
    ['none', [], []],
    ['scheduled', [], [NOTIFICATION_ID]],
    ['displayed', [{id: NOTIFICATION_ID}], []],
  ])('reports %s', async (expected, displayed, scheduledIds) => {
    stubNotifee('getDisplayedNotifications', displayed);
    stubNotifee('getTriggerNotificationIds', scheduledIds);

    expect(await createReminders().getStatus()).toBe(expected);
  });

  it('reports a blocked channel as denied', async () => {
    stubNotifee('isChannelBlocked', true);

    expect(await createReminders().getStatus()).toBe('denied');
  });

  it.each([
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps the permission %s to %s', async (statusName, expected) => {
    stubNotifee('requestPermission', {
      authorizationStatus: AuthorizationStatus[statusName],
    });

    expect(await createReminders().requestPermission()).toBe(expected);
  });
});

describe('presses', () => {
  it.each([
    ['onForegroundEvent', 'PRESS', 1],
    ['onBackgroundEvent', 'PRESS', 1],
    ['onForegroundEvent', 'DELIVERED', 0],
  ])('reports %s %s %d times', async (methodName, typeName, expectedCount) => {
    stubNotifee('getInitialNotification', null);
    const register = stubNotifee(methodName);
    const listener = jest.fn();
    createReminders().subscribeToPress(listener);

    await register.mock.lastCall[0]({type: EventType[typeName]});

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports the press that launched the app', async () => {
    const getInitial = stubNotifee('getInitialNotification', {});
    const listener = jest.fn();

    createReminders().subscribeToPress(listener);
    await getInitial.mock.results[0].value;

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
