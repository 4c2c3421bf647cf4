import { connectToNewServer, setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  createTunnelProfile,
  getExitAddress,
  NO_LEAKS,
  startBackgroundTraffic,
  startLeakCounter,
  startVpnServer,
  SYSTEM_TEXT,
  TCP_ECHO_TARGET,
} from '../support';

const fixture = setUpFixture();

function silenceServer({ server }) {
  return fixture.network.hosts.server.addFirewallRules('input', [
    `tcp dport ${server.port} drop`,
  ]);
}

function waitForFailover() {
  startBackgroundTraffic(fixture.phone.apps.mail, [TCP_ECHO_TARGET]);
  return fixture.phone.waitForSession(
    session => session.failedServerId !== undefined,
  );
}

test.each([
  { outage: 'crashes', startOutage: vpnServer => vpnServer.stop() },
  { outage: 'goes silent', startOutage: silenceServer },
])(
  'when the server $outage, the core fails over without JavaScript and says so',
  async ({ startOutage }) => {
    const { network, phone } = fixture;
    const first = await startVpnServer(network, 'trojan');
    const second = await startVpnServer(network, 'vless', {
      hostName: 'ipv4Server',
    });
    await phone.saveStartProfile(
      createTunnelProfile(network, first.server, {
        failoverServers: [second.server],
      }),
    );
    await phone.connectWithoutApp('tile');
    const leakCounter = await startLeakCounter(network);

    await startOutage(first);

    expect(await waitForFailover()).toMatchObject({
      state: 'connected',
      activeServerId: second.server.id,
      failedServerId: first.server.id,
    });
    expect(await getExitAddress(phone.apps.browser)).toBe(
      ADDRESSES.ipv4Server.ipv4,
    );
    expect(phone.systemStatus?.notification?.body).toBe(
      `${SYSTEM_TEXT.failedOver} ${second.server.name}`,
    );
    expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
  },
);

test('failover skips better candidates that do not work', async () => {
  const [stopped, silent, rejecting, working] = await Promise.all(
    ['vmess', 'trojan', 'ssh', 'shadowsocks'].map(protocol =>
      startVpnServer(fixture.network, protocol),
    ),
  );
  await stopped.stop();
  await silenceServer(silent);
  const first = await connectToNewServer(fixture, 'trojan', {
    failoverServers: [
      stopped.server,
      silent.server,
      { ...rejecting.server, password: 'wrong' },
      working.server,
    ],
  });

  await first.stop();

  expect((await waitForFailover()).activeServerId).toBe(working.server.id);
});

test.each(['wireguard', 'anytls'])(
  'Automatic chooses a working %s server over a stopped one',
  async kind => {
    const { network, phone } = fixture;
    const stopped = await startVpnServer(network, kind);
    const { server } = await startVpnServer(network, kind);
    await stopped.stop();

    await phone.startSession(
      createTunnelProfile(network, stopped.server, {
        isAutomatic: true,
        failoverServers: [server],
      }),
    );

    const { activeServerId } = await phone.waitForState('connected');
    expect(activeServerId).toBe(server.id);
  },
);

test('Automatic leaves a server that mobile data blocks before that times out', async () => {
  const { network, phone } = fixture;
  const other = await startVpnServer(network, 'trojan', {
    hostName: 'ipv4Server',
  });
  const { server } = await connectToNewServer(fixture, 'vless');
  await phone.startSession(
    createTunnelProfile(network, server, {
      isAutomatic: true,
      failoverServers: [other.server],
    }),
  );
  await network.hosts.server.addFirewallRules('input', [
    `ip saddr ${ADDRESSES.mobile.ipv4} drop`,
    `ip6 saddr ${ADDRESSES.mobile.ipv6} drop`,
  ]);

  await phone.switchNetwork('mobile');

  expect((await waitForFailover()).activeServerId).toBe(other.server.id);
  expect(phone.sessionHistory.filter(({ failure }) => failure)).toEqual([]);
});
