import type { ServerConfig } from '../../../types/server';
import { encodeBase64 } from '../../encoding';
import { isObject, parseJson, readJoinedText, readJsonText } from '../../json';
import { getFieldValues } from '../../protocols/fieldValues';
import { parseBoolean } from '../../text';
import type { EntryFields } from '../types';
import { normalizeKey, type Query } from './linkParts';
import {
  type KeyOverrides,
  listQueryPairs,
  readQueryFields,
} from './queryKeys';

const JSON_KEYS: KeyOverrides = {
  name: ['ps'],
  host: ['add'],
  port: ['port'],
  uuid: ['id'],
  alterId: ['aid'],
  encryption: ['scy'],
  network: ['net'],
  headerType: ['type'],
  security: ['tls'],
  hostHeader: ['host', 'authority'],
  serviceName: [],
};

export function readVmessJson(text: string): EntryFields {
  const json = parseJson(text);
  if (!isObject(json)) {
    return { refusal: 'unrecognized_link' };
  }
  const query: Query = new Map(
    Object.entries(json).map(([key, value]) => [
      normalizeKey(key),
      Array.isArray(value) ? readJoinedText(value) : readJsonText(value),
    ]),
  );
  const values = readQueryFields('vmess', query, JSON_KEYS);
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

export function formatVmessLink(config: ServerConfig): string {
  const values = getFieldValues({
    ...config,
    headerType: config.headerType ?? config.mode ?? 'none',
    path: config.serviceName ?? config.path,
  });
  const pairs = listQueryPairs('vmess', values, JSON_KEYS);
  const json = { v: '2', ...Object.fromEntries(pairs) };
  return `vmess://${encodeBase64(JSON.stringify(json))}`;
}
