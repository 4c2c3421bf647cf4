import type { Routing, RoutingRules, RuleText } from '../../types/routing';
import type { Subscription } from '../../types/subscription';
import { getCountryRules } from './countries';
import { formatRuleText } from './ruleText';

type CoreList = RoutingRules['lists'][number];

/** Identifies the result of buildRoutingRules. It is empty while no rule was ever set. */
export function getRoutingRevision(
  routing: Routing,
  subscriptions: Subscription[],
): string {
  return [routing, ...subscriptions.map(({ acceptedRules }) => acceptedRules)]
    .flatMap(source => source?.revision || [])
    .join();
}

/** `listTexts` holds the rules of each of `routing.lists`, by id. */
export function buildRoutingRules(
  routing: Routing,
  listTexts: Record<string, RuleText>,
  subscriptions: Subscription[],
): RoutingRules {
  const lists: CoreList[] = [
    // Of two equally specific rules the earlier wins, so the typed ones are first.
    { source: 'user', id: '', rules: formatRuleText(routing.rules) },
    ...routing.lists.map(({ id }): CoreList => ({
      source: 'user',
      id,
      rules: listTexts[id] ?? '',
    })),
    ...subscriptions.map(({ id, acceptedRules }): CoreList => ({
      source: 'provider',
      id,
      rules: acceptedRules?.rules ?? '',
    })),
    ...routing.countries.map((id): CoreList => ({
      source: 'country',
      id,
      rules: formatRuleText(getCountryRules(id)),
    })),
  ];
  return { lists: lists.filter(({ rules }) => rules !== '') };
}
