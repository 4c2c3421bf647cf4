import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';

import type { Notifications } from '../../types/platform';

/** The channel ID, shared with ExpiryReminder.kt. */
const REMINDER_ID = 'expiry-reminder';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(REMINDER_ID))
  );
}

async function hasExactAlarmPermission(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createNotifications(): Notifications {
  // Notifee requires a handler for events that arrive in the background.
  notifee.onBackgroundEvent(() => Promise.resolve());
  return {
    hasPermission,
    requestPermission: () => notifee.requestPermission().then(hasPermission),
    hasExactAlarmPermission,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}
