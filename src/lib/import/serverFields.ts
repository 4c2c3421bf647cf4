import type { Protocol, SecurityLayer, ServerConfig } from '../../types/server';
import type { ConfigField, FieldValues } from './types';

export const SHADOWSOCKS_METHODS = [
  'aes-128-gcm',
  'aes-256-gcm',
  'chacha20-ietf-poly1305',
  'xchacha20-ietf-poly1305',
  '2022-blake3-aes-128-gcm',
  '2022-blake3-aes-256-gcm',
  '2022-blake3-chacha20-poly1305',
];
export const SHADOWSOCKS_PLUGINS = ['obfs-local', 'v2ray-plugin'];
export const HYSTERIA_OBFUSCATIONS = ['salamander', 'gecko'];

export const DEFAULT_PORTS: Partial<Record<Protocol, string>> = {
  trojan: '443',
  hysteria2: '443',
  ssh: '22',
};

/** The first layer is the default of an entry that names none. */
export const PROTOCOL_SECURITY_LAYERS: Record<Protocol, SecurityLayer[]> = {
  vless: ['none', 'tls', 'reality'],
  vmess: ['none', 'tls', 'reality'],
  trojan: ['tls', 'reality', 'none'],
  shadowsocks: ['none', 'tls', 'reality'],
  ssh: ['none', 'tls'],
  hysteria2: ['tls'],
};

export function getNetworkModes(network: string | undefined): string[] {
  return network === 'grpc'
    ? ['gun', 'multi']
    : ['auto', 'packet-up', 'stream-up', 'stream-one'];
}

type Condition = (values: FieldValues) => boolean;

function requireValue(
  field: ConfigField,
  ...expectedValues: string[]
): Condition {
  return values =>
    expectedValues.includes(values[field] ?? '') &&
    isFieldApplicable(field, values);
}

function requireProtocol(...protocols: Protocol[]): Condition {
  return requireValue('protocol', ...protocols);
}

const isAlwaysApplicable: Condition = () => true;
const isSsh = requireProtocol('ssh');
const isShadowsocks = requireProtocol('shadowsocks');
const isHysteria = requireProtocol('hysteria2');
const hasPlugin = requireValue('plugin', ...SHADOWSOCKS_PLUGINS);
const hasTls = requireValue('security', 'tls');
const hasCertificate: Condition = values =>
  hasTls(values) ||
  (hasPlugin(values) && /(^|;)tls\b/.test(values.pluginOptions ?? ''));
const hasReality = requireValue('security', 'reality');
const hasHandshake = requireValue('security', 'tls', 'reality');
const hasGrpc = requireValue('network', 'grpc');
const hasHttpNetwork = requireValue('network', 'ws', 'httpupgrade', 'xhttp');
const hasHttpHeader = requireValue('headerType', 'http');
const hasPath: Condition = values =>
  hasHttpNetwork(values) || hasHttpHeader(values);

/** When each field has an effect. The parsers and the editor keep only those. */
const FIELD_CONDITIONS: Record<ConfigField, Condition> = {
  protocol: isAlwaysApplicable,
  name: isAlwaysApplicable,
  host: isAlwaysApplicable,
  port: isAlwaysApplicable,

  user: isSsh,
  password: requireProtocol('trojan', 'shadowsocks', 'ssh', 'hysteria2'),
  uuid: requireProtocol('vless', 'vmess'),
  method: isShadowsocks,
  encryption: requireProtocol('vless', 'vmess'),
  alterId: requireProtocol('vmess'),
  // A flow on Trojan is kept, so that the server is marked as unsupported.
  flow: ({ protocol, flow }) =>
    protocol === 'vless' || (protocol === 'trojan' && Boolean(flow)),

  network: values =>
    !isSsh(values) && !isHysteria(values) && !hasPlugin(values),
  path: hasPath,
  hostHeader: values => hasPath(values) || hasGrpc(values),
  serviceName: hasGrpc,
  mode: requireValue('network', 'grpc', 'xhttp'),
  headerType: requireValue('network', 'tcp'),
  xhttpOptions: requireValue('network', 'xhttp'),
  finalMask: values => !isSsh(values),
  plugin: isShadowsocks,
  pluginOptions: hasPlugin,
  prefix: isShadowsocks,
  obfs: isHysteria,
  obfsPassword: requireValue('obfs', ...HYSTERIA_OBFUSCATIONS),
  portRanges: isHysteria,

  security: values => !hasPlugin(values),
  sni: hasHandshake,
  alpn: hasHandshake,
  clientHelloFingerprint: values => hasHandshake(values) && !isHysteria(values),
  allowInsecure: hasCertificate,
  pinnedCertificateSha256: hasCertificate,
  certificateVerifyName: hasCertificate,
  echConfigList: hasTls,
  publicKey: hasReality,
  shortId: hasReality,
  spiderX: hasReality,
  mldsa65VerifyKey: hasReality,

  privateKey: isSsh,
  privateKeyPassphrase: values => isSsh(values) && Boolean(values.privateKey),
  hostKeys: isSsh,
  udpgwPort: isSsh,
  connectionPool: isSsh,
};

export const CONFIG_FIELDS = Object.keys(FIELD_CONDITIONS) as ConfigField[];

export function isFieldApplicable(
  field: ConfigField,
  values: FieldValues,
): boolean {
  return FIELD_CONDITIONS[field](values);
}

/** Returns the path that an entry without one uses. */
export function getDefaultPath(values: FieldValues): string {
  return hasHttpNetwork(values) ? '/' : '';
}

/** Returns every field of `config` as text. */
export function getFieldValues(
  config: Partial<ServerConfig>,
): Required<FieldValues> {
  const values = Object.fromEntries(
    CONFIG_FIELDS.map(field => [field, String(config[field] ?? '')]),
  ) as Required<FieldValues>;
  return { ...values, allowInsecure: config.allowInsecure ? '1' : '' };
}

/** Returns text that is equal for configs that are equal in every field. */
export function getConfigKey(config: ServerConfig): string {
  const fields = CONFIG_FIELDS.filter(field => config[field] !== undefined);
  return JSON.stringify([fields, fields.map(field => config[field])]);
}
