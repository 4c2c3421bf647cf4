import { setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  createTunnelProfile,
  FAMILIES,
  formatCurlCommand,
  formatTarget,
  getTcpPeerAddress,
  getUdpPeerAddress,
  lookUpRecords,
  NO_LEAKS,
  startBackgroundTraffic,
  startLeakCounter,
  startVpnServer,
} from '../support';
import {
  formatRulesBlob,
  LOCAL_SITE,
  LOCAL_SITE_RECORDS,
  startLocalSite,
  storeRules,
} from '../support/routing';

const { destination, secondDestination, server, wifi, lan } = ADDRESSES;
const GAME_HOSTNAME = 'game.example.net';
const RULES_BLOB = formatRulesBlob({
  countries: ['IR'],
  rules: [
    { route: 'direct', target: GAME_HOSTNAME },
    { route: 'block', target: 'ads.example.com' },
  ],
});

const fixture = setUpFixture({
  dnsRecords: [
    ...LOCAL_SITE_RECORDS,
    `${GAME_HOSTNAME}. A ${secondDestination.ipv4}`,
  ],
});

function listEchoTargets(addresses) {
  return FAMILIES.flatMap(family => [
    formatTarget('tcp', addresses[family]),
    formatTarget('udp', addresses[family]),
  ]);
}

/** Its leak counter allows the flows to LOCAL_SITE, except DNS. */
async function connectWithRules() {
  const { network, phone } = fixture;
  const [vpnServer, leakCounter] = await Promise.all([
    startVpnServer(network, 'trojan'),
    startLeakCounter(network, [
      `ip daddr ${LOCAL_SITE.ipv4} th dport != 53`,
      `ip6 daddr ${LOCAL_SITE.ipv6} th dport != 53`,
    ]),
    startLocalSite(network),
  ]);
  const profile = createTunnelProfile(network, vpnServer.server);
  await phone.connect(await storeRules(phone, profile, RULES_BLOB));
  return { phone, browser: phone.apps.browser, vpnServer, leakCounter };
}

test('across a server crash and a network change, only the local site goes direct', async () => {
  const { phone, browser, vpnServer, leakCounter } = await connectWithRules();
  const directTargets = listEchoTargets(LOCAL_SITE);
  const tunneledTargets = [
    ...listEchoTargets(destination),
    formatTarget('dns', phone.vpn.config.dnsServers[0]),
  ];
  const traffic = startBackgroundTraffic(browser, [
    ...directTargets,
    ...tunneledTargets,
    formatTarget('dns', LOCAL_SITE.ipv4),
    formatTarget('dns', lan.router),
  ]);
  const waitForResponses = targets =>
    Promise.all(targets.map(target => traffic.waitForExchange(target)));
  await waitForResponses([...directTargets, ...tunneledTargets]);

  await vpnServer.stop();
  await phone.waitForState('reconnecting');
  await waitForResponses(directTargets);
  await vpnServer.start();
  await phone.switchNetwork('mobile');
  await waitForResponses([...directTargets, ...tunneledTargets]);

  expect(await leakCounter.getLeaks()).toEqual(NO_LEAKS);
});

test('a direct name resolves and loads while the server is down', async () => {
  const { browser, vpnServer } = await connectWithRules();

  await vpnServer.stop();

  expect(await getTcpPeerAddress(browser, GAME_HOSTNAME)).toBe(wifi.ipv4);
  expect(await getUdpPeerAddress(browser, secondDestination.ipv4)).toBe(
    wifi.ipv4,
  );
});

test("the network's resolver is asked for the direct names only", async () => {
  const { browser, leakCounter } = await connectWithRules();
  const names = ['ir.example.com', 'ads.example.com', LOCAL_SITE.hostname];

  for (const name of [...names, 'example.ir']) {
    await lookUpRecords(browser, name);
  }

  expect(await leakCounter.getLeaks()).toEqual({
    ...NO_LEAKS,
    queriedNames: ['example.ir'],
  });
});

test('an SNI or Host that names a direct site does not take a foreign address direct', async () => {
  const { browser, leakCounter } = await connectWithRules();

  for (const scheme of ['https', 'http']) {
    const peerAddress = await browser.run(
      formatCurlCommand(
        ...['--insecure', '--connect-to', `::${destination.ipv4}:`],
        `${scheme}://${GAME_HOSTNAME}/peer`,
      ),
    );

    expect(peerAddress).toBe(server.ipv4);
  }
  expect(await leakCounter.getLeaks()).toMatchObject({
    appPacketCount: 0,
    otherPacketCount: 0,
  });
});
