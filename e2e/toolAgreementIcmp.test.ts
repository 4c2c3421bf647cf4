import {
  ADDRESSES,
  createTestNetwork,
  createTunnelProfile,
  FAMILIES,
  type FirewallRules,
  type Phone,
  startBackend,
  startPhone,
  startVpnServer,
  type TestNetwork,
} from './support';
import {
  runPing,
  runTraceroute,
} from './support/toolAgreement/referencePrograms';
import {
  addRouterPath,
  type RouterPath,
  TARGET_ADDRESSES,
  TRANSIT_ADDRESSES,
} from './support/toolAgreement/routerPath';

let network: TestNetwork;
let phone: Phone;
let routerPath: RouterPath;
let backendUrl: string;
let rules: FirewallRules | undefined;

beforeAll(async () => {
  network = await createTestNetwork();
  [phone, routerPath, { url: backendUrl }] = await Promise.all([
    startPhone(network),
    addRouterPath(network),
    startBackend(network),
  ]);
});

afterEach(async () => {
  await rules?.remove();
  rules = undefined;
  await phone.nativeCore.stopSession();
});

afterAll(() => network?.close());

/** The families run concurrently, because each lost request takes 5 s. */
async function runForBothFamilies(
  action: (host: string, transitAddress: string) => Promise<void>,
) {
  await Promise.all(
    FAMILIES.map(family =>
      action(TARGET_ADDRESSES[family], TRANSIT_ADDRESSES[family]),
    ),
  );
}

function formatEchoRules(statement: (protocol: string) => string) {
  return ['icmp', 'icmpv6'].map(
    protocol => `${protocol} type echo-request ${statement(protocol)}`,
  );
}

function traceWithBoth(host: string) {
  return Promise.all([
    phone.probes.runProbe('traceroute', { host, maxHops: 30 }),
    runTraceroute(network.hosts.phone, host),
  ]);
}

function checkLatency() {
  return phone.probes.runProbe('latencyCheck', {
    route: 'direct',
    backendUrl,
    resolvers: [],
  });
}

test('Ping agrees with ping on counts and TTLs under deterministic loss', async () => {
  rules = await routerPath.target.addFirewallRules(
    'input',
    formatEchoRules(protocol => `${protocol} sequence 1 drop`),
  );

  await runForBothFamilies(async host => {
    const [{ replies, summary }, expected] = await Promise.all([
      phone.probes.runProbe('ping', { host, count: 4 }),
      runPing(network.hosts.phone, host, 4),
    ]);

    expect(replies.filter(({ error }) => !error)).toMatchObject(
      expected.replies.map(({ sequence, ttl }) => ({ sequence, ttl })),
    );
    expect(summary).toMatchObject({
      sentCount: expected.sentCount,
      receivedCount: expected.replies.length,
      lossPct: 25,
    });
  });
});

test('Ping names the router that rejects a request, and counts it as lost', async () => {
  rules = await routerPath.transit.addFirewallRules('forward', [
    'reject with icmpx host-unreachable',
  ]);

  await runForBothFamilies(async (host, address) => {
    const result = await phone.probes.runProbe('ping', { host, count: 1 });

    expect(result).toMatchObject({
      replies: [{ address, rttMs: null, error: 'host_unreachable' }],
      summary: { lossPct: 100, averageMs: null },
    });
  });
});

test('Ping measures the underlying network while a tunnel is connected', async () => {
  const { server } = await startVpnServer(network, 'trojan');
  await phone.connect(createTunnelProfile(network, server));

  await runForBothFamilies(async host => {
    const { replies } = await phone.probes.runProbe('ping', { host, count: 1 });

    // Three routers have each lowered the initial TTL of 64.
    expect(replies).toMatchObject([{ address: host, ttl: 61 }]);
  });
});

test('Traceroute agrees with traceroute on three routers, one of them silent', async () => {
  await runForBothFamilies(async host => {
    const [{ hops, isReached }, expected] = await traceWithBoth(host);

    expect(hops.map(hop => hop.addresses)).toEqual(
      expected.map(hop => hop.addresses),
    );
    expect(hops.map(hop => hop.addresses.length)).toEqual([1, 0, 1, 1]);
    expect(isReached).toBe(true);
  });
});

test('Traceroute stops where traceroute does at a prohibited destination', async () => {
  rules = await network.hosts.router.addFirewallRules(
    'forward',
    formatEchoRules(() => 'reject with icmpx admin-prohibited'),
  );

  await runForBothFamilies(async host => {
    const [{ hops, isReached }, expected] = await traceWithBoth(host);

    expect(hops.map(hop => hop.addresses)).toEqual(
      expected.map(hop => hop.addresses),
    );
    expect(expected.at(-1)?.annotation).toBe('!X');
    expect([hops.at(-1)?.error, isReached]).toEqual(['prohibited', false]);
  });
});

test('Diagnose agrees with ping on deterministic loss', async () => {
  rules = await network.hosts.destination.addFirewallRules(
    'input',
    formatEchoRules(protocol => `${protocol} sequence { 1, 3 } drop`),
  );

  const [result, expected] = await Promise.all([
    checkLatency(),
    runPing(network.hosts.phone, ADDRESSES.destination.ipv4, 20),
  ]);

  expect(expected.replies).toHaveLength(18);
  expect(result).toMatchObject({ method: 'icmp', lossPct: 10 });
});

test('Diagnose does not count filtered ICMP as loss', async () => {
  rules = await network.hosts.destination.addFirewallRules(
    'input',
    formatEchoRules(() => 'drop'),
  );

  expect(await checkLatency()).toMatchObject({ method: 'http', lossPct: 0 });
});
