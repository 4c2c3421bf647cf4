import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';

import { createSerialQueue } from '../../lib/serialQueue';
import type { Notifications } from '../../types/platform';
import type { ExpiryReminder } from '../../types/profile';

/** The channel and notification ID, shared with ExpiryReminder.kt. */
const REMINDER_ID = 'expiry-reminder';
/** Notifee rejects a trigger time that has passed when it validates it. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** Notifee renders its text as HTML, and a server's name can contain anything. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function buildNotification(reminder: ExpiryReminder): Notification {
  const body = escapeHtml(reminder.body);
  return {
    id: REMINDER_ID,
    title: escapeHtml(reminder.title),
    body,
    android: {
      channelId: REMINDER_ID,
      smallIcon: 'ic_homeport',
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
  };
}

async function scheduleReminder(reminder: ExpiryReminder): Promise<void> {
  await notifee.cancelTriggerNotification(REMINDER_ID);
  await notifee.createChannel({
    id: REMINDER_ID,
    name: reminder.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const { android } = await notifee.getNotificationSettings();
  if (reminder.timeMs < Date.now() + MIN_TRIGGER_DELAY_MS) {
    await notifee.displayNotification(buildNotification(reminder));
    return;
  }
  await notifee.cancelDisplayedNotification(REMINDER_ID);
  await notifee.createTriggerNotification(buildNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.timeMs,
    // Without the permission, Notifee drops an exact alarm silently.
    ...(android.alarm === AndroidNotificationSetting.ENABLED && {
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    }),
  });
}

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(REMINDER_ID))
  );
}

export function createNotifications(): Notifications {
  // A cancellation must not overtake the native calls of an earlier schedule.
  const enqueueCall = createSerialQueue();
  // Notifee requires a handler for events that arrive in the background.
  notifee.onBackgroundEvent(() => Promise.resolve());
  return {
    hasPermission,
    requestPermission: () => notifee.requestPermission().then(hasPermission),
    scheduleReminder: reminder => enqueueCall(() => scheduleReminder(reminder)),
    cancelReminder: () =>
      enqueueCall(() => notifee.cancelNotification(REMINDER_ID)),
  };
}
