import { parseLink } from '../../../src/lib/import/parseLink';
import { parseSubscription } from '../../../src/lib/import/parseSubscription';
import { isSupportedServer } from '../../../src/lib/servers/eligibility';

const TROJAN_LINK = 'trojan://fake@node.example.com:443';
const ENDPOINT = {
  server: 'node.example.com',
  port: 443,
  server_port: 443,
  password: 'fake',
};

function formatClash(fields) {
  return JSON.stringify({
    proxies: [{ type: 'trojan', ...ENDPOINT, ...fields }],
  });
}

function formatSingBox(fields) {
  return JSON.stringify({
    outbounds: [{ type: 'trojan', ...ENDPOINT, ...fields }],
  });
}

function formatXray(streamSettings, freedomSettings = {}) {
  const servers = [
    { address: 'node.example.com', port: 443, password: 'fake' },
  ];
  return JSON.stringify({
    outbounds: [
      { protocol: 'trojan', settings: { servers }, streamSettings },
      { protocol: 'freedom', tag: 'dialer', settings: freedomSettings },
    ],
  });
}

async function parseServer(body) {
  const { servers, skipped } = await parseSubscription(body);
  expect(skipped).toEqual([]);
  expect(servers.map(isSupportedServer)).toEqual([true]);
  return servers[0];
}

async function parseFinalMask(body) {
  return JSON.parse((await parseServer(body)).finalMask ?? '{}');
}

test.each([
  ['a link', 'anytls://fake@node.example.com/?sni=a.example.com&insecure=1'],
  [
    'Clash',
    formatClash({
      type: 'anytls',
      sni: 'a.example.com',
      'skip-cert-verify': true,
    }),
  ],
  [
    'sing-box',
    formatSingBox({
      type: 'anytls',
      tls: { enabled: true, server_name: 'a.example.com', insecure: true },
    }),
  ],
])('reads AnyTLS from %s', async (_, body) => {
  expect(await parseServer(body)).toEqual({
    protocol: 'anytls',
    name: 'node.example.com:443',
    host: 'node.example.com',
    port: 443,
    password: 'fake',
    security: 'tls',
    sni: 'a.example.com',
    allowInsecure: true,
  });
});

test.each(['security=none', 'type=ws'])('refuses AnyTLS with %s', query => {
  expect(parseLink(`anytls://fake@node.example.com?${query}`)).toEqual({
    error: 'unsupported_transport',
  });
});

describe('custom headers', () => {
  const headers = {
    Host: 'cdn.example.com',
    Upgrade: 'websocket',
    'X-Token': 'a\r\nX-Second: b',
  };

  test.each([
    ['Clash', formatClash({ network: 'ws', 'ws-opts': { headers } })],
    [
      'a Clash plugin',
      formatClash({
        type: 'ss',
        cipher: 'aes-128-gcm',
        plugin: 'v2ray-plugin',
        'plugin-opts': { headers },
      }),
    ],
    [
      'sing-box',
      formatSingBox({ transport: { type: 'httpupgrade', headers } }),
    ],
    ['Xray', formatXray({ network: 'ws', wsSettings: { headers } })],
  ])(
    'of %s are kept, each on one line, without those of the handshake',
    async (_, body) => {
      expect((await parseServer(body)).headers).toBe('X-Token: a X-Second: b');
    },
  );

  test.each([
    'no colon',
    'Bad Name: a',
    'X-Token: a\0b',
    'Host: cdn.example.com',
  ])('such as %j are refused', line => {
    expect(
      parseLink(
        `${TROJAN_LINK}?type=ws&httpHeaders=${encodeURIComponent(line)}`,
      ),
    ).toEqual({ error: 'invalid_field', field: 'headers' });
  });
});

describe('Shadowsocks with the method none', () => {
  const link = 'ss://none:fake@node.example.com:443';

  test.each(['plugin=v2ray-plugin;tls', 'type=ws&security=tls'])(
    'is accepted with %s',
    async query => {
      expect((await parseServer(`${link}?${query}`)).method).toBe('none');
    },
  );

  test.each([
    'type=ws',
    'plugin=v2ray-plugin',
    'plugin=obfs-local;obfs=tls',
    'plugin=obfs-local;obfs=http;tls',
  ])('is refused with %s', query => {
    expect(parseLink(`${link}?${query}`)).toEqual({
      error: 'unsupported_cipher',
    });
  });
});

describe('a panel’s settings', () => {
  const sockopt = { dialerProxy: 'dialer' };
  const fragment = { packets: 'tlshello', length: '5-10', interval: '1-2' };
  const fragmentMask = {
    type: 'fragment',
    settings: { packets: 'tlshello', length: '5-10', delay: '1-2' },
  };

  test.each([
    ['a link', `${TROJAN_LINK}?fragment=5-10,1-2,tlshello`],
    [
      'a VMess link',
      `vmess://${btoa('{"add":"a.example.com","port":443,"id":"a","fragment":"5-10,1-2,tlshello"}')}`,
    ],
    ['a freedom outbound', formatXray({ sockopt }, { fragment })],
  ])('in %s become a fragment mask', async (_, body) => {
    expect(await parseFinalMask(body)).toEqual({ tcp: [fragmentMask] });
  });

  test('follow the server’s own masks', async () => {
    const finalmask = { tcp: [{ type: 'sudoku' }] };

    expect(
      await parseFinalMask(formatXray({ sockopt, finalmask }, { fragment })),
    ).toEqual({ tcp: [{ type: 'sudoku' }, fragmentMask] });
  });

  test.each([
    [
      'in a freedom outbound that is not the dialer',
      formatXray({}, { fragment }),
    ],
    ['that the core would refuse', `${TROJAN_LINK}?fragment=0,1,tlshello`],
  ])('%s are left out', async (_, body) => {
    expect(await parseFinalMask(body)).toEqual({});
  });

  test('for noises become a noise mask', async () => {
    const noises = [
      { type: 'rand', packet: '10-20', delay: '10-16' },
      { type: 'hex', packet: '0d0a' },
    ];
    const noise = [
      { rand: '10-20', delay: '10-16' },
      { type: 'hex', packet: '0d0a' },
    ];

    expect(await parseFinalMask(formatXray({ sockopt }, { noises }))).toEqual({
      udp: [{ type: 'noise', settings: { noise } }],
    });
  });

  test.each([
    [{ fragment: true }, { packets: '1-1', delay: '10-20' }],
    [{ record_fragment: true }, { packets: 'tlshello', delay: '0' }],
    [
      { fragment: true, record_fragment: true },
      { packets: 'tlshello', delay: '10-20' },
    ],
  ])('%j of sing-box become the mask %j', async (options, settings) => {
    const body = formatSingBox({ tls: { enabled: true, ...options } });

    expect(await parseFinalMask(body)).toMatchObject({
      tcp: [{ type: 'fragment', settings }],
    });
  });

  test('for the udphop mask become QUIC parameters', async () => {
    const salamander = { type: 'salamander', settings: { password: 'fake' } };
    const settings = {
      mode: 'intervalRemote',
      remotePorts: '5000-6000',
      interval: '5-10',
    };
    const finalMask = JSON.stringify({
      udp: [salamander, { type: 'udphop', settings }],
    });

    expect(
      await parseFinalMask(`hy2://fake@node.example.com?fm=${finalMask}`),
    ).toEqual({
      udp: [salamander],
      quicParams: { udpHop: { ports: '5000-6000', interval: '5-10' } },
    });
  });

  test.each([
    ['fp=unsafe&cs=TLS_A:TLS_B', { cipherSuites: 'TLS_A:TLS_B' }],
    [
      'type=xhttp&extra={"h2Params":{"a":1}}',
      { xhttpOptions: '{"h2Params":{"a":1}}' },
    ],
  ])('%s give a supported server', async (query, expected) => {
    expect(await parseServer(`${TROJAN_LINK}?${query}`)).toMatchObject(
      expected,
    );
  });
});
