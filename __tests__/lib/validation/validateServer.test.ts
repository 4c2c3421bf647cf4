import { createPrivateKey, generateKeyPairSync } from 'node:crypto';

import fc from 'fast-check';

import { parseLink } from '../../../src/lib/import/parseLink';
import {
  changeField,
  changeProtocol,
  createDraft,
  validateServer,
} from '../../../src/lib/validation/serverDraft';
import linkCases from '../../fixtures/links.json';
import {
  PROPERTY_OPTIONS,
  serverArbitrary,
  TEST_PRIVATE_KEY,
} from '../import/serverArbitrary';

const VALID_DRAFT = {
  ...createDraft(),
  host: 'node.example.com',
  uuid: 'aaaaaaaa-bbbb-4ccc-8ddd-000000000001',
  user: 'testuser',
  password: 'fake-password',
  method: 'aes-256-gcm',
  publicKey: Buffer.alloc(32).toString('base64url'),
};

const { privateKey: ENCRYPTED_PEM_KEY } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  privateKeyEncoding: {
    type: 'sec1',
    format: 'pem',
    cipher: 'aes-128-cbc',
    passphrase: 'fake',
  },
});

function validateChanges(changes) {
  return validateServer({ ...VALID_DRAFT, ...changes });
}

test('every field of a server survives the editor', () => {
  fc.assert(
    fc.property(serverArbitrary, config => {
      const server = { ...config, expiresAt: '2030-01-01T00:00:00.000Z' };
      expect(validateServer(createDraft(server))).toEqual({
        server,
        errors: {},
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('of the valid fixture links, only SSH links without a password need more input', () => {
  const incompleteIds = linkCases
    .filter(
      ({ input, expected }) =>
        expected?.protocol &&
        !validateServer(createDraft(parseLink(input).config)).server,
    )
    .map(({ id }) => id);

  expect(incompleteIds).toEqual(['ssh-no-password-1', 'ssh-ipv6-1']);
});

test.each([
  [
    { host: ' ', uuid: '' },
    { host: 'required', uuid: 'required' },
  ],
  [{ host: 'node.example.com:443' }, { host: 'invalid_host' }],
  [{ port: '65536' }, { port: 'invalid_port' }],
  [{ uuid: 'aaaaaaaa-bbbb-4ccc-8ddd-00000000000' }, { uuid: 'invalid_uuid' }],
  [{ sni: 'https://node.example.com' }, { sni: 'invalid_host' }],
  [
    { pinnedCertificateSha256: 'abcd' },
    { pinnedCertificateSha256: 'invalid_pin' },
  ],
  [{ security: 'reality', publicKey: '' }, { publicKey: 'required' }],
  [{ security: 'reality', publicKey: 'abcd' }, { publicKey: 'invalid_key' }],
  [{ security: 'reality', shortId: 'abc' }, { shortId: 'invalid_short_id' }],
  [{ network: 'xhttp', xhttpOptions: '[]' }, { xhttpOptions: 'invalid_json' }],
  [{ protocol: 'vmess', alterId: '-1' }, { alterId: 'invalid_value' }],
  [{ protocol: 'trojan', password: '' }, { password: 'required' }],
  [
    { protocol: 'shadowsocks', method: '2022-blake3-aes-128-gcm' },
    { password: 'invalid_key' },
  ],
  [{ protocol: 'shadowsocks', prefix: 'я' }, { prefix: 'invalid_prefix' }],
  [{ protocol: 'hysteria2', obfs: 'salamander' }, { obfsPassword: 'required' }],
  [
    { protocol: 'hysteria2', portRanges: '6000-5000' },
    { portRanges: 'invalid_port_ranges' },
  ],
  [{ protocol: 'ssh', user: '' }, { user: 'required' }],
  [{ protocol: 'ssh', password: '' }, { password: 'password_or_key_required' }],
  [
    { protocol: 'ssh', privateKey: 'ssh-ed25519 AAAAfake' },
    { privateKey: 'invalid_private_key' },
  ],
  [{ protocol: 'ssh', hostKeys: 'SHA256:abcd' }, { hostKeys: 'invalid_key' }],
  [{ protocol: 'ssh', udpgwPort: '0' }, { udpgwPort: 'invalid_port' }],
])('%j is refused with %j', (changes, errors) => {
  expect(validateChanges(changes)).toEqual({ errors });
});

test.each([
  [{ host: ' Node.Example.COM ' }, { host: 'node.example.com' }],
  [
    { host: '[2001:DB8::1]' },
    { host: '2001:db8::1', name: '[2001:db8::1]:443' },
  ],
  [
    { host: '۱۹۲.۰.۲.۱', port: '۸۴۴۳' },
    { host: '192.0.2.1', port: 8443 },
  ],
  [
    { protocol: 'hysteria2', password: '', portRanges: '443, 5000 - 6000' },
    { portRanges: '443,5000-6000' },
  ],
])('%j is saved as %j', (changes, expected) => {
  expect(validateChanges(changes).server).toMatchObject(expected);
});

test('an SSH key replaces the password', () => {
  expect(
    validateChanges({
      protocol: 'ssh',
      password: '',
      privateKey: TEST_PRIVATE_KEY,
    }).errors,
  ).toEqual({});
});

test('an encrypted key needs its passphrase', () => {
  const { errors } = validateChanges({
    protocol: 'ssh',
    privateKey: ENCRYPTED_PEM_KEY,
  });

  expect(errors).toEqual({ privateKeyPassphrase: 'required' });
});

test('a key whose line breaks became spaces is restored to PEM that OpenSSL reads', () => {
  const { server } = validateChanges({
    protocol: 'ssh',
    privateKey: ENCRYPTED_PEM_KEY.replaceAll('\n', ' '),
    privateKeyPassphrase: 'fake',
  });

  expect(
    createPrivateKey({ key: server.privateKey, passphrase: 'fake' })
      .asymmetricKeyType,
  ).toBe('ec');
});

test('fields that do not apply are neither checked nor saved', () => {
  const { server } = validateChanges({
    protocol: 'ssh',
    security: 'none',
    flow: 'xtls-rprx-vision',
    path: '/a',
    shortId: 'invalid',
  });

  expect(server).toStrictEqual({
    protocol: 'ssh',
    name: 'node.example.com:443',
    host: 'node.example.com',
    port: 443,
    user: 'testuser',
    password: 'fake-password',
    security: 'none',
  });
});

test('a Shadowsocks plugin replaces the network and the security layer', () => {
  const { server } = validateChanges({
    protocol: 'shadowsocks',
    network: 'ws',
    plugin: 'v2ray-plugin',
  });

  expect([server.plugin, server.network, server.security]).toEqual([
    'v2ray-plugin',
    undefined,
    undefined,
  ]);
});

test('changing from VLESS to VMess does not carry over the encryption none', () => {
  expect(changeProtocol(VALID_DRAFT, 'vmess', VALID_DRAFT).encryption).toBe(
    'auto',
  );
});

test.each([
  ['443', '22'],
  ['2222', '2222'],
])('changing to SSH turns port %s into %s', (port, expectedPort) => {
  expect(
    changeProtocol({ ...VALID_DRAFT, port }, 'ssh', VALID_DRAFT).port,
  ).toBe(expectedPort);
});

test('changing the protocol and back restores the draft', () => {
  const initialDraft = { ...VALID_DRAFT, port: '8443', security: 'reality' };
  const sshDraft = changeProtocol(initialDraft, 'ssh', initialDraft);

  expect(changeProtocol(sshDraft, 'vless', initialDraft)).toEqual(initialDraft);
});

test('changing the network clears the mode', () => {
  const draft = { ...VALID_DRAFT, network: 'grpc', mode: 'multi' };

  expect(changeField(draft, 'network', 'xhttp').mode).toBe('');
});
