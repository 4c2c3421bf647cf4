import { decodeBase64 } from '../encoding';
import { parseJson, readList, readObject, readText } from '../json';
import type { ProviderRule } from './ruleOffer';
import { parsePrefixedTarget, parseTarget } from './targets';

const LINK_PREFIX = /^happ:\/\/routing\/(?:on)?add\//i;
const DEFAULT_ROUTE_ORDER = ['block', 'proxy', 'direct'];

function parseEntry(entry: string): string[] {
  return parsePrefixedTarget(entry) ?? parseTarget(entry);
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
