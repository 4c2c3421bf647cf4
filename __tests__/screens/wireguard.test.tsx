import { screen } from '@testing-library/react-native';

import { selectServer } from '../../src/reducers/servers/selectionThunks';
import {
  addServer,
  updateServer,
} from '../../src/reducers/servers/serverThunks';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { selectProfileServers } from '../../src/selectors/groupSelectors';
import { openTool } from '../support/openTool';
import { renderApp } from '../support/renderApp';
import { spyOnProfile, TROJAN_SERVER } from '../support/sessionFixtures';

jest.useFakeTimers();

const FULL_TUNNEL = {
  protocol: 'wireguard',
  name: 'Home',
  host: 'home.example.com',
  port: 51820,
  privateKey: Buffer.alloc(32, 1).toString('base64'),
  publicKey: Buffer.alloc(32, 2).toString('base64'),
  localAddresses: '10.8.0.2/32',
};
const HOME_ONLY = { ...FULL_TUNNEL, allowedIps: '192.168.7.0/24' };
const QUESTION = 'Let other traffic go outside the VPN?';

async function renderWithServer(config, renderOptions = {}) {
  const app = await renderApp(renderOptions);
  return { ...app, server: await app.dispatch(addServer(config)) };
}

async function renderConnected(config) {
  const app = await renderWithServer(config);
  const getProfile = spyOnProfile(app.platform);
  await app.press('Connect');
  if (config === HOME_ONLY) {
    await app.pressInDialog('Allow other traffic');
  }
  await screen.findByText('Connected');
  return { ...app, getProfile };
}

async function listFailoverNames(selectedConfig, otherConfig) {
  const { dispatch, store, server } = await renderWithServer(selectedConfig);
  await dispatch(addServer({ ...otherConfig, name: 'Other' }));
  await dispatch(selectServer(server.id));
  await dispatch(updateSettings('vpn', { failover: true }));
  return selectProfileServers(store.getState()).failoverServers.map(
    ({ name }) => name,
  );
}

test('a confirmed home-only server starts, and Home lists what it covers', async () => {
  const { getProfile } = await renderConnected(HOME_ONLY);

  expect(getProfile().tunnel.server.confirmedAllowedIps).toBe('192.168.7.0/24');
  expect(
    screen.getByText(/192\.168\.7\.0\/24.*uses your network directly/s),
  ).toBeOnTheScreen();
});

test('a declined home-only server does not start', async () => {
  const app = await renderWithServer(HOME_ONLY);
  const startCore = jest.spyOn(app.platform.nativeCore, 'startSession');

  await app.press('Connect');
  await app.pressInDialog('Cancel');

  expect(startCore).not.toHaveBeenCalled();
});

test('a change of AllowedIPs needs a new confirmation', async () => {
  const app = await renderConnected(HOME_ONLY);
  await app.press('Disconnect');
  await app.dispatch(
    updateServer(app.server.id, { ...HOME_ONLY, allowedIps: '10.0.0.0/8' }),
  );

  await app.press('Connect');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('Home says that an unconfirmed home-only server blocks the rest', async () => {
  const app = await renderWithServer(HOME_ONLY);

  await app.dispatch(startSession('tunnel'));

  expect(
    await screen.findByText(/Everything else is blocked/),
  ).toBeOnTheScreen();
});

test('failover includes WireGuard, and neither reaches nor leaves a home-only server', async () => {
  expect(await listFailoverNames(TROJAN_SERVER, FULL_TUNNEL)).toEqual([
    'Other',
  ]);
  expect(await listFailoverNames(TROJAN_SERVER, HOME_ONLY)).toEqual([]);
  expect(await listFailoverNames(HOME_ONLY, TROJAN_SERVER)).toEqual([]);
});

test.each([
  { tool: 'Ping', config: FULL_TUNNEL, expectedRoute: 'tunnel' },
  { tool: 'Ping', config: TROJAN_SERVER, expectedRoute: 'direct' },
  { tool: 'SSL Check', config: HOME_ONLY, expectedRoute: 'direct' },
])(
  '$tool takes the route $expectedRoute with $config.protocol and AllowedIPs $config.allowedIps',
  async ({ tool, config, expectedRoute }) => {
    const app = await openTool(await renderConnected(config), tool);
    const startProbe = jest.spyOn(app.platform.nativeCore, 'startProbe');

    await app.runOnHost('example.com');

    expect(JSON.parse(startProbe.mock.lastCall[1]).route).toBe(expectedRoute);
  },
);

test('a silent WireGuard server names the keys as a possible cause', async () => {
  const failure = { code: 'timeout', stage: 'port' };
  const app = await renderWithServer(FULL_TUNNEL, { options: { failure } });

  await app.press('Connect');

  expect(await screen.findByText(/when a key is wrong/)).toBeOnTheScreen();
});
