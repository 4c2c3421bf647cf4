import { connectToNewServer, setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  APPS,
  createTunnelProfile,
  DEBIAN_PROTOCOLS,
  DESTINATION_PORTS,
  FAMILIES,
  formatCurlCommand,
  formatEndpoint,
  formatTarget,
  formatUdpClientCommand,
  getTcpPeerAddress,
  type LeakCounter,
  NO_LEAKS,
  startBackgroundTraffic,
  startHysteria2Server,
  startLeakCounter,
  startRealityServer,
  startVpnServer,
} from '../support';

const { destination, resolver, lan } = ADDRESSES;

/** Every protocol carries these. SSH has no other UDP. */
const ANSWERED_TARGETS = FAMILIES.flatMap(family => [
  formatTarget('tcp', destination[family]),
  formatTarget('dns', resolver[family]),
]);

const TARGETS = [
  ...ANSWERED_TARGETS,
  ...FAMILIES.map(family => formatTarget('udp', destination[family])),
  formatTarget('dns', lan.router),
];

const fixture = setUpFixture();
let leakCounter: LeakCounter;

beforeEach(async () => {
  leakCounter = await startLeakCounter(fixture.network);
});

/** Runs TCP, UDP and DNS over both families, on new and on long-lived sockets. */
function startTraffic() {
  const { apps, vpn } = fixture.phone;
  const tunnelDnsTargets = (vpn?.config.dnsServers ?? []).map(address =>
    formatTarget('dns', address),
  );
  const traffic = startBackgroundTraffic(apps.browser, [
    ...TARGETS,
    ...tunnelDnsTargets,
  ]);
  // A datagram every millisecond or two reveals even a brief gap in the routes.
  apps.game.spawn(
    formatUdpClientCommand(
      FAMILIES.map(family =>
        formatEndpoint(destination[family], DESTINATION_PORTS.echo),
      ),
      { count: 100_000, intervalMs: 2, timeoutMs: 1 },
    ),
  );
  apps.browser.spawn(
    formatCurlCommand(
      '--limit-rate',
      '100k',
      '-o',
      '/dev/null',
      `http://${destination.ipv4}/download?bytes=100000000`,
    ),
  );
  return {
    waitForRequests: () => traffic.waitForRounds(5),
    waitForResponses: () =>
      Promise.all(
        [...ANSWERED_TARGETS, ...tunnelDnsTargets].map(target =>
          traffic.waitForExchange(target),
        ),
      ),
  };
}

describe('the leak counter', () => {
  test('detects the leak when the core is killed without the kill switch', async () => {
    await connectToNewServer(fixture, 'trojan');
    const traffic = startTraffic();
    await traffic.waitForResponses();

    await fixture.phone.killProcess();
    await traffic.waitForRequests();

    const leaks = await leakCounter.getLeaks();
    expect(leaks.appPacketCount).toBeGreaterThan(0);
    expect(leaks.queriedNames).not.toEqual([]);
  });

  test("detects a direct request under Homeport's own UID", async () => {
    await getTcpPeerAddress(fixture.phone.apps.homeport, destination.ipv4);

    const leaks = await leakCounter.getLeaks();
    expect(leaks.otherPacketCount).toBeGreaterThan(0);
  });
});

describe.each(DEBIAN_PROTOCOLS)('with %s, nothing leaks', protocol => {
  async function connectWithTraffic(settings = {}) {
    const vpnServer = await connectToNewServer(fixture, protocol, settings);
    const traffic = startTraffic();
    await traffic.waitForResponses();
    return { ...fixture, vpnServer, traffic };
  }

  test('during a failed first connect', async () => {
    const { network, phone } = fixture;
    const vpnServer = await startVpnServer(network, protocol);
    await vpnServer.stop();

    await phone.startSession(createTunnelProfile(network, vpnServer.server));
    const traffic = startTraffic();
    await phone.waitForState('reconnecting');
    await traffic.waitForRequests();

    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });

  test('across a server switch', async () => {
    const { network, phone, traffic } = await connectWithTraffic();
    const { server } = await startVpnServer(network, protocol);

    await phone.connect(createTunnelProfile(network, server));
    await traffic.waitForResponses();

    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });

  test('across a settings change that replaces the TUN', async () => {
    const { network, phone, vpnServer, traffic } = await connectWithTraffic();
    const firstTunName = phone.vpn?.name;

    await phone.connect(
      createTunnelProfile(network, vpnServer.server, {
        lanBypass: true,
        splitMode: 'exclude',
        splitApps: [APPS.mail.packageName],
        resolvers: [network.resolver.doh],
      }),
    );
    await traffic.waitForResponses();

    expect(phone.vpn?.name).not.toBe(firstTunName);
    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });

  test('across a crash and restart of the server', async () => {
    const { phone, vpnServer, traffic } = await connectWithTraffic();

    await vpnServer.stop();
    await phone.waitForState('reconnecting');
    await traffic.waitForRequests();
    await vpnServer.start();
    await traffic.waitForResponses();

    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });

  test('across a network change', async () => {
    const { phone, traffic } = await connectWithTraffic();

    await phone.switchNetwork('mobile');
    await traffic.waitForResponses();

    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });

  test('in the state error', async () => {
    const { phone, vpnServer, traffic } = await connectWithTraffic({
      autoReconnect: false,
    });

    await vpnServer.stop();
    await phone.waitForState('error');
    await traffic.waitForRequests();

    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });

  test('under the kill switch when the core is killed', async () => {
    await fixture.phone.setLockdown(true);
    const { phone, traffic } = await connectWithTraffic();

    await phone.killProcess();
    await traffic.waitForRequests();

    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  });
});

test.each([
  { name: 'REALITY', startServer: startRealityServer },
  { name: 'Hysteria2', startServer: startHysteria2Server },
])(
  'with $name, nothing leaks across a network change',
  async ({ startServer }) => {
    const { network, phone } = fixture;
    const { server } = await startServer(network);
    await phone.connect(createTunnelProfile(network, server));
    const traffic = startTraffic();
    await traffic.waitForResponses();

    await phone.switchNetwork('mobile');
    await traffic.waitForResponses();

    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  },
);
