import { decodeBase64 } from '../encoding';
import { parseJson, readList, readObject, readText } from '../json';
import type { ProviderRule } from './ruleOffer';
import {
  parseCountryTarget,
  parseExactTarget,
  parseKeywordTarget,
  parseTarget,
  type TargetParser,
} from './targets';

const LINK_PREFIX = /^happ:\/\/routing\/(?:on)?add\//i;
const DEFAULT_ROUTE_ORDER = ['block', 'proxy', 'direct'];

/** Xray's prefixes. `geosite:`, `regexp:` and `ext:` need data that is not here. */
const TARGET_PARSERS = new Map<string, TargetParser>([
  ['domain', parseTarget],
  ['full', parseExactTarget],
  ['keyword', parseKeywordTarget],
  ['geoip', parseCountryTarget],
]);

function parseEntry(entry: string): string[] {
  // A letter beyond f tells a prefix from the first group of an IPv6 address.
  const [, prefix, value = ''] =
    /^([a-f]{0,4}[g-z][a-z-]*):(.*)/i.exec(entry) ?? [];
  return prefix
    ? (TARGET_PARSERS.get(prefix.toLowerCase())?.(value) ?? [])
    : parseTarget(entry);
}

/** Reads Happ's `routing` header: a link that ends in a base64 JSON profile. */
export function readHappRules(
  headers: [name: string, value: string][],
): ProviderRule[] {
  const [, header = ''] =
    headers.findLast(([name]) => name.toLowerCase() === 'routing') ?? [];
  const json = decodeBase64(header.trim().replace(LINK_PREFIX, '')) ?? '';
  const profile = new Map(
    Object.entries(readObject(parseJson(json))).map(([key, value]) => [
      key.toLowerCase(),
      value,
    ]),
  );
  const statedOrder = readText(profile.get('routeorder')).toLowerCase();
  return [...DEFAULT_ROUTE_ORDER]
    .sort(
      (left, right) => statedOrder.indexOf(left) - statedOrder.indexOf(right),
    )
    .flatMap(route =>
      [`${route}sites`, `${route}ip`]
        .flatMap(key => readList(profile.get(key)))
        .map(entry => ({
          targets: parseEntry(readText(entry).trim()),
          isDirect: route === 'direct',
        })),
    );
}
