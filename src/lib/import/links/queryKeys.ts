import type { ConfigField, FieldValues } from '../types';
import type { Query } from './linkParts';

interface QueryKey {
  field: ConfigField;
  key: string;
  lowerCaseKeys: string[];
}

export type QueryKeys = QueryKey[];

/** `key` is the one that is written, and it wins over `aliases` on reading. */
export function defineKey(
  field: ConfigField,
  key: string,
  ...aliases: string[]
): QueryKey {
  return {
    field,
    key,
    lowerCaseKeys: [key, ...aliases].map(name => name.toLowerCase()),
  };
}

const SHARED_KEYS: QueryKeys = [
  defineKey('sni', 'sni', 'peer'),
  defineKey('alpn', 'alpn'),
  defineKey('certificateVerifyName', 'vcn'),
  defineKey('echConfigList', 'ech'),
  defineKey('finalMask', 'fm'),
];

const STREAM_KEYS: QueryKeys = [
  defineKey('path', 'path'),
  defineKey('mode', 'mode'),
  defineKey('xhttpOptions', 'extra'),
  ...SHARED_KEYS,
  defineKey('clientHelloFingerprint', 'fp'),
  defineKey('allowInsecure', 'allowInsecure', 'insecure', 'allow_insecure'),
  defineKey('pinnedCertificateSha256', 'pcs', 'pinSHA256'),
  defineKey('publicKey', 'pbk'),
  defineKey('shortId', 'sid'),
  defineKey('spiderX', 'spx'),
  defineKey('mldsa65VerifyKey', 'pqv'),
];

const URI_KEYS: QueryKeys = [
  defineKey('network', 'type'),
  defineKey('security', 'security'),
  defineKey('encryption', 'encryption'),
  defineKey('alterId', 'alterId', 'aid'),
  defineKey('flow', 'flow'),
  defineKey('headerType', 'headerType'),
  defineKey('serviceName', 'serviceName'),
  defineKey('prefix', 'prefix'),
  ...STREAM_KEYS,
];
const HTTP_URI_KEYS: QueryKeys = [...URI_KEYS, defineKey('hostHeader', 'host')];
const GRPC_URI_KEYS: QueryKeys = [
  ...URI_KEYS,
  defineKey('hostHeader', 'authority'),
];

export function getUriKeys(network = ''): QueryKeys {
  return network.toLowerCase() === 'grpc' ? GRPC_URI_KEYS : HTTP_URI_KEYS;
}

export const SSH_KEYS: QueryKeys = [
  ...URI_KEYS,
  defineKey('privateKey', 'pk'),
  defineKey('privateKeyPassphrase', 'passphrase'),
  defineKey('hostKeys', 'hk'),
  defineKey('udpgwPort', 'udpgw'),
  defineKey('connectionPool', 'pool'),
];

export const HYSTERIA_KEYS: QueryKeys = [
  ...SHARED_KEYS,
  defineKey('allowInsecure', 'insecure', 'allowInsecure', 'allow_insecure'),
  defineKey('pinnedCertificateSha256', 'pinSHA256', 'pcs'),
  defineKey('obfs', 'obfs'),
  defineKey('obfsPassword', 'obfs-password'),
  defineKey('portRanges', 'mport'),
];

export const VMESS_JSON_KEYS: QueryKeys = [
  defineKey('name', 'ps'),
  defineKey('host', 'add'),
  defineKey('port', 'port'),
  defineKey('uuid', 'id'),
  defineKey('alterId', 'aid'),
  defineKey('encryption', 'scy'),
  defineKey('network', 'net'),
  defineKey('headerType', 'type'),
  defineKey('security', 'tls'),
  defineKey('hostHeader', 'host', 'authority'),
  ...STREAM_KEYS,
];

export const SHADOWROCKET_KEYS: QueryKeys = [
  defineKey('name', 'remarks'),
  defineKey('alterId', 'alterId'),
  defineKey('network', 'obfs'),
  defineKey('hostHeader', 'obfsParam'),
  ...STREAM_KEYS,
];

export function readQueryFields(
  query: Query,
  queryKeys: QueryKeys,
): FieldValues {
  const values: FieldValues = {};
  for (const { field, lowerCaseKeys } of queryKeys) {
    const key = lowerCaseKeys.find(candidate => query.get(candidate));
    const value = key && query.get(key);
    if (value) {
      values[field] = value;
    }
  }
  return values;
}

/** Returns the key and the value of each field that is present. */
export function listQueryPairs(
  values: FieldValues,
  queryKeys: QueryKeys,
): [string, string][] {
  return queryKeys.flatMap(({ field, key }) =>
    values[field] ? [[key, values[field]]] : [],
  );
}
