import fc from 'fast-check';

import { SHADOWSOCKS_METHODS } from '../../../src/lib/protocols/shadowsocks';

export const PROPERTY_OPTIONS = { seed: 20300101, numRuns: 500 };

export const TEST_PRIVATE_KEY = [
  '-----BEGIN OPENSSH PRIVATE KEY-----',
  'b3BlbnNzaC1rZXktdjEAAAAABG5vbmUAAAAEbm9uZQ',
  'fake+key/data==',
  '-----END OPENSSH PRIVATE KEY-----\n',
].join('\n');

const { constant, constantFrom, oneof } = fc;

const character = oneof(
  constantFrom(...' @:/?#&=%+;,."\'()\\'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  constantFrom('%41', '&amp;', 'ss://'),
);
const secret = fc.string({ unit: character, minLength: 1 });
const text = secret.map(value => value.trim()).filter(Boolean);
const port = fc.integer({ min: 1, max: 65535 });
const json = text.map(value => JSON.stringify({ value }));

function createRecord(requiredFields, optionalFields = {}) {
  return fc.record(
    { ...requiredFields, ...optionalFields },
    { requiredKeys: Object.keys(requiredFields) },
  );
}

function mergeRecords(...records) {
  return fc.tuple(...records).map(parts => Object.assign({}, ...parts));
}

function createKey(byteCount, encoding) {
  return fc
    .nat(255)
    .map(byte => Buffer.alloc(byteCount, byte).toString(encoding));
}

const handshakeFields = {
  sni: fc.domain(),
  alpn: constantFrom('h2', 'h2,http/1.1'),
};
const certificateFields = {
  pinnedCertificateSha256: createKey(32, 'hex'),
  certificateVerifyName: fc.domain(),
  echConfigList: createKey(20, 'base64'),
};
const clientHelloFingerprint = constantFrom('chrome', 'qq');
const tlsFields = { security: constant('tls'), allowInsecure: fc.boolean() };
const noSecurity = constant({ security: 'none' });
const tls = createRecord(tlsFields, {
  ...handshakeFields,
  ...certificateFields,
  clientHelloFingerprint,
});
const reality = createRecord(
  { security: constant('reality'), publicKey: createKey(32, 'base64url') },
  {
    ...handshakeFields,
    clientHelloFingerprint,
    shortId: createKey(4, 'hex'),
    spiderX: text,
    mldsa65VerifyKey: createKey(1952, 'base64url'),
  },
);

const hostHeader = fc.domain();
const upgrade = createRecord(
  { network: constantFrom('ws', 'httpupgrade'), path: text },
  { hostHeader, headers: constant('User-Agent: a b, c\nX-Token: a&b=#c') },
);
const network = oneof(
  constant({ network: 'tcp' }),
  createRecord(
    { network: constant('tcp'), headerType: constant('http') },
    { path: text, hostHeader },
  ),
  upgrade,
  createRecord(
    { network: constant('grpc') },
    { serviceName: text, hostHeader, mode: constantFrom('gun', 'multi') },
  ),
  createRecord(
    { network: constant('xhttp'), path: text },
    {
      hostHeader,
      mode: constantFrom('auto', 'stream-one'),
      xhttpOptions: json,
    },
  ),
);
const stream = mergeRecords(
  network,
  oneof(noSecurity, tls, reality),
  createRecord({}, { finalMask: json }),
);

const vless = createRecord(
  {
    protocol: constant('vless'),
    uuid: fc.uuid(),
    encryption: constantFrom('none', 'mlkem768x25519plus.native.0rtt.a'),
  },
  { flow: constant('xtls-rprx-vision') },
);
const vmess = createRecord({
  protocol: constant('vmess'),
  uuid: fc.uuid(),
  encryption: constantFrom('auto', 'chacha20-poly1305', 'none'),
  alterId: fc.nat(64),
});
const trojan = createRecord({ protocol: constant('trojan'), password: secret });
const shadowsocks = oneof(
  createRecord(
    {
      protocol: constant('shadowsocks'),
      method: constantFrom(...SHADOWSOCKS_METHODS.slice(0, 4)),
      password: secret,
    },
    {
      prefix: fc.string({
        unit: fc.nat(255).map(code => String.fromCharCode(code)),
        minLength: 1,
        maxLength: 8,
      }),
    },
  ),
  createRecord({
    protocol: constant('shadowsocks'),
    method: constant('2022-blake3-aes-256-gcm'),
    password: createKey(32, 'base64'),
  }),
);
const plugin = createRecord(
  { plugin: constantFrom('obfs-local', 'v2ray-plugin') },
  { pluginOptions: text },
);
const hysteria2 = createRecord(
  { protocol: constant('hysteria2'), ...tlsFields },
  {
    ...handshakeFields,
    ...certificateFields,
    password: secret,
    finalMask: json,
    portRanges: constant('443,5000-6000'),
  },
);
const obfuscation = oneof(
  constant({}),
  createRecord({ obfs: constant('salamander'), obfsPassword: secret }),
);
const ssh = createRecord(
  { protocol: constant('ssh'), user: text },
  {
    hostKeys: constant('ssh-ed25519 AAAAfake+1\nssh-rsa AAAAfake/2='),
    udpgwPort: port,
    connectionPool: constantFrom('on', 'off'),
  },
);
const sshLogin = oneof(
  createRecord({ password: secret }),
  createRecord(
    { privateKey: constant(TEST_PRIVATE_KEY) },
    { privateKeyPassphrase: secret },
  ),
);

const httpProxy = createRecord(
  {
    network: constant('httpconnect'),
    httpProxyHost: fc.domain(),
    httpProxyPort: port,
  },
  { httpProxyUser: constant('a@b'), httpProxyPassword: secret },
);
const anytls = createRecord({ protocol: constant('anytls'), password: secret });
const customCipherTls = createRecord({
  ...tlsFields,
  clientHelloFingerprint: constant('unsafe'),
  cipherSuites: constant('TLS_AES_128_GCM_SHA256:TLS_AES_256_GCM_SHA384'),
});
const wireguard = createRecord(
  {
    protocol: constant('wireguard'),
    privateKey: createKey(32, 'base64'),
    publicKey: createKey(32, 'base64'),
    localAddresses: constantFrom('10.0.0.2', '10.0.0.2/24,fd00::2/64'),
  },
  {
    presharedKey: createKey(32, 'base64'),
    allowedIps: constant('192.168.1.0/24,::/0'),
    mtu: constant(1420),
    keepaliveSeconds: fc.nat(60),
    reserved: constant('0,17,255'),
    tunnelDns: constantFrom('10.0.0.1, fd00::1', 'https://dns.example.com/a'),
  },
);

/** Generates valid ServerConfig values, with link syntax inside every free-text field. */
export const serverArbitrary = mergeRecords(
  createRecord(
    {
      name: text,
      host: oneof(fc.domain(), fc.ipV4(), constant('2001:db8::10')),
      port,
    },
    {},
  ),
  oneof(
    mergeRecords(vless, stream),
    mergeRecords(vmess, stream),
    mergeRecords(trojan, stream),
    mergeRecords(shadowsocks, oneof(stream, plugin)),
    mergeRecords(hysteria2, obfuscation),
    mergeRecords(
      ssh,
      sshLogin,
      oneof(constant({}), upgrade, httpProxy),
      oneof(noSecurity, tls),
    ),
    mergeRecords(anytls, oneof(tls, customCipherTls, reality)),
    wireguard,
  ),
);
