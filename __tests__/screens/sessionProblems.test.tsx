import { act, screen } from '@testing-library/react-native';

import { SAMPLE_SUBSCRIPTION_URL } from '../../dev/fakes/fakeHttp';
import { selectServer } from '../../src/reducers/servers/selectionThunks';
import { addServer } from '../../src/reducers/servers/serverThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { renderApp } from '../support/renderApp';
import {
  renderConnected,
  renderWithServer,
  TROJAN_SERVER,
} from '../support/sessionFixtures';

jest.useFakeTimers();

test('a switch that the core did not receive still shows the active server', async () => {
  const { platform, dispatch } = await renderConnected();
  const { id } = await dispatch(addServer({ ...TROJAN_SERVER, name: 'Riga' }));
  jest
    .spyOn(platform.nativeCore, 'startSession')
    .mockRejectedValue(new Error('service is not bound'));

  await dispatch(selectServer(id));

  expect(screen.getByText('Oslo')).toBeOnTheScreen();
  expect(screen.queryByText(/no longer in your list/)).toBeNull();
});

test('VPN settings says that changes wait while the active server is removed', async () => {
  const { platform, press } = await renderConnected();
  await press('VPN settings');

  await act(async () =>
    platform.nativeCore.session.update({ activeServerId: 'removed' }),
  );

  expect(screen.getByText(/Changed settings apply only/)).toBeOnTheScreen();
});

test('an error without a TUN says that apps are outside the VPN', async () => {
  const { press } = await renderWithServer({
    options: { failure: { code: 'tun_failed' } },
  });

  await press('Connect');
  await screen.findByText('Error');

  expect(
    screen.getByText('Your apps are not using the VPN.'),
  ).toBeOnTheScreen();
});

test.each([
  ['no_installed_app', 'Open settings', 'Split tunneling'],
  ['tunnel_dns_failed', 'Open settings', 'Tunnel DNS'],
  ['server_offline', 'Choose a server', 'Test all'],
  ['connection_lost', 'Choose a server', 'Test all'],
  ['login_rejected', 'Edit server', 'Credentials'],
])('the details of %s offer %s', async (code, action, expectedText) => {
  const { press, user } = await renderWithServer({
    options: { failure: { code } },
  });
  await press('Connect');
  await press('Details');

  await user.press(screen.getByRole('button', { name: action }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the details of a missing network open the network settings', async () => {
  const { platform, press, user } = await renderWithServer({
    options: { isOffline: true },
  });
  const openSettings = jest.spyOn(platform.system, 'openSettings');
  await press('Connect');
  await press('Details');

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledWith('network');
});

test.each([
  ['plan_expired', 'Open subscription', 'Last refresh'],
  ['no_response', 'Open subscription', 'Last refresh'],
  ['timeout', 'Choose a server', 'Test all'],
])(
  "the details of %s offer %s for a provider's server",
  async (code, action, expectedText) => {
    const { store, press, user } = await renderApp({
      options: { failure: { code } },
    });
    store.dispatch(addSubscription({ url: SAMPLE_SUBSCRIPTION_URL, name: '' }));
    await screen.findByText('Automatic');
    await press('Connect');
    await press('Details');

    await user.press(screen.getByRole('button', { name: action }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
