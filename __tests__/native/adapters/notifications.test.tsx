import { reactNativeModules } from '../support/nativeModules';

import { AlarmType } from '@notifee/react-native';

import { createNotifications } from '../../../src/services/device/notifications';

const native = reactNativeModules.NotifeeApiModule;
const notifications = createNotifications();
const REMINDER = {
  timeMs: Date.now() + 3_600_000,
  title: 'Expires soon',
  body: 'Oslo',
  channelName: 'Reminder',
};

test('a reminder uses the default trigger without the alarm permission', async () => {
  await notifications.scheduleReminder(REMINDER);

  const [, trigger] = native.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBe(REMINDER.timeMs);
  expect(trigger.alarmManager).toBeUndefined();
});

test('a reminder uses an exact alarm with the alarm permission', async () => {
  native.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm: 1 },
  });

  await notifications.scheduleReminder(REMINDER);

  const [, trigger] = native.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager).toEqual({
    type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  });
});

test('a due reminder shows at once', async () => {
  await notifications.scheduleReminder({ ...REMINDER, timeMs: Date.now() });

  expect(native.displayNotification).toHaveBeenCalledTimes(1);
  expect(native.createTriggerNotification).not.toHaveBeenCalled();
});

test('markup in a server name stays text', async () => {
  await notifications.scheduleReminder({ ...REMINDER, body: '<b>R&D' });

  const [notification] = native.createTriggerNotification.mock.lastCall;
  expect(notification.body).toBe('&lt;b>R&amp;D');
});

test('a cancellation waits for the schedule before it', async () => {
  await Promise.all([
    notifications.scheduleReminder(REMINDER),
    notifications.cancelReminder(),
  ]);

  expect(
    native.cancelAllNotificationsWithIds.mock.invocationCallOrder.at(-1),
  ).toBeGreaterThan(
    native.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

test('a blocked reminder channel counts as a denied permission', async () => {
  native.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifications.hasPermission()).toBe(false);
});
