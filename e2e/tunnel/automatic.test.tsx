import { screen, waitFor } from '@testing-library/react-native';

import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectAllServers } from '../../src/selectors/serverSelectors';
import { setUpFixture } from '../jest/fixture';
import { renderOnPhone } from '../jest/renderOnPhone';
import {
  ADDRESSES,
  getExitAddress,
  serveHttp,
  startVpnServer,
} from '../support';

const fixture = setUpFixture();

const SILENT_LINKS = Array.from(
  { length: 59 },
  (_, index) =>
    `trojan://password@${ADDRESSES.unreachable.ipv4}:${1000 + index}#silent-${index}`,
);

async function renderWithSubscription(links) {
  const { url } = await serveHttp(fixture.network, (_request, response) =>
    response.end(links.join('\n')),
  );
  const app = await renderOnPhone(fixture);
  await app.dispatch(addSubscription({ url, name: '' }));
  return app;
}

test('Connect finds the one working server among 60, and VPN home names it', async () => {
  const { link, server } = await startVpnServer(fixture.network, 'vless');
  const app = await renderWithSubscription([...SILENT_LINKS, link]);

  await app.press('Connect');

  await screen.findByText('Connected');
  expect(screen.getByText(server.name)).toBeOnTheScreen();
  expect(await getExitAddress(fixture.phone.apps.browser)).toBe(
    ADDRESSES.server.ipv4,
  );
});

test('the tile races the group without JavaScript', async () => {
  const { link, server } = await startVpnServer(fixture.network, 'trojan');
  const saveStartProfile = jest.spyOn(
    fixture.phone.nativeCore,
    'saveStartProfile',
  );
  const app = await renderWithSubscription([...SILENT_LINKS, link]);
  await waitFor(() =>
    expect(saveStartProfile.mock.lastCall[0]).toContain(server.name),
  );
  await saveStartProfile.mock.results.at(-1).value;
  app.unmount();

  await fixture.phone.connectWithoutApp('tile');

  expect(fixture.phone.systemStatus.notification.body).toBe(server.name);
});

test('one confirmation pins every SSH server of a subscription', async () => {
  const sshServers = await Promise.all(
    ['ssh', 'ssh', 'ssh'].map(protocol =>
      startVpnServer(fixture.network, protocol),
    ),
  );
  const app = await renderWithSubscription(sshServers.map(({ link }) => link));
  const listHostKeys = servers =>
    servers.map(server => server.confirmedHostKey);

  await app.press('Connect');
  await app.press(/Also trust the other servers/, 'switch');
  await app.pressInDialog('Trust and connect');

  await screen.findByText('All servers are trusted');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(listHostKeys(selectAllServers(app.store.getState()))).toEqual(
    listHostKeys(sshServers.map(({ server }) => server)),
  );
});
