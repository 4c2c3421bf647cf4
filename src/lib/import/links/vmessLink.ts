import { decodeBase64, decodePercent } from '../encoding';
import {
  isObject,
  type JsonObject,
  parseJson,
  readJoinedText,
  readJsonText,
  readObject,
  readText,
} from '../json';
import { parseBoolean, splitAtFirst } from '../text';
import type { FieldValues } from '../types';
import { type LinkParts, type Query, splitAuthority } from './linkParts';
import {
  readQueryFields,
  SHADOWROCKET_KEYS,
  VMESS_JSON_KEYS,
} from './queryKeys';

function readJsonForm(json: JsonObject): FieldValues {
  const query: Query = new Map(
    Object.entries(json).map(([key, value]) => [
      key.toLowerCase(),
      Array.isArray(value) ? readJoinedText(value) : readJsonText(value),
    ]),
  );
  const values = readQueryFields(query, VMESS_JSON_KEYS);
  const security = parseBoolean(values.security)
    ? 'tls'
    : (values.security ?? '');
  return Object.assign(values, {
    security: /^(tls|reality)$/i.test(security) ? security : 'none',
    // The keys `type` and `path` have a different meaning for each network.
    mode: values.mode ?? values.headerType,
    serviceName: values.path,
  });
}

function readShadowrocketForm(text: string, query: Query): FieldValues | null {
  const { userinfo, host, port } = splitAuthority(text);
  if (!/^[\w-]+:/.test(userinfo)) {
    return null;
  }
  const [encryption, uuid] = splitAtFirst(userinfo, ':');
  const values = readQueryFields(query, SHADOWROCKET_KEYS);
  // `obfsParam` is a hostname or a JSON object of headers.
  const headers = readObject(parseJson(values.hostHeader ?? '{}'));
  return {
    ...values,
    host,
    port,
    encryption,
    uuid,
    serviceName: values.path,
    hostHeader: readText(headers.Host) || values.hostHeader,
    security: parseBoolean(query.get('tls')) ? 'tls' : 'none',
  };
}

/** Reads the two base64 forms. Returns null when `payload` is neither. */
export function readEncodedVmessLink({
  payload,
  query,
}: LinkParts): FieldValues | null {
  const text = decodeBase64(decodePercent(payload))?.trim() ?? '';
  const json = parseJson(text);
  return isObject(json)
    ? readJsonForm(json)
    : readShadowrocketForm(text, query);
}
