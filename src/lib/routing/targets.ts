import { toUnicode } from 'punycode/punycode.js';

import { parseHostInput } from '../diagnostics/hostInput';
import { parseAddress, parseCidr, splitIntoCidrs } from './ranges';
import { COUNTRY_PREFIX, EXACT_PREFIX, KEYWORD_PREFIX } from './ruleText';

/** A domain that needs no normalisation, as nearly every entry of a list is. */
const PLAIN_DOMAIN =
  /^(?=.{1,253}$)(?:[a-z\d_](?:[a-z\d_-]{0,61}[a-z\d_])?\.)+[a-z]{2,63}$/;
/** `*.example.com`, Clash's `+.example.com`, and `.example.com`. */
const WILDCARD_LABEL = /^[*+]?\./;
/** An ad blocker's exception or anchor, which `parseHostInput` would drop as a login or a title. */
const FILTER_SYNTAX = /^[^/]*[@|]/;
const PRIVATE_RANGES = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
];

/** Turns one entry into Rule targets. An entry that is not understood gives none. */
export type TargetParser = (text: string) => string[];

export function isPlainDomain(text: string): boolean {
  return PLAIN_DOMAIN.test(text);
}

export function isRange(target: string): boolean {
  return target.includes('/');
}

export function isTopLevelDomain(target: string): boolean {
  return !/[.:]/.test(target);
}

export function hasWildcardLabel(text: string): boolean {
  return WILDCARD_LABEL.test(text);
}

/** Returns null unless `text` is written as a CIDR range or as `first-last`. */
function parseRange(text: string): string[] | null {
  const [, firstText = '', separator, remainder = ''] =
    /^([^/-]+)([/-])([\p{N}a-f:.-]+)$/iu.exec(text) ?? [];
  const first = separator ? parseAddress(firstText) : null;
  if (!first) {
    return null;
  }
  if (separator === '/') {
    return parseCidr(first, remainder);
  }
  const last = parseAddress(remainder);
  return last ? splitIntoCidrs(first, last) : [];
}

/** Parses a domain, a URL, an IP address or a range. */
export const parseTarget: TargetParser = text => {
  const name = text.replace(WILDCARD_LABEL, '');
  if (isPlainDomain(name)) {
    return [name];
  }
  const ranges = parseRange(text);
  if (ranges) {
    return ranges;
  }
  const parsed = parseHostInput(name);
  if ('error' in parsed || FILTER_SYNTAX.test(name)) {
    return [];
  }
  const address = parseAddress(parsed.host);
  return address ? parseCidr(address) : [parsed.host];
};

export const parseExactTarget: TargetParser = text =>
  parseTarget(text).map(target =>
    isRange(target) ? target : EXACT_PREFIX + target,
  );

export const parseKeywordTarget: TargetParser = text =>
  /^[\w.-]{1,253}$/.test(text) ? [KEYWORD_PREFIX + text.toLowerCase()] : [];

/** Parses a country code, or the name by which Clash or Xray means the LAN. */
export const parseCountryTarget: TargetParser = text => {
  if (/^(lan|private)$/i.test(text)) {
    return PRIVATE_RANGES;
  }
  return /^[a-z]{2}$/i.test(text) ? [COUNTRY_PREFIX + text.toUpperCase()] : [];
};

/** `geosite:`, `regexp:` and `ext:` need data that is not here. */
const PREFIX_PARSERS = new Map<string, TargetParser>([
  ['domain', parseTarget],
  ['full', parseExactTarget],
  ['keyword', parseKeywordTarget],
  ['geoip', parseCountryTarget],
]);

/** Parses Xray's `prefix:value`. Returns null when `text` has no prefix. */
export function parsePrefixedTarget(text: string): string[] | null {
  // A letter beyond f tells a prefix from the first group of an IPv6 address.
  const [, prefix, value = ''] =
    /^([a-f]{0,4}[g-z][a-z-]*):(?!\/\/)(.*)/i.exec(text) ?? [];
  return prefix
    ? (PREFIX_PARSERS.get(prefix.toLowerCase())?.(value) ?? [])
    : null;
}

/** Returns `target` as a user would write it. */
export function formatRuleTarget(target: string): string {
  if (isRange(target)) {
    return target.replace(target.includes(':') ? /\/128$/ : /\/32$/, '');
  }
  if (target.startsWith(KEYWORD_PREFIX)) {
    return `*${target.slice(KEYWORD_PREFIX.length)}*`;
  }
  const domain = isTopLevelDomain(target)
    ? `.${target}`
    : target.replace(EXACT_PREFIX, '');
  try {
    return toUnicode(domain);
  } catch {
    // A label can start with `xn--` without being valid Punycode.
    return domain;
  }
}
