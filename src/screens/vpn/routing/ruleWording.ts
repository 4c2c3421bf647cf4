import type { TFunction } from 'i18next';

import type { RuleList, RuleOffer } from '../../../types/routing';

/** Uses one line per count: beside a Persian digit, a middle dot reads as a zero. */
function joinCounts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join('\n');
}

function formatSkippedCount(t: TFunction, total: number): string | false {
  return total > 0 && t('routing.skippedCount', { total });
}

export function formatListCounts(t: TFunction, list: RuleList): string {
  return joinCounts([
    t('routing.ruleCount', { total: list.ruleCount }),
    formatSkippedCount(t, list.skippedCount),
  ]);
}

export function formatOfferCounts(t: TFunction, offer: RuleOffer): string {
  return joinCounts([
    t('routing.directCount', { total: offer.directCount }),
    formatSkippedCount(t, offer.skippedCount),
    offer.refusedCount > 0 &&
      t('routing.refusedCount', { total: offer.refusedCount }),
  ]);
}
