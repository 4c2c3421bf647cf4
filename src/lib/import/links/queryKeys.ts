import type { ConfigField, FieldValues } from '../types';
import type { Query } from './linkParts';

/** A field and its keys. The first key wins on reading, and is the one written. */
export type QueryKeys = [
  field: ConfigField,
  key: string,
  ...aliases: string[],
][];

const SHARED_KEYS: QueryKeys = [
  ['sni', 'sni', 'peer'],
  ['alpn', 'alpn'],
  ['certificateVerifyName', 'vcn'],
  ['echConfigList', 'ech'],
  ['finalMask', 'fm'],
];

const STREAM_KEYS: QueryKeys = [
  ['path', 'path'],
  ['mode', 'mode'],
  ['xhttpOptions', 'extra'],
  ...SHARED_KEYS,
  ['clientHelloFingerprint', 'fp'],
  ['allowInsecure', 'allowInsecure', 'insecure', 'allow_insecure'],
  ['pinnedCertificateSha256', 'pcs', 'pinSHA256'],
  ['publicKey', 'pbk'],
  ['shortId', 'sid'],
  ['spiderX', 'spx'],
  ['mldsa65VerifyKey', 'pqv'],
];

const URI_KEYS: QueryKeys = [
  ['network', 'type'],
  ['security', 'security'],
  ['encryption', 'encryption'],
  ['alterId', 'alterId', 'aid'],
  ['flow', 'flow'],
  ['headerType', 'headerType'],
  ['serviceName', 'serviceName'],
  ['prefix', 'prefix'],
  ...STREAM_KEYS,
];
const HTTP_URI_KEYS: QueryKeys = [...URI_KEYS, ['hostHeader', 'host']];
const GRPC_URI_KEYS: QueryKeys = [...URI_KEYS, ['hostHeader', 'authority']];

export function getUriKeys(network = ''): QueryKeys {
  return network.toLowerCase() === 'grpc' ? GRPC_URI_KEYS : HTTP_URI_KEYS;
}

export const SSH_KEYS: QueryKeys = [
  ...URI_KEYS,
  ['privateKey', 'pk'],
  ['privateKeyPassphrase', 'passphrase'],
  ['hostKeys', 'hk'],
  ['udpgwPort', 'udpgw'],
  ['connectionPool', 'pool'],
];

export const HYSTERIA_KEYS: QueryKeys = [
  ...SHARED_KEYS,
  ['allowInsecure', 'insecure', 'allowInsecure', 'allow_insecure'],
  ['pinnedCertificateSha256', 'pinSHA256', 'pcs'],
  ['obfs', 'obfs'],
  ['obfsPassword', 'obfs-password'],
  ['portRanges', 'mport'],
];

export const VMESS_JSON_KEYS: QueryKeys = [
  ['name', 'ps'],
  ['host', 'add'],
  ['port', 'port'],
  ['uuid', 'id'],
  ['alterId', 'aid'],
  ['encryption', 'scy'],
  ['network', 'net'],
  ['headerType', 'type'],
  ['security', 'tls'],
  ['hostHeader', 'host', 'authority'],
  ...STREAM_KEYS,
];

export const SHADOWROCKET_KEYS: QueryKeys = [
  ['name', 'remarks'],
  ['alterId', 'alterId'],
  ['network', 'obfs'],
  ['hostHeader', 'obfsParam'],
  ...STREAM_KEYS,
];

export function readQueryFields(
  query: Query,
  queryKeys: QueryKeys,
): FieldValues {
  const values: FieldValues = {};
  for (const [field, ...keys] of queryKeys) {
    const value = keys.map(key => query.get(key.toLowerCase())).find(Boolean);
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
  return queryKeys.flatMap(([field, key]) =>
    values[field] ? [[key, values[field]]] : [],
  );
}
