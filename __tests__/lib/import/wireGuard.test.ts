import { parseUserInput } from '../../../src/lib/import/parseUserInput';

const [PRIVATE_KEY, PUBLIC_KEY, PRESHARED_KEY] = [0xfb, 0xff, 3].map(byte =>
  Buffer.alloc(32, byte).toString('base64'),
);

const WG_QUICK = `[Interface]
PrivateKey = ${PRIVATE_KEY}
Address = 10.8.0.2/32, fd00::2/128
DNS = 10.8.0.1, home.lan
MTU = 1380

[Peer]
PublicKey = ${PUBLIC_KEY}
PresharedKey = ${PRESHARED_KEY}
AllowedIPs = 192.168.1.0/24, ::/0
Endpoint = [2001:db8::1]:51821
PersistentKeepalive = 25
`;

const COMMON_FIELDS = {
  protocol: 'wireguard',
  name: '[2001:db8::1]:51821',
  host: '2001:db8::1',
  port: 51821,
  privateKey: PRIVATE_KEY,
  publicKey: PUBLIC_KEY,
  presharedKey: PRESHARED_KEY,
  localAddresses: '10.8.0.2/32,fd00::2/128',
  allowedIps: '192.168.1.0/24,::/0',
  mtu: 1380,
  keepaliveSeconds: 25,
};

const CLASH_PROXY = {
  type: 'wireguard',
  server: '2001:db8::1',
  port: 51821,
  ip: '10.8.0.2/32',
  ipv6: 'fd00::2/128',
  'private-key': PRIVATE_KEY,
  'public-key': PUBLIC_KEY,
  'pre-shared-key': PRESHARED_KEY,
  'allowed-ips': ['192.168.1.0/24', '::/0'],
  'persistent-keepalive': 25,
  mtu: 1380,
  reserved: 'AQL/',
};

const SING_BOX_PEER = {
  address: '2001:db8::1',
  port: 51821,
  public_key: PUBLIC_KEY,
  pre_shared_key: PRESHARED_KEY,
  allowed_ips: ['192.168.1.0/24', '::/0'],
  persistent_keepalive_interval: 25,
  reserved: [1, 2, 255],
};

const XRAY_PEER = {
  endpoint: '[2001:db8::1]:51821',
  publicKey: 'ff'.repeat(32),
  preSharedKey: PRESHARED_KEY,
  allowedIPs: ['192.168.1.0/24', '::/0'],
  keepAlive: 25,
};

const LINK_QUERY = `publickey=${PUBLIC_KEY}&presharedkey=${PRESHARED_KEY}&address=10.8.0.2/32,fd00::2/128&allowedips=192.168.1.0/24,::/0&mtu=1380&keepalive=25&reserved=1,2,255`;
const LINK = `wireguard://${PRIVATE_KEY}@[2001:db8::1]:51821?${LINK_QUERY}`;

function formatSingBox(peers) {
  const address = ['10.8.0.2/32', 'fd00::2/128'];
  return JSON.stringify({
    outbounds: [{ type: 'direct' }],
    endpoints: [
      {
        type: 'wireguard',
        private_key: PRIVATE_KEY,
        address,
        mtu: 1380,
        peers,
      },
    ],
  });
}

function formatXray(peers) {
  const address = ['10.8.0.2/32', 'fd00::2/128'];
  const settings = {
    secretKey: PRIVATE_KEY,
    address,
    mtu: 1380,
    reserved: [1, 2, 255],
    peers,
  };
  return JSON.stringify({ outbounds: [{ protocol: 'wireguard', settings }] });
}

test.each([
  ['as generated', WG_QUICK],
  ['with CRLF and a BOM', `\ufeff${WG_QUICK.replaceAll('\n', '\r\n')}`],
  ['with comments', `# Phone\n${WG_QUICK.replaceAll('\n', ' # a = b\n')}`],
  [
    'with lower-case keys',
    WG_QUICK.replace(/^\S+/gm, key => key.toLowerCase()),
  ],
  ['with quoted values', WG_QUICK.replace(/ = (.*)/g, ' = "$1"')],
  ['with a repeated key', WG_QUICK.replace(', ::/0', '\nAllowedIPs=::/0')],
  [
    'with scripts',
    WG_QUICK.replace(
      'MTU',
      'PostUp = curl https://example.com/?DNS=1.1.1.1\nMTU',
    ),
  ],
  ['with its peer first', WG_QUICK.split('\n\n').reverse().join('\n')],
])('reads wg-quick text %s', async (_, text) => {
  expect(await parseUserInput(text)).toEqual({
    kind: 'entries',
    servers: [{ ...COMMON_FIELDS, tunnelDns: '10.8.0.1' }],
    skipped: [],
  });
});

test.each([
  ['a link', LINK],
  [
    'a link with its private key in the query',
    `wg://[2001:db8::1]:51821?privateKey=${PRIVATE_KEY}&${LINK_QUERY}`,
  ],
  ['a Clash proxy', `proxies:\n- ${JSON.stringify(CLASH_PROXY)}`],
  ['a sing-box endpoint', formatSingBox([SING_BOX_PEER])],
  ['an Xray outbound', formatXray([XRAY_PEER])],
])('reads %s', async (_, text) => {
  const { servers } = await parseUserInput(text);

  expect(servers).toEqual([{ ...COMMON_FIELDS, reserved: '1,2,255' }]);
});

test('reads the outbound of sing-box before 1.11', async () => {
  const { servers } = await parseUserInput(
    JSON.stringify({
      type: 'wireguard',
      server: 'vpn.example.com',
      server_port: 2408,
      local_address: '10.8.0.2/32',
      private_key: PRIVATE_KEY,
      peer_public_key: PUBLIC_KEY,
    }),
  );

  expect(servers).toMatchObject([
    { port: 2408, publicKey: PUBLIC_KEY, localAddresses: '10.8.0.2/32' },
  ]);
});

test('reads two concatenated configurations as two servers', async () => {
  const { servers } = await parseUserInput(
    WG_QUICK + WG_QUICK.replace(':51821', ':51822'),
  );

  expect(servers.map(({ port }) => port)).toEqual([51821, 51822]);
});

test.each([
  [
    'wg-quick text',
    'several_peers',
    `${WG_QUICK}[Peer]\nPublicKey = ${PUBLIC_KEY}`,
  ],
  [
    'a sing-box endpoint',
    'several_peers',
    formatSingBox([SING_BOX_PEER, SING_BOX_PEER]),
  ],
  ['an Xray outbound', 'several_peers', formatXray([XRAY_PEER, XRAY_PEER])],
  [
    'wg-quick text',
    'amnezia_wireguard',
    WG_QUICK.replace('MTU', 'Jc = 4\nMTU'),
  ],
  ['a link', 'amnezia_wireguard', `${LINK}&h1=5`],
  [
    'a Clash proxy',
    'amnezia_wireguard',
    JSON.stringify({
      proxies: [{ ...CLASH_PROXY, 'amnezia-wg-option': { jc: 4 } }],
    }),
  ],
])('refuses %s with %s', async (_, reason, text) => {
  expect(await parseUserInput(text)).toMatchObject({
    servers: [],
    skipped: [{ reason }],
  });
});

test.each([
  ['privateKey', PRIVATE_KEY, PRIVATE_KEY.slice(4)],
  ['localAddresses', '10.8.0.2/32', '10.8.0.2/33'],
  ['allowedIps', '192.168.1.0/24', '192.168.1/24'],
  ['mtu', '1380', '1200'],
])('names an invalid %s', async (field, validText, invalidText) => {
  const { skipped } = await parseUserInput(
    WG_QUICK.replace(validText, invalidText),
  );

  expect(skipped).toMatchObject([{ reason: 'invalid_field', field }]);
});
