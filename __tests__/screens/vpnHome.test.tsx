import { act, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import * as appTextModule from '../../src/components/AppText';
import { addServer } from '../../src/reducers/servers/serverThunks';
import { setStatistics } from '../../src/reducers/session/sessionSlice';
import { renderApp } from '../support/renderApp';
import {
  renderConnected,
  renderWithServer,
  TROJAN_SERVER,
} from '../support/sessionFixtures';

jest.useFakeTimers();

const TIMEOUT = { code: 'timeout', stage: 'port' };
const LOGIN_REJECTED = { code: 'login_rejected', stage: 'login' };

test('acceptance 1: a fresh install shows the empty prompt and disables Connect', async () => {
  await renderApp();

  expect(screen.getByText('No servers yet. Add one you own')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
});

test('acceptance 3: denied consent stays Disconnected and shows the message', async () => {
  const { press } = await renderWithServer({
    options: { isConsentDenied: true },
  });

  await press('Connect');

  expect(
    await screen.findByText('VPN permission is needed to connect'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
});

test('an unanswered notification prompt does not delay connecting', async () => {
  const { platform, press } = await renderWithServer();
  platform.notifications.requestPermission = () => new Promise(() => {});

  await press('Connect');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('an error says that traffic is blocked', async () => {
  const { press } = await renderWithServer({
    options: { failure: LOGIN_REJECTED },
  });

  await press('Connect');

  expect(await screen.findByText(/Traffic is blocked/)).toBeOnTheScreen();
});

test('Retry leaves the error once the server answers', async () => {
  const { press, simulation } = await renderWithServer({
    options: { failure: LOGIN_REJECTED },
  });
  await press('Connect');
  await screen.findByText('Error');
  act(() => simulation.setOptions({ failure: null }));

  await press('Retry');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('Copy report copies the failed stage', async () => {
  const { platform, press } = await renderWithServer({
    options: { failure: TIMEOUT },
  });
  await press('Connect');
  await press('Details');

  await press('Copy report');

  expect(await platform.clipboard.getText()).toContain('stage port: failed');
});

test('a freezing network is not shown as plain Connected', async () => {
  const { platform } = await renderConnected();

  act(() =>
    platform.nativeCore.session.update({
      failure: { code: 'connection_frozen', stage: 'traffic' },
    }),
  );

  expect(screen.getByText('Connected, limited')).toBeOnTheScreen();
});

test('a new SSH server connects after its fingerprint is confirmed', async () => {
  const { press, pressInDialog } = await renderWithServer({
    server: { protocol: 'ssh', user: 'test', security: 'none' },
  });
  await press('Connect');

  await pressInDialog('Trust and connect');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('a reopened app shows the elapsed time of the running session', async () => {
  const { platform, unmount } = await renderConnected();
  unmount();
  jest.setSystemTime(Date.now() + 3_600_000);

  await renderApp({ platform });

  expect(await screen.findByText(/^01:00:0\d$/)).toBeOnTheScreen();
});

test('a failover while the app was closed is announced and adopted', async () => {
  const { platform, dispatch, unmount } = await renderConnected();
  const { session } = platform.nativeCore;
  const backup = await dispatch(
    addServer({ ...TROJAN_SERVER, name: 'Riga', port: 8443 }),
  );
  unmount();
  session.update({
    failedServerId: session.getSnapshot().activeServerId,
    activeServerId: backup.id,
  });

  await renderApp({ platform });

  expect(await screen.findByText(/switched to Riga/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(platform.nativeCore.getStartProfile().tunnel.server.id).toBe(
      backup.id,
    ),
  );
});

test('a statistics tick re-renders only the elapsed time and the traffic card', async () => {
  const appText = jest.spyOn(appTextModule, 'AppText');
  const { dispatch } = await renderConnected();
  appText.mockClear();

  await dispatch(
    setStatistics({
      elapsedMs: 61_000,
      rateIn: 2000,
      rateOut: 1000,
      bytesIn: 4000,
      bytesOut: 3000,
    }),
  );

  const renderedTexts = appText.mock.calls.map(([props]) => props.children);
  appText.mockRestore();
  expect(renderedTexts).toEqual([
    '00:01:01',
    '2 kB/s',
    'Download',
    '4 kB total',
    '1 kB/s',
    'Upload',
    '3 kB total',
  ]);
});

test('statistics stop while another tab is in front', async () => {
  const { platform, press } = await renderConnected();
  const setStatisticsEnabled = jest.spyOn(
    platform.nativeCore,
    'setStatisticsEnabled',
  );

  await press(/About/, 'tab');

  await waitFor(() =>
    expect(setStatisticsEnabled).toHaveBeenLastCalledWith(false),
  );
});

test('a start profile that cannot be stored is reported', async () => {
  const { platform, dispatch } = await renderApp();
  jest
    .spyOn(platform.nativeCore, 'saveStartProfile')
    .mockRejectedValue(new Error('keystore failure'));

  await dispatch(addServer(TROJAN_SERVER));

  expect(await screen.findByText(/Couldn’t update the tile/)).toBeOnTheScreen();
});

test('a fingerprint is set in a monospace font', async () => {
  const { press } = await renderWithServer({
    server: { protocol: 'ssh', user: 'test', security: 'none' },
  });

  await press('Connect');

  expect(await screen.findByText(/^SHA256:/)).toHaveStyle({
    fontFamily: 'monospace',
  });
});

test('the failover notice can be dismissed', async () => {
  const { platform, press } = await renderConnected({
    options: { isLockdownOn: true },
  });
  act(() => platform.nativeCore.session.update({ failedServerId: 'failed' }));
  await screen.findByText(/switched to Oslo/);

  await press('Dismiss');

  expect(screen.queryByText(/switched to Oslo/)).toBeNull();
});

test('on first launch, Add is pinned outside the scrolling content', async () => {
  await renderApp();

  const [, footer] = screen.UNSAFE_getAllByType(ScrollView);

  expect(within(footer).getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});
