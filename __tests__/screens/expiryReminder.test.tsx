import { act, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { renderConnected } from '../support/sessionFixtures';

jest.useFakeTimers();

const MINUTE_MS = 60_000;

/** Shows each scheduled reminder when Jest's clock reaches its time. */
function createTimedNotifications() {
  const shownReminders = [];
  let timer;
  const notifications = {
    hasPermission: async () => true,
    requestPermission: async () => true,
    cancelReminder: async () => clearTimeout(timer),
    scheduleReminder: async reminder => {
      clearTimeout(timer);
      timer = setTimeout(
        () => shownReminders.push(reminder),
        reminder.timeMs - Date.now(),
      );
    },
  };
  return { notifications, shownReminders };
}

async function connectWithTwelveMinutesLeft(renderOptions) {
  const startMs = Date.now();
  const expiresAt = new Date(startMs + 12 * MINUTE_MS).toISOString();
  const app = await renderConnected({
    server: { expiresAt },
    ...renderOptions,
  });
  const advanceTo = elapsedMs =>
    act(() => jest.advanceTimersByTime(startMs + elapsedMs - Date.now()));
  return { ...app, advanceTo };
}

test('acceptance 7: with 12 minutes left the notification appears 2 minutes in', async () => {
  const { notifications, shownReminders } = createTimedNotifications();
  const { advanceTo } = await connectWithTwelveMinutesLeft({
    platform: { notifications },
  });

  advanceTo(2 * MINUTE_MS - 1);
  expect(shownReminders).toEqual([]);

  advanceTo(2 * MINUTE_MS);
  expect(shownReminders).toMatchObject([
    { body: expect.stringContaining('Oslo') },
  ]);
});

test('a changed setting reschedules the reminder', async () => {
  const { notifications, shownReminders } = createTimedNotifications();
  const { advanceTo, dispatch } = await connectWithTwelveMinutesLeft({
    platform: { notifications },
  });

  await dispatch(updateSettings('vpn', { reminderMinutes: 11 }));
  advanceTo(MINUTE_MS);

  expect(shownReminders).toHaveLength(1);
});

test('a disconnect after the app was closed cancels the reminder', async () => {
  const { notifications, shownReminders } = createTimedNotifications();
  const { advanceTo, platform, unmount } = await connectWithTwelveMinutesLeft({
    platform: { notifications },
  });
  unmount();

  await platform.nativeCore.stopSession();
  advanceTo(3 * MINUTE_MS);

  expect(shownReminders).toEqual([]);
});

test('with notifications denied the reminder is a banner', async () => {
  const { advanceTo } = await connectWithTwelveMinutesLeft({
    options: { areNotificationsDenied: true },
  });
  expect(screen.queryByText(/time is running out/)).toBeNull();

  advanceTo(2.5 * MINUTE_MS);

  await waitFor(() =>
    expect(screen.getByText(/time is running out/)).toBeOnTheScreen(),
  );
});
