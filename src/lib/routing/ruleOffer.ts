import ipaddr from 'ipaddr.js';

import type { Rule, RuleOffer } from '../../types/routing';
import { isGenericDomain } from './countries';
import { MAX_LIST_RULE_COUNT } from './limits';
import { formatRuleText, KEYWORD_PREFIX } from './ruleText';
import { isRange, isTopLevelDomain } from './targets';

const MIN_PUBLIC_PREFIX_LENGTHS = { ipv4: 8, ipv6: 16 };
/** The ranges beyond those lengths that hold no public address. */
const WIDE_SPECIAL_RANGES = [
  '224.0.0.0/3',
  'fc00::/7',
  'fe80::/10',
  'ff00::/8',
].map(range => ipaddr.parseCIDR(range));

/** One rule of a provider, in any format. */
export interface ProviderRule {
  /** Empty when the rule is not understood. */
  targets: string[];
  isDirect: boolean;
}

function isWidePublicRange(target: string): boolean {
  const [address, length] = ipaddr.parseCIDR(target);
  return (
    length < MIN_PUBLIC_PREFIX_LENGTHS[address.kind()] &&
    !WIDE_SPECIAL_RANGES.some(
      ([special, specialLength]) =>
        special.kind() === address.kind() &&
        length >= specialLength &&
        address.match(special, specialLength),
    )
  );
}

/** Returns whether a direct rule for `target` would expose much of the internet. */
function isTooBroad(target: string): boolean {
  if (isRange(target)) {
    return isWidePublicRange(target);
  }
  return isTopLevelDomain(target) && isGenericDomain(target);
}

/** A keyword can match any site, so it is understood only as an exception. */
function isUnderstood({ targets, isDirect }: ProviderRule): boolean {
  const [target] = targets;
  return !!target && !(isDirect && target.startsWith(KEYWORD_PREFIX));
}

/**
 * Keeps the acceptable direct rules, and the other rules before them as
 * exceptions. Returns undefined when there is nothing to tell the user.
 */
export function buildRuleOffer(
  providerRules: ProviderRule[],
): RuleOffer | undefined {
  const understoodRules = providerRules
    .slice(0, MAX_LIST_RULE_COUNT)
    .filter(isUnderstood);
  const keptRules = understoodRules.filter(
    ({ targets, isDirect }) => !isDirect || !targets.some(isTooBroad),
  );
  const rules = keptRules
    .slice(0, keptRules.findLastIndex(rule => rule.isDirect) + 1)
    .flatMap(({ targets, isDirect }) =>
      targets.map((target): Rule => ({
        route: isDirect ? 'direct' : 'server',
        target,
      })),
    );
  if (rules.length === 0 && keptRules.length === providerRules.length) {
    return undefined;
  }
  return {
    rules: formatRuleText(rules),
    directCount: keptRules.filter(rule => rule.isDirect).length,
    skippedCount: providerRules.length - understoodRules.length,
    refusedCount: understoodRules.length - keptRules.length,
  };
}
