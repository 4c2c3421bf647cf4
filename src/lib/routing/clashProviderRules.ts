import { mapInBatches } from '../batches';
import { readList, readObject, readText } from '../json';
import { parseClashRule } from './clashRule';
import type { ProviderRule } from './ruleOffer';

const RULES_PER_BATCH = 1000;
const FINAL_RULE = /^\s*(?:MATCH|FINAL)\s*,/i;

/** Returns DIRECT, and the groups that Clash starts with DIRECT selected. */
function getDirectPolicies(proxyGroups: unknown[]): Set<string> {
  const groupsByDefault = new Map<string, string[]>();
  for (const { name, type, proxies } of proxyGroups.map(readObject)) {
    if (type === 'select') {
      const defaultPolicy = readText(readList(proxies)[0]);
      const names = groupsByDefault.get(defaultPolicy) ?? [];
      names.push(readText(name));
      groupsByDefault.set(defaultPolicy, names);
    }
  }
  const policies = new Set(['DIRECT']);
  // The iteration also visits the policies that it adds.
  for (const policy of policies) {
    groupsByDefault.get(policy)?.forEach(name => policies.add(name));
  }
  return policies;
}

/** Reads the `rules` of a Clash configuration, up to the one that matches everything. */
export async function readClashRules(
  rules: unknown[],
  readProxyGroups: () => Promise<unknown[]>,
): Promise<ProviderRule[]> {
  const lines = rules.map(readText);
  const finalIndex = lines.findIndex(line => FINAL_RULE.test(line));
  const reachableLines = finalIndex < 0 ? lines : lines.slice(0, finalIndex);
  if (reachableLines.length === 0) {
    return [];
  }
  const directPolicies = getDirectPolicies(await readProxyGroups());
  return mapInBatches(reachableLines, RULES_PER_BATCH, line => {
    const { targets, policy = '' } = parseClashRule(line);
    return { targets, isDirect: directPolicies.has(policy) };
  });
}
