import { screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { renderApp } from '../support/renderApp';
import { renderConnected, spyOnProfile } from '../support/sessionFixtures';

jest.useFakeTimers();

test('LAN bypass applies to the running session', async () => {
  const { platform, press } = await renderConnected();
  const getProfile = spyOnProfile(platform);
  await press('VPN settings');

  await press(/LAN bypass/, 'switch');

  await waitFor(() => expect(getProfile().tunnel.lanBypass).toBe(true));
});

test('a changed setting does not start a session', async () => {
  const { platform, press } = await renderConnected();
  await press('Disconnect');
  await press('VPN settings');

  await press(/LAN bypass/, 'switch');

  await waitFor(() =>
    expect(platform.nativeCore.getStartProfile().tunnel.lanBypass).toBe(true),
  );
  expect(platform.nativeCore.session.getSnapshot().state).toBe('disconnected');
});

test('a failed write is shown and leaves the switch unchanged', async () => {
  const { platform, press } = await renderApp();
  jest
    .spyOn(platform.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await press('VPN settings');

  await press(/LAN bypass/, 'switch');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /LAN bypass/ })).not.toBeChecked();
});

test('include mode without an app is refused', async () => {
  const { press, store } = await renderApp();
  await press('VPN settings');
  await press('Only selected apps', 'radio');
  await screen.findByText('Browser');

  await press('Save');

  expect(screen.getByText('Select at least one app')).toBeOnTheScreen();
  expect(store.getState().settings.vpn.splitMode).toBe('off');
});

test('a searched and selected app reaches the running session', async () => {
  const { platform, press, enterText } = await renderConnected();
  const getProfile = spyOnProfile(platform);
  await press('VPN settings');
  await press('Only selected apps', 'radio');
  await enterText('Search apps', 'brow');
  await press(/Browser/, 'checkbox');

  await press('Save');

  await waitFor(() =>
    expect(getProfile().tunnel).toMatchObject({
      splitMode: 'include',
      splitApps: ['com.example.browser'],
    }),
  );
});

test('invalid tunnel DNS keeps the text and explains the format', async () => {
  const { press, enterText } = await renderApp();
  await press('VPN settings');
  await press(/Tunnel DNS/);
  await enterText('IP addresses or a DoH URL', '192.0.2');

  await press('Save');

  expect(await screen.findByText(/separated by commas/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('192.0.2')).toBeOnTheScreen();
});

test('reminder minutes accept Persian digits', async () => {
  const { press, enterText } = await renderApp();
  await press('VPN settings');
  await press(/Expiry reminder/);
  await enterText('Minutes before expiry', '۲۵');

  await press('Save');

  expect(await screen.findByText('25 minutes before')).toBeOnTheScreen();
});

test('the kill switch row shows the state that Android reports', async () => {
  const { press } = await renderConnected({ options: { isLockdownOn: true } });

  await press('VPN settings');

  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: /Kill switch/ }),
    ).toHaveTextContent(/On/),
  );
});

test('excluded apps do not become the only tunneled ones', async () => {
  const { dispatch, press, store } = await renderConnected();
  const splitApps = ['com.example.bank'];
  await dispatch(updateSettings('vpn', { splitMode: 'exclude', splitApps }));
  await press('VPN settings');

  await press('Only selected apps', 'radio');

  expect(store.getState().settings.vpn.splitMode).toBe('exclude');
  expect(
    await screen.findByRole('checkbox', { name: /Bank/ }),
  ).not.toBeChecked();
});
