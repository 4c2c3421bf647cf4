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
  HOSTNAMES,
  type LeakCounter,
  NO_LEAKS,
  startBackgroundTraffic,
  startFilter,
  startHysteria2Server,
  startLeakCounter,
  startRealityServer,
  startSshBehindHttpProxy,
  startSshBehindWebSocket,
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

const PROTOCOLS = [...DEBIAN_PROTOCOLS, 'wireguard', 'anytls'];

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

describe.each(PROTOCOLS)('with %s, nothing leaks', protocol => {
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
    await phone.waitForSession(({ failure }) => Boolean(failure));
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
  { name: 'SSH over WebSocket', startServer: startSshBehindWebSocket },
  { name: 'SSH through a proxy', startServer: startSshBehindHttpProxy },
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

test("during a search, only the server's name leaves, over DoH", async () => {
  const { network, phone } = fixture;
  const { server } = await startVpnServer(network, 'vless');
  const name = HOSTNAMES.server;
  const dns = { name, forgedAddress: ADDRESSES.ipv4Server.ipv4 };
  const serverName = { name, action: 'reset', reassembly: 'records' } as const;
  await startFilter(network, { dns, serverName });
  const searchLeakCounter = await startLeakCounter(
    network,
    [`ip daddr ${resolver.ipv4}`, `ip6 daddr ${resolver.ipv6}`].map(
      match => `${match} tcp dport 443`,
    ),
  );

  await phone.startSession(
    createTunnelProfile(network, server, { resolvers: [network.resolver.doh] }),
  );
  const traffic = startTraffic();
  await phone.waitForSession(({ failure }) => failure !== undefined);
  const namesSentOutside = new Set(network.resolver.getQueriedNames());
  await network.setLinkConditions({});
  await traffic.waitForResponses();

  expect([...namesSentOutside]).toEqual([name]);
  expect(await searchLeakCounter.getLeaks()).toEqual(NO_LEAKS);
});
