import { MAX_VALUE_COUNT } from '../../../src/lib/import/limits';
import { parseLink } from '../../../src/lib/import/parseLink';
import { parseSubscription } from '../../../src/lib/import/parseSubscription';
import { parseUserInput } from '../../../src/lib/import/parseUserInput';
import { getNames } from '../../support/serverFixtures';

const FIELDS = 'type: trojan, server: node.example.com, password: fake';
const GROUPS =
  'proxy-groups:\n  - {name: Auto, type: url-test, url: "https://probe.example.com/204"}';

async function parseProfile(...lines) {
  const { servers, skipped } = await parseUserInput(
    [...lines, GROUPS].join('\n'),
  );
  return { names: getNames(servers), skipped };
}

describe('a malformed Clash item', () => {
  test.each([
    ['an unclosed quote', '  - {name: "B, <<: *base}'],
    ['an undefined alias', '  - {name: B, <<: *missing}'],
    ['an unindented key', '  - name: B\ntype: trojan\n    server: a'],
  ])(
    'with %s is listed, and the merged items are imported',
    async (_, item) => {
      const result = await parseProfile(
        'port: &port 443',
        `base: &base {${FIELDS}, port: *port}`,
        'proxies:',
        '  - &first {name: A, <<: *base}',
        item,
        '  - {name: HK *2, <<: *first}',
      );

      expect(result).toEqual({
        names: ['A', 'HK *2'],
        skipped: [{ reason: 'unrecognized_link', line: 5 }],
      });
    },
  );

  test('in a flow sequence is listed, and no URL is offered', async () => {
    expect(await parseProfile('proxies: [{name: "A]')).toEqual({
      names: [],
      skipped: [{ reason: 'unrecognized_link', line: 1 }],
    });
  });
});

test.each(['\t', ' ', '     ', ''])(
  'a Clash item indented with %j is imported',
  async indentation => {
    const result = await parseProfile(
      'proxies:',
      `  - {name: A, ${FIELDS}}`,
      `${indentation}- {name: B, ${FIELDS}}`,
      `  - {name: C, ${FIELDS}}`,
    );

    expect(result).toEqual({ names: ['A', 'B', 'C'], skipped: [] });
  },
);

test('a Clash file that is indented with tabs keeps its nesting', async () => {
  const { servers } = await parseUserInput(
    `proxies:\n- ${FIELDS.replaceAll(', ', '\n\t')}\n\tnetwork: ws\n\tws-opts:\n\t\tpath: /a`,
  );

  expect(servers).toMatchObject([{ password: 'fake', path: '/a' }]);
});

test('an alias finds its anchor in an earlier batch', async () => {
  const items = Array.from(
    { length: 250 },
    (_, index) => `- {<<: *first, name: N${index}}`,
  );

  const { names } = await parseProfile(
    'proxies:',
    `- &first {${FIELDS}}`,
    ...items,
  );

  expect(names).toHaveLength(251);
});

test('a profile without servers does not offer its health check URL', async () => {
  expect(await parseUserInput(`proxies:\n${GROUPS}`)).toEqual({
    kind: 'error',
    error: 'no_servers',
  });
});

describe('proxy-providers', () => {
  const httpProvider =
    '  remote: {type: http, url: "https://panel.example.com/list"}';

  test('give their inline servers, and list a remote provider', async () => {
    const result = await parseProfile(
      'proxy-providers:',
      '  local:',
      '    payload:',
      `      - {name: A, ${FIELDS}}`,
      httpProvider,
    );

    expect(result).toEqual({
      names: ['A'],
      skipped: [{ reason: 'linked_list', name: 'remote' }],
    });
  });

  test('with one remote provider give its URL', async () => {
    const profile = `proxies:\n- {name: D, type: direct}\nproxy-providers:\n${httpProvider}\n${GROUPS}`;

    expect(await parseUserInput(profile)).toEqual({
      kind: 'subscription',
      url: 'https://panel.example.com/list',
    });
  });
});

describe('Outline’s YAML', () => {
  const key = 'cipher: aes-256-gcm, secret: "0012"';
  const link = 'ss://aes-256-gcm:0012@ss.example.com:443';

  test.each([
    [
      `{$type: tcpudp, tcp: {<<: &a {endpoint: "ss.example.com:443", ${key}}, prefix: "\\u0016 "}, udp: *a}`,
      `${link}?prefix=%16%20`,
    ],
    [
      `{endpoint: {$type: websocket, url: "wss://ss.example.com/p"}, ${key}}`,
      `${link}?type=ws&path=/p&security=tls`,
    ],
    [`{$type: first-supported, options: [{$type: future}, "${link}"]}`, link],
  ])('transport %s gives a server', async (transport, expectedLink) => {
    const { servers } = await parseSubscription(`transport: ${transport}`);

    expect(servers).toEqual([parseLink(expectedLink).config]);
  });

  test('with a syntax error is skipped, not reported as a web page', async () => {
    const { error } = await parseSubscription(
      'transport:\n  $type: tcpudp\n\ttcp: a',
    );

    expect(error).toBe('no_supported_servers');
  });

  test('with two hops is skipped', async () => {
    const endpoint = `{$type: dial, address: "a.example.com:443", dialer: "${link}"}`;

    expect(
      await parseSubscription(`transport: {endpoint: ${endpoint}, ${key}}`),
    ).toMatchObject({
      error: 'no_supported_servers',
      skipped: [{ reason: 'unsupported_transport' }],
    });
  });

  test.each([
    'error:\n  message: Key expired',
    '{"error":{"message":"Key expired"}}',
  ])('%j is a provider message', async body => {
    expect(await parseSubscription(body)).toMatchObject({
      error: 'empty_subscription',
      providerMessages: ['Key expired'],
    });
  });
});

test.each([
  ['JSON', '{"a":[', '{}]}'],
  ['YAML', 'proxies: [', 'a]'],
])(
  '%s with more than MAX_VALUE_COUNT values is refused',
  async (_, start, end) => {
    const { error } = await parseSubscription(
      start + '{},'.repeat(MAX_VALUE_COUNT) + end,
    );

    expect(error).toBe('too_many_values');
  },
);
