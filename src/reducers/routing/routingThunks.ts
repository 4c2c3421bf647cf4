import { MAX_LIST_RULE_COUNT } from '../../lib/routing/limits';
import type { ParsedRules } from '../../lib/routing/parseRules';
import { formatRuleText } from '../../lib/routing/ruleText';
import { upsertSubscription } from '../../lib/servers/catalog';
import { selectCatalog } from '../../selectors/serverSelectors';
import { selectSubscriptionById } from '../../selectors/subscriptionSelectors';
import { RuleListError } from '../../services/ruleListSource';
import type { AppThunk } from '../../store';
import type { Routing, Rule, RuleList, RuleText } from '../../types/routing';
import { commitCatalog, runCatalogTransaction } from '../servers/catalogThunks';
import { loadRouting, publishRules } from './publishThunks';
import { getRoutingDocuments, type ListTexts } from './routingDocuments';
import { setRouting } from './routingSlice';

/** Stores a change of the rules, and resolves once the core has them. */
function changeRules(storeChange: AppThunk): AppThunk {
  return async dispatch => {
    await dispatch(runCatalogTransaction(storeChange));
    await dispatch(publishRules());
  };
}

function updateRouting(
  getChanges: (routing: Routing) => Partial<Routing>,
  changedTexts: ListTexts = {},
): AppThunk {
  return changeRules(async (dispatch, _getState, { documents, cipher }) => {
    const previous = await dispatch(loadRouting());
    const routing = {
      ...previous,
      ...getChanges(previous),
      revision: cipher.generateUuid(),
    };
    await documents.writeDocuments(
      getRoutingDocuments(previous, routing, changedTexts),
    );
    dispatch(setRouting(routing));
  });
}

export function saveCountries(countries: string[]): AppThunk {
  return updateRouting(() => ({ countries }));
}

/** Puts `savedRules` first, in place of any rules for the same targets. */
export function saveRules(savedRules: Rule[]): AppThunk {
  const targets = new Set(savedRules.map(rule => rule.target));
  return updateRouting(({ rules }) => ({
    rules: [...savedRules, ...rules.filter(rule => !targets.has(rule.target))],
  }));
}

export function deleteRule(target: string): AppThunk {
  return updateRouting(({ rules }) => ({
    rules: rules.filter(rule => rule.target !== target),
  }));
}

/** Adds a list, or replaces the one with its id. It can reject with a RuleListError. */
export function saveList(
  source: Omit<RuleList, 'ruleCount' | 'skippedCount'>,
  { rules, skippedCount, isTruncated }: ParsedRules,
): AppThunk {
  function getChanges(routing: Routing): Partial<Routing> {
    const lists = [
      { ...source, ruleCount: rules.length, skippedCount },
      ...routing.lists.filter(({ id }) => id !== source.id),
    ];
    const totalCount = lists.reduce((sum, list) => sum + list.ruleCount, 0);
    if (isTruncated || totalCount > MAX_LIST_RULE_COUNT) {
      throw new RuleListError('too_many_rules');
    }
    if (rules.length === 0) {
      throw new RuleListError('no_rules');
    }
    return { lists };
  }
  return updateRouting(getChanges, { [source.id]: formatRuleText(rules) });
}

export function deleteList(listId: string): AppThunk {
  return updateRouting(({ lists }) => ({
    lists: lists.filter(({ id }) => id !== listId),
  }));
}

/** `rules` is the offer that the user was shown, or null to stop using any. */
export function setAcceptedRules(
  subscriptionId: string,
  rules: RuleText | null,
): AppThunk {
  return changeRules(async (dispatch, getState, { cipher }) => {
    const subscription = selectSubscriptionById(getState(), subscriptionId);
    if (subscription) {
      const catalog = upsertSubscription(selectCatalog(getState()), {
        ...subscription,
        acceptedRules:
          rules === null
            ? undefined
            : { revision: cipher.generateUuid(), rules },
      });
      await dispatch(commitCatalog({ catalog }));
    }
  });
}
