import { setUpFixture } from '../jest/fixture';
import {
  ADDRESSES,
  createControlProfile,
  HOSTNAMES,
  lookUpRecords,
  type PublicResolver,
  startPublicResolver,
} from '../support';

const PUBLIC_NAME = 'game.example.com';
const PUBLIC_ANSWER = [ADDRESSES.destination.ipv4];
const HTTPS_RECORD = '1 . alpn="h2,h3" ipv4hint=203.0.113.2';
/** About 6 kB, so that the answer needs TCP. */
const LARGE_ANSWER = Array.from(
  { length: 24 },
  (_value, index) => `"${String(index).padStart(250, '0')}"`,
);

const fixture = setUpFixture({
  dnsRecords: [
    `service.example.net. HTTPS ${HTTPS_RECORD}`,
    ...LARGE_ANSWER.map(text => `large.example.net. TXT ${text}`),
  ],
});

function startControl(...resolvers) {
  return fixture.phone.connect(
    createControlProfile(fixture.network, { resolvers }),
  );
}

/** One try only, so that a retry by dig cannot hide a lost query. */
function lookUpName(name, ...options) {
  return lookUpRecords(
    fixture.phone.apps.game,
    name,
    ...options,
    '+tries=1',
    '+timeout=20',
  );
}

describe.each(['doh', 'plain'])('with a %s resolver', transport => {
  let chosenResolver: PublicResolver;

  beforeEach(async () => {
    chosenResolver = await startPublicResolver(
      fixture.network,
      'secondResolver',
    );
    await startControl(chosenResolver[transport]);
  });

  test.each([
    { server: 'the system resolver', options: [] },
    { server: 'the system resolver over TCP', options: ['+tcp'] },
    {
      server: 'a resolver of its own',
      options: [`@${ADDRESSES.resolver.ipv6}`],
    },
  ])(
    'only that resolver receives what an app asks $server',
    async ({ options }) => {
      const { resolver, networkResolver } = fixture.network;

      expect(await lookUpName(PUBLIC_NAME, ...options)).toEqual(PUBLIC_ANSWER);

      expect(chosenResolver.getQueriedNames()).toContain(PUBLIC_NAME);
      expect(resolver.getQueriedNames()).toEqual([]);
      expect(networkResolver.getQueriedNames()).toEqual([]);
    },
  );

  test('only that resolver receives the DNS check of Diagnose', async () => {
    const { dnsMs } = await fixture.phone.probes.runProbe('dnsCheck', {
      route: 'direct',
    });

    expect(dnsMs).not.toBeNull();
    expect(chosenResolver.getQueriedNames()).toContain('example.org');
    expect(fixture.network.networkResolver.getQueriedNames()).toEqual([]);
  });

  test('a repeated lookup is answered from the cache', async () => {
    await lookUpName(PUBLIC_NAME);
    await chosenResolver.stop();

    expect(await lookUpName(PUBLIC_NAME)).toEqual(PUBLIC_ANSWER);
  });

  test('the first lookup after a network change is answered', async () => {
    await lookUpName('before.example.com');

    await fixture.phone.switchNetwork('mobile');

    expect(await lookUpName(PUBLIC_NAME)).toEqual(PUBLIC_ANSWER);
  });

  test('the first lookup after a resolver restart is answered', async () => {
    await lookUpName('before.example.com');

    await chosenResolver.stop();
    await chosenResolver.start();

    expect(await lookUpName(PUBLIC_NAME)).toEqual(PUBLIC_ANSWER);
  });

  test('a large answer arrives whole', async () => {
    const records = await lookUpName('large.example.net', 'TXT');

    expect(records.sort()).toEqual(LARGE_ANSWER);
  });

  test('an HTTPS record arrives unchanged', async () => {
    expect(await lookUpName('service.example.net', 'HTTPS')).toEqual([
      HTTPS_RECORD,
    ]);
  });

  test("a local name goes only to the network's resolver", async () => {
    expect(await lookUpName(HOSTNAMES.lanHost)).toEqual([ADDRESSES.lan.host]);

    expect(chosenResolver.getQueriedNames()).not.toContain(HOSTNAMES.lanHost);
  });
});

test("a custom DoH URL reveals only its own hostname to the network's resolver", async () => {
  const { resolver, networkResolver } = fixture.network;
  await startControl({
    id: 'custom',
    addresses: [],
    dohUrl: resolver.doh.dohUrl,
  });

  expect(await lookUpName(PUBLIC_NAME)).toEqual(PUBLIC_ANSWER);

  expect(new Set(networkResolver.getQueriedNames())).toEqual(
    new Set([new URL(resolver.doh.dohUrl).hostname]),
  );
});

test('a provider whose DoH is blocked uses its port 53 and reports that', async () => {
  const { network, phone } = fixture;
  await network.hosts.router.addFirewallRules('forward', [
    'tcp dport 443 reject with tcp reset',
  ]);
  await startControl(network.resolver.doh);

  expect(await lookUpName(PUBLIC_NAME)).toEqual(PUBLIC_ANSWER);

  expect((await phone.getSession()).resolver).toEqual({
    id: 'resolver',
    isEncrypted: false,
  });
});

test('Auto-fastest picks again after a network change', async () => {
  const { network, phone } = fixture;
  const secondResolver = await startPublicResolver(network, 'secondResolver');
  const formatRules = (device, { ipv4, ipv6 }) => [
    `iifname ${device} ip daddr ${ipv4} reject`,
    `iifname ${device} ip6 daddr ${ipv6} reject`,
  ];
  await network.hosts.router.addFirewallRules('forward', [
    ...formatRules('lan0', ADDRESSES.resolver),
    ...formatRules('cell0', ADDRESSES.secondResolver),
  ]);
  await startControl(network.resolver.doh, secondResolver.doh);
  await phone.waitForSession(
    ({ resolver }) => resolver?.id === 'secondResolver',
  );

  await phone.switchNetwork('mobile');
  await phone.waitForSession(({ resolver }) => resolver?.id === 'resolver');

  expect(await lookUpName(PUBLIC_NAME)).toEqual(PUBLIC_ANSWER);
  expect(network.resolver.getQueriedNames()).toContain(PUBLIC_NAME);
});
