import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { getSubscriptionName } from '../../../lib/subscriptions/plan';
import { useRouteParams } from '../../../navigation/routes';
import { refreshSubscription } from '../../../reducers/subscriptions/refreshThunks';
import {
  selectIsRefreshing,
  selectSubscriptionById,
  selectSubscriptionServerCount,
} from '../../../selectors/subscriptionSelectors';
import { SkippedEntries } from '../add/SkippedEntries';
import { ProviderRules } from '../routing/ProviderRules';
import { DeleteSubscriptionButton } from './DeleteSubscriptionButton';
import { FailureBanner } from './FailureBanner';
import { PlanCard } from './PlanCard';
import { ProviderMessages } from './ProviderMessages';
import { ServerChanges } from './ServerChanges';
import { SubscriptionFields } from './SubscriptionFields';
import { SubscriptionSheet } from './SubscriptionSheet';
import { SupportLink } from './SupportLink';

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
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);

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
      actions={
        <IconButton
          icon="edit"
          label={t('subscription.edit')}
          onPress={() => setIsEditing(true)}
        />
      }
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
          announcement={subscription.announcement}
          bypassAction={{
            label: t('subscription.refreshWithoutVpn'),
            onPress: () => requestRefresh({ bypassesTunnel: true }),
          }}
        />
      ) : (
        <ProviderMessages
          announcement={subscription.announcement}
          messages={subscription.providerMessages}
        />
      )}
      <PlanCard plan={subscription} />
      <SupportLink url={subscription.supportUrl} />
      <SubscriptionFields
        subscription={subscription}
        serverCount={serverCount}
      />
      <ServerChanges subscription={subscription} />
      <SkippedEntries skipped={subscription.skipped ?? []} />
      {serverCount === 0 && (
        <EmptyState icon="dns" title={t('subscription.noServers')} />
      )}
      <ProviderRules subscription={subscription} />
      <DeleteSubscriptionButton
        subscription={subscription}
        serverCount={serverCount}
      />
      {isEditing && (
        <SubscriptionSheet
          subscription={subscription}
          onClose={closeSheet}
          onSaved={closeSheet}
        />
      )}
    </Screen>
  );
}
