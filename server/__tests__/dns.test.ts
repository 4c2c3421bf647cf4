import dnsPacket from 'dns-packet';
import fc from 'fast-check';

import { formatText } from '../dns/records';
import { domainNameSchema } from '../query';
import { startDnsServer } from './support/dnsServer';
import { expectError } from './support/responses';
import { startApp } from './support/testApp';

const RCODES = { NOERROR: 0, SERVFAIL: 2, NXDOMAIN: 3, REFUSED: 5 };
const A_RECORD = { type: 'A', value: '192.0.2.1', ttl: 300 };

function createAnswer(type, data) {
  return { name: 'example.com', type, data, ttl: 300 };
}

const A_RESPONSE = { answers: [createAnswer('A', '192.0.2.1')] };

/** Starts one resolver per handler and returns a function that requests /dns. */
async function startDnsApp(...handlers) {
  const resolvers = await Promise.all(handlers.map(startDnsServer));
  const { sendRequest } = await startApp({
    environment: { DNS_RESOLVERS: resolvers.join() },
  });
  return (query = 'name=example.com&type=A') => sendRequest(`/dns?${query}`);
}

test.each([
  ['A', '192.0.2.1', '192.0.2.1'],
  ['AAAA', '2001:db8:0:1::1', '2001:db8:0:1:0:0:0:1'],
  ['AAAA', '2001:0:0:1::1', '2001:0:0:1:0:0:0:1'],
  ['AAAA', '::ffff:192.0.2.1', '::ffff:c000:201'],
  ['CNAME', 'cdn.example.net', 'CDN.Example.net'],
  ['NS', 'ns1.example.net', 'NS1.example.net'],
  ['MX', '10 mx.example.com', { preference: 10, exchange: 'MX.example.com' }],
  ['MX', '0 .', { preference: 0, exchange: '.' }],
  ['TXT', 'v=spf1 -ALL', ['v=spf1', ' -ALL']],
  ['TXT', 'é\\255', [Buffer.from([0xc3]), Buffer.from([0xa9, 0xff])]],
])('a %s record is returned as %s with its TTL', async (type, value, data) => {
  const requestDns = await startDnsApp(() => [
    { answers: [createAnswer(type, data)] },
  ]);

  expect((await requestDns(`name=example.com&type=${type}`)).body).toEqual({
    records: [{ type, value, ttl: 300 }],
    rcode: 'NOERROR',
  });
});

test('a CNAME chain keeps each record under its own type', async () => {
  const answers = [
    createAnswer('DNAME', 'example.net'),
    createAnswer('CNAME', 'cdn.example.net'),
    ...A_RESPONSE.answers,
  ];
  const requestDns = await startDnsApp(() => [{ answers }]);

  expect((await requestDns()).body.records).toEqual([
    { type: 'CNAME', value: 'cdn.example.net', ttl: 300 },
    A_RECORD,
  ]);
});

test.each(['NOERROR', 'NXDOMAIN', 'SERVFAIL'])(
  '%s without records is a 200',
  async rcode => {
    const requestDns = await startDnsApp(() => [{ flags: RCODES[rcode] }]);

    expect(await requestDns()).toMatchObject({
      status: 200,
      body: { records: [], rcode },
    });
  },
);

test('the query has the normalized name and EDNS size 1232', async () => {
  const handleQuery = jest.fn(() => [{}]);
  const requestDns = await startDnsApp(handleQuery);

  await requestDns(
    `name=${encodeURIComponent(' _dmarc.München.DE. ')}&type=txt`,
  );

  expect(handleQuery.mock.lastCall[0]).toMatchObject({
    questions: [{ name: '_dmarc.xn--mnchen-3ya.de', type: 'TXT' }],
    additionals: [{ udpPayloadSize: 1232 }],
  });
});

test('a truncated response is repeated over TCP', async () => {
  const requestDns = await startDnsApp((_query, transport) => [
    transport === 'udp' ? { flags: dnsPacket.TRUNCATED_RESPONSE } : A_RESPONSE,
  ]);

  expect((await requestDns()).body.records).toEqual([A_RECORD]);
});

test('responses with another id or question are ignored', async () => {
  const requestDns = await startDnsApp(query => [
    { id: query.id ^ 1 },
    { questions: [{ name: 'example.net', type: 'A' }] },
    A_RESPONSE,
  ]);

  expect((await requestDns()).body.records).toEqual([A_RECORD]);
});

test.each([
  ['is silent', []],
  ['refuses', [{ flags: RCODES.REFUSED }]],
])(
  'the second resolver answers when the first %s',
  async (_title, responses) => {
    const requestDns = await startDnsApp(
      () => responses,
      () => [A_RESPONSE],
    );

    expect((await requestDns()).body.records).toEqual([A_RECORD]);
  },
);

test('a refusing resolver gives upstream_failure', async () => {
  const requestDns = await startDnsApp(() => [{ flags: RCODES.REFUSED }]);

  expectError(await requestDns(), 502, 'upstream_failure');
});

test('a silent resolver gives upstream_timeout', async () => {
  const requestDns = await startDnsApp(() => []);

  expectError(await requestDns(), 504, 'upstream_timeout');
});

test.each([
  ['type=A', 'name must be given once'],
  ['name=a.com&name=b.com&type=A', 'name must be given once'],
  ['name=example.com', 'type must be given once'],
  ['name=example.com&type=ANY', 'type must be one of'],
  ['name=router&type=A', 'at least two labels'],
  ['name=192.0.2.1&type=A', 'IP address'],
  ['name=a..com&type=A', 'must be a domain name'],
  ['name=example.com/path&type=A', 'must be a domain name'],
  ['name=example.com%0d%0ahelp&type=A', 'must be a domain name'],
  [`name=${'a'.repeat(64)}.com&type=A`, 'must be a domain name'],
  [`name=${'a.'.repeat(126)}com&type=A`, 'must be a domain name'],
  ['name=printer.LOCAL.&type=A', 'private suffix'],
  ['name=nas.lan&type=A', 'private suffix'],
  ['name=db.internal&type=A', 'private suffix'],
  ['name=app.localhost&type=A', 'private suffix'],
  ['name=tv.home.arpa&type=A', 'private suffix'],
])('invalid query %# is refused before any lookup', async (query, message) => {
  const handleQuery = jest.fn(() => [{}]);
  const requestDns = await startDnsApp(handleQuery);

  const response = await requestDns(query);

  expectError(response, 400, 'invalid_input');
  expect(response.body.error.message).toContain(message);
  expect(handleQuery).not.toHaveBeenCalled();
});

test('formatText restores any text, wherever its bytes are split', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  const property = fc.property(textArbitrary, fc.nat(20), (text, offset) => {
    const bytes = Buffer.from(text);
    const parts = [bytes.subarray(0, offset), bytes.subarray(offset)];
    expect(formatText(parts)).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});

test('an accepted domain name has only hostname characters', () => {
  const labelArbitrary = fc.string({ unit: 'binary-ascii', maxLength: 3 });
  const property = fc.property(labelArbitrary, label => {
    const { success, data } = domainNameSchema.safeParse(`a${label}b.com`);
    fc.pre(success);
    expect(data).toMatch(/^[a-z0-9_.-]+$/);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
