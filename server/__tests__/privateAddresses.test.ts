import { parseConfig } from '../config';
import { createSystemNetwork } from '../whois/network';
import { startDnsServer } from './support/dnsServer';
import { expectError } from './support/responses';
import {
  createRdapResponse,
  createRegistryText,
  PUBLIC_ADDRESS,
  startWhoisApp,
} from './support/whoisApp';

// Every address in this file reaches only the mock resolver and mock dialer.

const REGISTRY_URL = 'https://rdap.registry.example/domain/example.org';

function expectOnlyPublicTargets(dialTargets) {
  expect(dialTargets).not.toHaveLength(0);
  for (const { address, port } of dialTargets) {
    expect(address).toBe(PUBLIC_ADDRESS);
    expect([43, 443]).toContain(port);
  }
}

async function followReferral(referral, addresses) {
  const app = await startWhoisApp({
    whois: {
      'whois.registry.example': createRegistryText(referral),
      'target.example': createRegistryText(),
    },
    addresses: { 'target.example': addresses },
  });
  const { body } = await app.lookupDomain('example.com');
  return { ...app, partial: body.partial };
}

test.each([
  '0.0.0.0',
  '10.0.0.7',
  '100.64.0.7',
  '127.0.0.7',
  '169.254.0.7',
  '172.16.0.7',
  '192.168.0.7',
  '198.18.0.7',
  '203.0.113.7',
  '224.0.0.7',
  '255.255.255.255',
  '::',
  '::1',
  '::a00:7',
  '::ffff:10.0.0.7',
  '64:ff9b::a00:7',
  '64:ff9b:1::5db8:d70e',
  '2002:a00:7::1',
  '2001::7',
  '2001:db8::7',
  'fc00::7',
  'fe80::7',
  'fec0::7',
  'ff02::7',
])('a referral that also resolves to %s is not dialed', async address => {
  const { partial, getDialTargets } = await followReferral('target.example', [
    PUBLIC_ADDRESS,
    address,
  ]);

  expect(partial).toBe(true);
  expectOnlyPublicTargets(getDialTargets());
});

test.each([
  '93.184.215.15',
  '2606:2800:21f::7',
  '::ffff:93.184.215.14',
  '64:ff9b::5db8:d70e',
  '2002:5db8:d70e::1',
])(
  'a referral is resolved once and dialed at the checked %s',
  async address => {
    const { partial, resolveHost, getDialTargets } = await followReferral(
      'whois://target.example:43/',
      [address],
    );

    expect(partial).toBe(false);
    expect(getDialTargets().at(-1)).toEqual({ address, port: 43 });
    expect(
      resolveHost.mock.calls.filter(([host]) => host === 'target.example'),
    ).toHaveLength(1);
  },
);

test.each(['10.0.0.7', '0x7f.7', '[::1]', 'localhost', 'target.example:4321'])(
  'a referral to %s is not dialed',
  async referral => {
    const { partial, queries } = await followReferral(referral);

    expect(partial).toBe(true);
    expect(queries).toEqual(['com\r\n', 'example.com\r\n']);
  },
);

describe.each([
  ['link', url => createRdapResponse({ referrals: [url] })],
  ['redirect', url => ({ status: 302, headers: { location: url } })],
])('an RDAP %s', (_title, createResponse) => {
  test.each([
    'https://private.example/',
    'https://10.0.0.7/',
    'https://167772167/',
    'https://[::ffff:10.0.0.7]/',
    'https://public.example@10.0.0.7/',
    'https://public.example:8443/',
    'http://public.example/',
  ])('to %s is not requested', async url => {
    const { lookupDomain, requestedUrls, getDialTargets } = await startWhoisApp(
      {
        http: { [REGISTRY_URL]: createResponse(url) },
        addresses: { 'private.example': ['10.0.0.7'] },
      },
    );

    await lookupDomain('example.org');

    expect(requestedUrls.at(-1)).toBe(REGISTRY_URL);
    expectOnlyPublicTargets(getDialTargets());
  });
});

test('registry servers that IANA names are checked too', async () => {
  const { lookupDomain, getDialTargets } = await startWhoisApp({
    whois: { 'whois.registry.example': createRegistryText() },
    addresses: {
      'rdap.registry.example': ['10.0.0.7'],
      'whois.registry.example': ['10.0.0.7'],
    },
  });

  expectError(await lookupDomain('example.org'), 502, 'upstream_failure');
  expectOnlyPublicTargets(getDialTargets());
});

test('the system resolver returns the addresses of both families', async () => {
  const DNS_RESOLVERS = await startDnsServer(
    ({ questions: [{ name, type }] }) => [
      {
        answers: [
          { name, type: 'CNAME', data: 'alias.example' },
          { name, type, data: type === 'A' ? '192.0.2.1' : '2001:db8::1' },
        ],
      },
    ],
  );
  const network = createSystemNetwork(
    parseConfig({ DNS_RESOLVERS }).DNS_RESOLVERS,
  );

  expect(
    await network.resolveHost('host.example', new AbortController().signal),
  ).toEqual(['192.0.2.1', '2001:db8::1']);
});
