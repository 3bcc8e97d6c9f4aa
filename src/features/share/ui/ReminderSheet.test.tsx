import {act, screen} from '@testing-library/react-native';

import {SAMPLE_NOW} from '@dev/fakes/createFakeClock';
import {createSampleItems} from '@dev/scenarios/sampleItems';
import {WEEKLY_LIST} from '@dev/scenarios/tripScenarios';
import {
  fillField,
  openDrawerScreen,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const LATER = '2027-01-12T17:30:00.000Z';
const ITEMS = [
  {name: 'Milk', categoryId: 'dairy-eggs', quantity: '2'},
  {name: 'Kale', categoryId: 'produce'},
];

async function openReminderSheet(scenario = {}) {
  const services = await renderApp({
    ...WEEKLY_LIST,
    items: ITEMS,
    stack: [{name: 'Share'}],
    ...scenario,
  });
  await pressButton('Reminders');
  return services;
}

async function setReminder(time = LATER) {
  await fillField('Date and time', time);
  await pressButton('Set reminder');
}

async function deleteItem(label) {
  await pressButton(label);
  await pressButton('Delete');
}

describe('setting a reminder', () => {
  it('schedules a notification that holds the list', async () => {
    const {reminders} = await openReminderSheet();

    await setReminder();

    expect(reminders.notification).toEqual({
      title: '2 items to buy at Corner Fresh',
      body: 'Produce: Kale\nDairy: Milk (2)',
      time: new Date(LATER),
    });
  });

  it('shows the list now', async () => {
    const {reminders} = await openReminderSheet();

    await pressButton('Show now');

    expect(reminders.notification.time).toEqual(new Date(SAMPLE_NOW));
  });

  it('counts the items that a notification has no room for', async () => {
    const {reminders} = await openReminderSheet({items: createSampleItems(42)});

    await pressButton('Show now');

    expect(reminders.notification.body).toMatch(/\nand 12 more$/);
  });

  it('refuses a time that has passed', async () => {
    await openReminderSheet();

    await setReminder('2027-01-09T11:00:00.000Z');

    expect(screen.getByRole('alert')).toHaveTextContent(/time has passed/);
  });

  it('links to system settings when permission is denied', async () => {
    const {links} = await openReminderSheet({modes: {reminders: 'denied'}});
    const openSystemSettings = jest.spyOn(links, 'openSystemSettings');
    await setReminder();

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('reports a failure', async () => {
    await openReminderSheet({modes: {reminders: 'failing'}});

    await setReminder();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't set/);
  });
});

describe('an existing reminder', () => {
  let services, reminders;

  beforeEach(async () => {
    services = await openReminderSheet({isTripActive: true});
    reminders = services.reminders;
    await setReminder();
  });

  it('is shown after a relaunch', async () => {
    await relaunchApp(services, {stack: [{name: 'Share'}]});

    expect(screen.getByText(/^Reminder set for/)).toBeVisible();
  });

  it('can be changed', async () => {
    await pressButton('Change');
    await pressControl('radio', 'In 1 hour');
    await pressButton('Set reminder');

    expect(reminders.notification.time).toEqual(new Date('2027-01-09T13:00Z'));
  });

  it('can be cancelled', async () => {
    await pressButton('Change');
    await pressButton('Cancel reminder');

    expect(reminders.notification).toBeUndefined();
  });

  it('drops an item that is checked', async () => {
    await pressButton('Back');

    await pressControl('checkbox', 'Kale in the cart');

    expect(reminders.notification.body).toBe('Dairy: Milk (2)');
  });

  it('is updated without a new alert once it is displayed', async () => {
    services.clock.advanceMinutes(7 * 24 * 60);
    const scheduleReminder = jest.spyOn(reminders, 'scheduleReminder');
    await pressButton('Back');

    await deleteItem('Kale');

    expect(reminders.notification.body).toBe('Dairy: Milk (2)');
    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  it('is withdrawn when nothing is left to buy', async () => {
    await pressButton('Back');

    await deleteItem('Kale');
    await deleteItem('Milk, 2');

    expect(reminders.notification).toBeUndefined();
  });

  it('survives a cancelled trip', async () => {
    await pressButton('Back');

    await pressButton('Cancel trip');
    await pressButton('Yes, cancel');

    expect(reminders.notification.time).toEqual(new Date(LATER));
  });

  it('ends with the trip', async () => {
    await relaunchApp(services);

    await pressButton('Finish');
    await pressButton('Save trip');

    expect(reminders.notification).toBeUndefined();
  });

  it('is forgotten once its notification is dismissed', async () => {
    services.clock.advanceMinutes(7 * 24 * 60);
    reminders.notification = undefined;

    await relaunchApp(services, {stack: [{name: 'Share'}]});

    expect(
      screen.getByRole('button', {name: /^Reminders, /}),
    ).toHaveTextContent(/Off/);
  });

  it('opens the list when its notification is pressed', async () => {
    await pressButton('Back');
    await openDrawerScreen('History');

    await act(() => reminders.pressNotification());

    expect(screen.getByRole('heading', {name: 'My list'})).toBeVisible();
  });
});
