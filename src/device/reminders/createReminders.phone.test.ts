import { phone, PLATFORMS } from '../../../testing/phone/phone';
import type { Reminders } from './reminders';

const HOUR = 3_600_000;
const NOW = Date.now();
const { notifications } = phone;
const inHours = (...hours: number[]) =>
  hours.map(hour => ({ at: NOW + hour * HOUR, title: `Hour ${hour}`, body: 'Reviews are ready.' }));
const settle = () => new Promise(resolve => setImmediate(resolve));

beforeEach(phone.wipe);

describe.each(PLATFORMS)('on %s', platform => {
  let reminders: Reminders;

  beforeEach(() => {
    reminders = phone.launch(platform).reminders;
  });

  async function showOne() {
    await reminders.requestPermission();
    await reminders.schedule(inHours(1, 5));
    notifications.deliverUntil(NOW + HOUR);
  }

  test.each(['granted', 'denied'] as const)('permission can be %s', async answer => {
    notifications.answer = answer;
    expect(await reminders.isPermitted()).toBe(false);
    expect(await reminders.requestPermission()).toBe(answer === 'granted');
    expect(await reminders.isPermitted()).toBe(answer === 'granted');
  });

  test('the newest plan replaces the others, even those still being written', async () => {
    await Promise.all([reminders.schedule(inHours(1, 2, 3)), reminders.schedule(inHours(4, 5))]);
    expect(notifications.scheduled).toMatchObject(inHours(4, 5));
  });

  test('a time that has passed is left out', async () => {
    await reminders.schedule(inHours(-1, 0, 1));
    expect(notifications.scheduled).toMatchObject(inHours(1));
  });

  test('a plan that fails does not block the next', async () => {
    jest
      .spyOn(notifications.native, 'cancelDisplayedNotifications')
      .mockRejectedValueOnce(new Error('Busy'));
    await expect(reminders.schedule(inHours(1))).rejects.toThrow('Busy');
    await reminders.schedule(inHours(2));
    expect(notifications.scheduled).toMatchObject(inHours(2));
  });

  test('an app that is ended while it writes a plan keeps the rest of the old one', async () => {
    await reminders.schedule(inHours(1, 2, 3));
    const { createTriggerNotification } = notifications.native;
    jest
      .spyOn(notifications.native, 'createTriggerNotification')
      .mockImplementationOnce(createTriggerNotification)
      .mockReturnValueOnce(new Promise(() => {}));
    void reminders.schedule(inHours(1, 2, 4));
    await settle();
    expect(notifications.scheduled).toMatchObject(inHours(1, 2, 3));
  });

  test('a tap on a later plan’s reminder is heard too', async () => {
    const listener = jest.fn();
    const stop = reminders.onOpened(listener);
    await reminders.requestPermission();
    for (const hour of [1, 2]) {
      await reminders.schedule(inHours(hour));
      notifications.deliverUntil(NOW + hour * HOUR);
      notifications.tap();
      await settle();
    }
    stop();
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('clearing empties the schedule and the tray', async () => {
    await showOne();
    expect(notifications.tray).toHaveLength(1);
    await reminders.clear();
    expect([notifications.scheduled, notifications.tray]).toEqual([[], []]);
  });

  test('a tap is heard once, and not again when the app is mounted anew', async () => {
    const listener = jest.fn();
    const stop = reminders.onOpened(listener);
    await showOne();
    notifications.tap();
    await settle();
    stop();
    phone.launch(platform).reminders.onOpened(listener);
    await settle();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the tap that launched the app waits for a listener', async () => {
    await showOne();
    notifications.tap();
    await settle();
    const [gone, listener] = [jest.fn(), jest.fn()];
    reminders.onOpened(gone)();
    reminders.onOpened(listener);
    await settle();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(gone).not.toHaveBeenCalled();
  });
});

test('on Android each reminder leaves the tray as the next arrives, and the last stays', async () => {
  const { reminders } = phone.launch('android');
  await reminders.requestPermission();
  await reminders.schedule(inHours(3, 1));
  notifications.deliverUntil(NOW + 2 * HOUR);
  expect(notifications.tray).toMatchObject(inHours(1));
  notifications.deliverUntil(NOW + 99 * HOUR);
  expect(notifications.tray).toMatchObject(inHours(3));
});

test('on Android the alarms are inexact, which needs no special permission', async () => {
  await phone.launch('android').reminders.schedule(inHours(1));
  const { AlarmType } = require('react-native-notify-kit');
  expect(notifications.scheduled[0]!.trigger.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});

test('on Android a channel that is turned off counts as no permission', async () => {
  notifications.permission = 'granted';
  notifications.channelBlocked = true;
  expect(await phone.launch('android').reminders.isPermitted()).toBe(false);
});

test('each platform opens its own settings', async () => {
  await phone.launch('ios').reminders.openSystemSettings();
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  await phone.launch('android').reminders.openSystemSettings();
  expect(notifications.settingsOpened).toBe(true);
});
