import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { getSubscriptionName } from '../../../lib/subscriptions/plan';
import { useRouteParams } from '../../../navigation/routes';
import { refreshSubscription } from '../../../reducers/subscriptions/subscriptionThunks';
import {
  selectIsRefreshing,
  selectSubscriptionById,
  selectSubscriptionServerCount,
} from '../../../selectors/subscriptionSelectors';
import { DeleteSubscriptionButton } from './DeleteSubscriptionButton';
import { FailureBanner } from './FailureBanner';
import { PlanCard } from './PlanCard';
import { ProviderMessages } from './ProviderMessages';
import { SubscriptionFields } from './SubscriptionFields';

export function SubscriptionDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { subscriptionId } = useRouteParams<'SubscriptionDetail'>();
  const save = useSave();
  const subscription = useAppSelector(state =>
    selectSubscriptionById(state, subscriptionId),
  );
  const serverCount = useAppSelector(state =>
    selectSubscriptionServerCount(state, subscriptionId),
  );
  const isRefreshing = useAppSelector(state =>
    selectIsRefreshing(state, subscriptionId),
  );
  const [progress, setProgress] = useState(0);

  function requestRefresh({ bypassesTunnel = false } = {}): void {
    void save(async dispatch => {
      const options = { bypassesTunnel, onProgress: setProgress };
      if (await dispatch(refreshSubscription(subscriptionId, options))) {
        showToast('success', t('subscription.updated'));
      }
    }).finally(() => setProgress(0));
  }

  // A deleted subscription's screen stays mounted until it has been popped.
  if (!subscription) {
    return null;
  }
  return (
    <Screen
      title={getSubscriptionName(subscription)}
      footer={
        <>
          {progress > 0 && (
            <ProgressBar label={t('common.loading')} fraction={progress} />
          )}
          <Button
            isLarge
            icon="refresh"
            label={t('subscription.refresh')}
            isLoading={isRefreshing}
            onPress={requestRefresh}
          />
        </>
      }
    >
      {subscription.failure ? (
        <FailureBanner
          title={t('subscription.refreshFailed')}
          failure={subscription.failure}
          bypassAction={{
            label: t('subscription.refreshWithoutVpn'),
            onPress: () => requestRefresh({ bypassesTunnel: true }),
          }}
        />
      ) : (
        <ProviderMessages messages={subscription.providerMessages} />
      )}
      <PlanCard subscription={subscription} />
      <SubscriptionFields
        subscription={subscription}
        serverCount={serverCount}
      />
      {serverCount === 0 && (
        <EmptyState icon="dns" title={t('subscription.noServers')} />
      )}
      <DeleteSubscriptionButton
        subscription={subscription}
        serverCount={serverCount}
      />
    </Screen>
  );
}
