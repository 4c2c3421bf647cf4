import { connectToNewServer, setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  APPS,
  createTunnelProfile,
  FAMILIES,
  formatCurlCommand,
  getEchoOutcome,
  getExitAddress,
  getUdpPeerAddress,
  openEchoSocket,
  startBackend,
  startVpnServer,
} from '../support';

const { destination, server, wifi } = ADDRESSES;
const fixture = setUpFixture();

/** Both keep the browser inside the VPN and the game outside. */
const INCLUDE_BROWSER = {
  splitMode: 'include',
  splitApps: [APPS.browser.packageName],
};
const EXCLUDE_GAME = {
  splitMode: 'exclude',
  splitApps: [APPS.game.packageName],
};

test('acceptance 6: only the included browser gets the address of the server', async () => {
  const { network, phone } = fixture;
  const backend = await startBackend(network);
  const getPublicIp = async app =>
    JSON.parse(await app.run(formatCurlCommand('-4', `${backend.url}/ip`))).ip;
  await phone.switchNetwork('mobile');

  await connectToNewServer(fixture, 'trojan', INCLUDE_BROWSER);

  expect(await getPublicIp(phone.apps.browser)).toBe(server.ipv4);
  expect(await getPublicIp(phone.apps.game)).toBe(ADDRESSES.mobile.ipv4);
});

test('excluding an app applies to the running session', async () => {
  const { network, phone } = fixture;
  const vpnServer = await connectToNewServer(fixture, 'trojan');
  expect(await getExitAddress(phone.apps.game)).toBe(server.ipv4);

  await phone.connect(
    createTunnelProfile(network, vpnServer.server, EXCLUDE_GAME),
  );

  expect(await getExitAddress(phone.apps.game)).toBe(wifi.ipv4);
  expect(await getExitAddress(phone.apps.browser)).toBe(server.ipv4);
});

test('include mode with no installed app is refused and tunnels nothing', async () => {
  const { network, phone } = fixture;
  const vpnServer = await startVpnServer(network, 'trojan');

  await phone.startSession(
    createTunnelProfile(network, vpnServer.server, {
      splitMode: 'include',
      splitApps: ['org.example.uninstalled'],
    }),
  );

  expect(await phone.getSession()).toMatchObject({
    state: 'error',
    failure: { code: 'no_installed_app' },
  });
  expect(await getExitAddress(phone.apps.browser)).toBe(wifi.ipv4);
});

describe.each([INCLUDE_BROWSER, EXCLUDE_GAME])(
  'in $splitMode mode',
  settings => {
    beforeEach(() => connectToNewServer(fixture, 'trojan', settings));

    test.each(FAMILIES)('UDP over %s is split by app', async family => {
      const { browser, game } = fixture.phone.apps;

      expect(await getUdpPeerAddress(browser, destination[family])).toBe(
        server[family],
      );
      expect(await getUdpPeerAddress(game, destination[family])).toBe(
        wifi[family],
      );
    });

    test.each(['TCP', 'UDP'])(
      'an outside app that binds to the TUN is refused over %s',
      async protocol => {
        const { apps, vpn } = fixture.phone;

        const socket = openEchoSocket(
          apps.game,
          protocol,
          destination.ipv4,
          `so-bindtodevice=${vpn?.name}`,
        );

        expect(await getEchoOutcome(socket)).toBe('Connection refused');
      },
    );
  },
);
