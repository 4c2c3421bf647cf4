import type { DnsAnswer, DnsRecordType } from '../src/types/probes';
import {
  ADDRESSES,
  createControlProfile,
  createTestNetwork,
  createTunnelProfile,
  type Phone,
  startBackend,
  startPhone,
  startVpnServer,
  type TestNetwork,
} from './support';
import { runDig } from './support/toolAgreement/referencePrograms';

const LARGE_RECORDS = [...'abcdefghijkl'].map(
  letter => `large.example.net. 900 TXT "${letter.repeat(250)}"`,
);

const DNS_RECORDS = [
  'site.example.net. 300 A 203.0.113.2',
  'site.example.net. 300 A 203.0.113.3',
  'site.example.net. 400 AAAA 2001:0DB8:0:0:1:0:0:1',
  'site.example.net. 400 AAAA ::ffff:203.0.113.2',
  'site.example.net. 500 MX 10 Mail.Example.net.',
  'site.example.net. 500 MX 20 backup.example.net.',
  'site.example.net. 600 TXT "v=SPF1 " "-all"',
  String.raw`site.example.net. 600 TXT "caf\195\169 \"quoted\""`,
  'example.net. 700 NS NS1.example.net.',
  'example.net. 700 MX 0 .',
  'alias.example.net. 800 CNAME Site.example.net.',
  ...LARGE_RECORDS,
];

let network: TestNetwork;
let phone: Phone;
let backendUrl: string;

beforeAll(async () => {
  network = await createTestNetwork({ dnsRecords: DNS_RECORDS });
  [phone, { url: backendUrl }] = await Promise.all([
    startPhone(network),
    startBackend(network),
  ]);
});

afterAll(() => network?.close());

function sortRecords({ rcode, records }: DnsAnswer) {
  return {
    rcode,
    records: [...records].sort((left, right) =>
      left.value.localeCompare(right.value),
    ),
  };
}

function testAgreementWithDig(
  lookUp: (name: string, recordType: DnsRecordType) => Promise<DnsAnswer>,
) {
  test.each<[string, DnsRecordType, string, number]>([
    ['site.example.net', 'A', 'NOERROR', 2],
    ['site.example.net', 'AAAA', 'NOERROR', 2],
    ['site.example.net', 'MX', 'NOERROR', 2],
    ['site.example.net', 'TXT', 'NOERROR', 2],
    ['site.example.net', 'NS', 'NOERROR', 0],
    ['example.net', 'NS', 'NOERROR', 1],
    ['example.net', 'MX', 'NOERROR', 1],
    ['alias.example.net', 'CNAME', 'NOERROR', 1],
    ['alias.example.net', 'A', 'NOERROR', 1],
    ['large.example.net', 'TXT', 'NOERROR', LARGE_RECORDS.length],
    ['missing.example.net', 'A', 'NXDOMAIN', 0],
  ])('agrees with dig on %s %s', async (name, type, rcode, recordCount) => {
    const { answer: expected } = await runDig(network.hosts.phone, [
      `@${ADDRESSES.resolver.ipv4}`,
      name,
      type,
    ]);

    const actual = await lookUp(name, type);

    expect(sortRecords(actual)).toEqual(sortRecords(expected));
    expect([actual.rcode, actual.records.length]).toEqual([rcode, recordCount]);
  });
}

describe('DNS Lookup', () => {
  testAgreementWithDig((name, recordType) =>
    phone.probes.runProbe('dnsLookup', { name, recordType, route: 'direct' }),
  );
});

describe('the backend', () => {
  testAgreementWithDig(async (name, type) => {
    const url = `${backendUrl}/dns?name=${name}&type=${type}`;
    const body = await network.hosts.phone.run(['curl', '-fsS', url]);
    return JSON.parse(body) as DnsAnswer;
  });
});

describe('DNS Lookup in the tunnel', () => {
  beforeAll(async () => {
    const { server } = await startVpnServer(network, 'trojan');
    await phone.connect(createTunnelProfile(network, server));
  });
  afterAll(() => phone.nativeCore.stopSession());

  testAgreementWithDig((name, recordType) =>
    phone.probes.runProbe('dnsLookup', { name, recordType, route: 'tunnel' }),
  );
});

describe.each(['doh', 'plain'] as const)('Control with %s DNS', transport => {
  beforeAll(async () => {
    const resolvers = [network.resolver[transport]];
    await phone.connect(createControlProfile(network, { resolvers }));
  });
  afterAll(() => phone.nativeCore.stopSession());

  testAgreementWithDig(
    async (name, type) => (await runDig(phone.apps.game, [name, type])).answer,
  );
});
