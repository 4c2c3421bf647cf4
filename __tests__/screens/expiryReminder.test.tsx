import { act, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { renderConnected } from '../support/sessionFixtures';

jest.useFakeTimers();

const MINUTE_MS = 60_000;

async function connectWithTwelveMinutesLeft(renderOptions) {
  const startMs = Date.now();
  const expiresAt = new Date(startMs + 12 * MINUTE_MS).toISOString();
  const app = await renderConnected({
    server: { expiresAt },
    ...renderOptions,
  });
  const advanceTo = elapsedMs =>
    act(() => jest.advanceTimersByTime(startMs + elapsedMs - Date.now()));
  return { ...app, startMs, advanceTo };
}

test('a changed setting moves the reminder of the start profile', async () => {
  const { startMs, platform, dispatch } = await connectWithTwelveMinutesLeft();

  await dispatch(updateSettings('vpn', { reminderMinutes: 11 }));

  await waitFor(() =>
    expect(
      Object.values(platform.nativeCore.getStartProfile().tunnel.reminders),
    ).toMatchObject([{ timeMs: startMs + MINUTE_MS }]),
  );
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
