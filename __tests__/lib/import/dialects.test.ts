import { parseUserInput } from '../../../src/lib/import/parseUserInput';

const HOST = 'node.example.com';
const ADDRESS = `${HOST}:443`;
const KEY = Buffer.alloc(32, 0xfb).toString('base64');
const PIN = 'ab'.repeat(32);
const WIREGUARD_LINK = `wireguard://${KEY}@${ADDRESS}?publickey=${KEY}&address=10.8.0.2`;

const formatClash = fields =>
  `proxies:\n  - ${JSON.stringify({ server: HOST, port: 443, ...fields })}`;
const formatOutbound = outbound => JSON.stringify({ outbounds: [outbound] });
const formatXray = (hosts, streamSettings) =>
  formatOutbound({
    protocol: 'trojan',
    settings: {
      servers: hosts.map(address => ({ address, port: 443, password: 'fake' })),
    },
    streamSettings,
  });

test.each([
  [
    'a v2ray-plugin link that also names its mode in `obfs`',
    `ss://aes-128-gcm:fake@${ADDRESS}?plugin=v2ray-plugin;obfs=websocket;path=/w;tls`,
    { plugin: 'v2ray-plugin', pluginOptions: 'obfs=websocket;path=/w;tls' },
  ],
  [
    'subconverter’s Trojan link',
    `trojan://fake@${ADDRESS}?ws=1&wspath=%2Fw`,
    { network: 'ws', path: '/w' },
  ],
  [
    'link keys with hyphens',
    `${WIREGUARD_LINK}&pre-shared-key=${KEY}&persistent-keepalive=25`,
    { presharedKey: KEY, keepaliveSeconds: 25 },
  ],
  [
    'link keys with underscores',
    `hy2://fake@${ADDRESS}?obfs=salamander&obfs_password=b`,
    { obfsPassword: 'b' },
  ],
  [
    '3x-ui’s form-encoded list',
    `${WIREGUARD_LINK}&${new URLSearchParams({ dns: '192.0.2.1, 192.0.2.2' })}`,
    { tunnelDns: '192.0.2.1, 192.0.2.2' },
  ],
  [
    'a password with a plus sign after a comma',
    `hysteria2://fake@${ADDRESS}?obfs=salamander&obfs-password=ab%2C+cd`,
    { obfsPassword: 'ab,+cd' },
  ],
  [
    'VMess JSON with the key of a database record',
    `vmess://${btoa(JSON.stringify({ add: HOST, port: 443, id: 'fake-id', _id: 'record-1' }))}`,
    { uuid: 'fake-id' },
  ],
  [
    'Stash’s Hysteria2 item',
    formatClash({
      type: 'hysteria2',
      auth: 'fake',
      'server-cert-fingerprint': PIN,
    }),
    { password: 'fake', pinnedCertificateSha256: PIN },
  ],
  [
    'Stash’s SSH item',
    formatClash({ type: 'ssh', user: 'sam' }),
    { user: 'sam' },
  ],
  [
    'sing-box’s certificate digest',
    formatOutbound({
      type: 'anytls',
      server: HOST,
      password: 'fake',
      tls: { enabled: true, certificate_sha256: [KEY] },
    }),
    { allowInsecure: true },
  ],
  [
    'Xray’s `method`',
    formatXray([HOST], { method: 'xhttp', xhttpSettings: { path: '/x' } }),
    { network: 'xhttp', path: '/x' },
  ],
])('reads %s', async (_title, text, expected) => {
  expect(await parseUserInput(text)).toMatchObject({ servers: [expected] });
});

test('reads every server of one Xray outbound', async () => {
  const hosts = ['a.example.com', 'b.example.com'];

  const { servers } = await parseUserInput(formatXray(hosts));

  expect(servers.map(({ host }) => host)).toEqual(hosts);
});
