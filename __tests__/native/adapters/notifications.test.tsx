import { reactNativeModules } from '../support/nativeModules';

import { createNotifications } from '../../../src/services/device/notifications';

const native = reactNativeModules.NotifeeApiModule;
const notifications = createNotifications();

test.each([
  [-1, true],
  [0, false],
  [1, true],
])(
  'the alarm setting %i gives hasExactAlarmPermission %s',
  async (alarm, expected) => {
    native.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm },
    });

    expect(await notifications.hasExactAlarmPermission()).toBe(expected);
  },
);

test('a blocked reminder channel counts as a denied permission', async () => {
  native.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifications.hasPermission()).toBe(false);
});
