import {
  parseCountryTarget,
  parseExactTarget,
  parseKeywordTarget,
  parseTarget,
  type TargetParser,
} from './targets';

const TARGET_PARSERS = new Map<string, TargetParser>([
  ['DOMAIN', parseExactTarget],
  ['DOMAIN-SUFFIX', parseTarget],
  ['DOMAIN-KEYWORD', parseKeywordTarget],
  ['IP-CIDR', parseTarget],
  ['IP-CIDR6', parseTarget],
  ['GEOIP', parseCountryTarget],
]);

/** What Clash and Surge accept after a rule's value besides its policy. */
const OPTION = /^(|no-resolve|force-remote-dns|(extended|pre)-matching)$/i;

/** The upper-case type of any Clash rule, or a type of TARGET_PARSERS in any case. */
export function isClashRule(line: string): boolean {
  const [, type = ''] = /^([a-z][a-z\d-]+) *,/i.exec(line) ?? [];
  return /^[A-Z\d-]+$/.test(type) || TARGET_PARSERS.has(type.toUpperCase());
}

export interface ClashRule {
  /** Empty when the rule is not understood. */
  targets: string[];
  /** DIRECT, REJECT, or the name of a proxy or group. A rule provider has none. */
  policy?: string;
}

/** Parses `TYPE,value[,policy][,option]`. */
export function parseClashRule(line: string): ClashRule {
  const [type = '', value = '', ...parameters] = line
    .split(',')
    .map(field => field.trim());
  // With `src`, a range describes the source of a connection.
  const parseValue = parameters.includes('src')
    ? undefined
    : TARGET_PARSERS.get(type.toUpperCase());
  return {
    targets: parseValue?.(value) ?? [],
    policy: parameters.find(field => !OPTION.test(field)),
  };
}
