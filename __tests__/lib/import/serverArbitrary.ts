import fc from 'fast-check';

import { SHADOWSOCKS_METHODS } from '../../../src/lib/import/serverFields';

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
const network = oneof(
  constant({ network: 'tcp' }),
  createRecord(
    { network: constant('tcp'), headerType: constant('http') },
    { path: text, hostHeader },
  ),
  createRecord(
    { network: constantFrom('ws', 'httpupgrade'), path: text },
    { hostHeader },
  ),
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

/** Generates valid ServerConfig values, with link syntax inside every free-text field. */
export const serverArbitrary = mergeRecords(
  createRecord({
    name: text,
    host: oneof(fc.domain(), fc.ipV4(), constant('2001:db8::10')),
    port,
  }),
  oneof(
    mergeRecords(vless, stream),
    mergeRecords(vmess, stream),
    mergeRecords(trojan, stream),
    mergeRecords(shadowsocks, oneof(stream, plugin)),
    mergeRecords(hysteria2, obfuscation),
    mergeRecords(ssh, sshLogin, oneof(noSecurity, tls)),
  ),
);
