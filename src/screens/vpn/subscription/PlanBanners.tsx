import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import {
  getPlanWarnings,
  getSubscriptionName,
} from '../../../lib/subscriptions/plan';
import { useAppNavigation } from '../../../navigation/routes';
import { selectSubscriptions } from '../../../selectors/subscriptionSelectors';
import type { Subscription } from '../../../types/subscription';

function PlanBanner({
  subscription,
}: {
  subscription: Subscription;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuota, formatRelativeTime } = useFormatter();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const warnings = getPlanWarnings(subscription, nowMs);
  if (warnings.length === 0) {
    return null;
  }
  const { id, expiresAt = nowMs, totalBytes = 0, usedBytes = 0 } = subscription;
  const sentences = warnings.map(warning =>
    t(`subscription.warnings.${warning}`, {
      relativeTime: formatRelativeTime(expiresAt, nowMs),
      remaining: formatQuota(totalBytes - usedBytes, totalBytes),
    }),
  );
  const hasEnded =
    warnings.includes('expired') || warnings.includes('quotaExhausted');
  return (
    <Banner
      tone={hasEnded ? 'error' : 'warning'}
      title={getSubscriptionName(subscription)}
      message={[...sentences, t('subscription.renew')].join('\n')}
      actions={[
        {
          label: t('common.details'),
          onPress: () =>
            navigation.navigate('SubscriptionDetail', { subscriptionId: id }),
        },
      ]}
    />
  );
}

/** Warns from three days before a plan's expiry and from 90% of its quota. */
export function PlanBanners(): ReactNode {
  return useAppSelector(selectSubscriptions).map(subscription => (
    <PlanBanner key={subscription.id} subscription={subscription} />
  ));
}
