import { act, screen, waitFor } from '@testing-library/react-native';

import { APP_LINKS } from '../../src/constants/app';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { renderApp } from '../support/renderApp';
import { renderConnected, renderWithServer } from '../support/sessionFixtures';

jest.useFakeTimers();

const getMode = ({ nativeCore }) => nativeCore.session.getSnapshot().mode;

test('acceptance 12: allow mode without apps is refused', async () => {
  const { platform, press } = await renderApp();
  await press(/Control/, 'tab');
  await press('Allow only selected', 'radio');

  await press(/Control is off/, 'switch');

  expect(await screen.findByText('Select at least one app')).toBeOnTheScreen();
  expect(getMode(platform)).toBeUndefined();
});

test('the master switch is disabled while the VPN is on', async () => {
  const { press } = await renderConnected();

  await press(/Control/, 'tab');

  expect(screen.getByRole('switch', { name: /Control is off/ })).toBeDisabled();
  expect(screen.getByText(/Only one VPN can run/)).toBeOnTheScreen();
});

test('the prompt switches from the VPN to Control', async () => {
  const { press, pressInDialog } = await renderConnected();
  await press(/Control/, 'tab');
  await press('Switch to Control');

  await pressInDialog('Switch');

  expect(
    await screen.findByRole('switch', { name: /Control is on/ }),
  ).toBeChecked();
});

test.each([
  ['Switch', 'tunnel'],
  ['Cancel', 'control'],
])(
  '%s in the prompt after Connect leaves %s running',
  async (answer, expectedMode) => {
    const { platform, dispatch, press, pressInDialog } =
      await renderWithServer();
    await dispatch(startSession('control'));
    await press('Connect');

    await pressInDialog(answer);

    await waitFor(() => expect(getMode(platform)).toBe(expectedMode));
  },
);

test('the link of the tile opens the switch prompt while Control runs', async () => {
  const { platform, dispatch, unmount } = await renderWithServer();
  await dispatch(startSession('control'));
  unmount();
  platform.system.getInitialUrl = async () => APP_LINKS.switchToVpn;

  await renderApp({ platform });

  expect(await screen.findByText('Switch to the VPN?')).toBeOnTheScreen();
});

test('Auto-fastest shows the provider that the core chose', async () => {
  const { platform, dispatch, press } = await renderApp();
  await press(/Control/, 'tab');
  await press(/DNS provider/);
  await press('Auto-fastest', 'radio');
  await dispatch(startSession('control'));

  act(() =>
    platform.nativeCore.session.update({
      resolver: { id: 'quad9', isEncrypted: true },
    }),
  );

  expect(screen.getByText('Auto-fastest: Quad9')).toBeOnTheScreen();
});

test('a custom resolver that does not answer is not saved', async () => {
  const { press, enterText, store } = await renderApp({
    options: { isOffline: true },
  });
  await press(/Control/, 'tab');
  await press(/DNS provider/);
  await press('Custom IP/DoH', 'radio');
  await enterText('IP addresses or a DoH URL', '192.0.2.53');

  await press('Save');

  expect(await screen.findByText(/resolver didn’t answer/)).toBeOnTheScreen();
  expect(store.getState().settings.control.dnsProvider).toBe('cloudflare');
});

test('strict Private DNS is named as overriding the provider', async () => {
  const { press } = await renderApp({
    options: { privateDnsName: 'dns.example.net' },
  });

  await press(/Control/, 'tab');

  expect(screen.getByText(/\(dns.example.net\) overrides/)).toBeOnTheScreen();
});

async function renderRunningControl(settings = {}) {
  const app = await renderApp();
  await app.dispatch(updateSettings('control', settings));
  await app.dispatch(startSession('control'));
  await app.press(/Control/, 'tab');
  return app;
}

test('Control says that there is no network', async () => {
  const { simulation } = await renderRunningControl({ dnsProvider: 'auto' });

  act(() => simulation.setOptions({ isOffline: true }));

  expect(screen.getByText('No internet connection')).toBeOnTheScreen();
});

test('the Control tab says that Android revoked Control', async () => {
  const { platform } = await renderRunningControl();
  const { session } = platform.nativeCore;

  await act(async () => {
    session.stop();
    session.update({ isRevoked: true });
  });

  expect(screen.getByText(/Android turned this VPN off/)).toBeOnTheScreen();
});

test('the notice of a revocation can be dismissed', async () => {
  const { platform, press } = await renderApp();
  await act(async () =>
    platform.nativeCore.session.update({ isRevoked: true }),
  );

  await press('Dismiss');

  expect(screen.queryByText(/Android turned this VPN off/)).toBeNull();
});

test('an empty allow list from always-on or a restore asks for an app', async () => {
  await renderRunningControl({ appMode: 'allow' });

  expect(screen.getByText('Select at least one app')).toBeOnTheScreen();
});

test('a running mode changes only after Save, and starts from its own list', async () => {
  const { press, store } = await renderRunningControl({
    appMode: 'block',
    apps: ['com.example.video'],
  });

  await press('Allow only selected', 'radio');

  expect(store.getState().settings.control.appMode).toBe('block');
  expect(
    await screen.findByRole('checkbox', { name: /Video/ }),
  ).not.toBeChecked();
});

test('the custom resolver sheet says that its test bypasses a running VPN', async () => {
  const { press } = await renderConnected();
  await press(/Control/, 'tab');
  await press(/DNS provider/);

  await press('Custom IP/DoH', 'radio');

  expect(screen.getByText(/resolver outside the VPN/)).toBeOnTheScreen();
});

test('a resolver that is corrected during its check is not saved, and the correction stays', async () => {
  const { press, enterText, store, simulation } = await renderApp();
  await press(/Control/, 'tab');
  await press(/DNS provider/);
  await press('Custom IP/DoH', 'radio');
  await enterText('IP addresses or a DoH URL', '192.0.2.53');
  simulation.setOptions({ delayScale: 10 });
  await press('Save');

  await enterText('IP addresses or a DoH URL', '192.0.2.54');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(store.getState().settings.control.customDns).toBe('');
  expect(screen.getByDisplayValue('192.0.2.54')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
