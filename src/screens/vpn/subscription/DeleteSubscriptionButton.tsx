import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useAppSelector } from '../../../hooks/useStore';
import { useUndoableDeletion } from '../../../hooks/useUndoableDeletion';
import { getSubscriptionName } from '../../../lib/subscriptions/plan';
import { useAppNavigation } from '../../../navigation/routes';
import { deleteSubscription } from '../../../reducers/subscriptions/subscriptionThunks';
import { selectIsActiveSubscription } from '../../../selectors/subscriptionSelectors';
import type { Subscription } from '../../../types/subscription';

interface DeleteSubscriptionButtonProps {
  subscription: Subscription;
  serverCount: number;
}

export function DeleteSubscriptionButton({
  subscription,
  serverCount,
}: DeleteSubscriptionButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const runDeletion = useUndoableDeletion();
  const isActive = useAppSelector(state =>
    selectIsActiveSubscription(state, subscription.id),
  );

  async function requestDeletion(): Promise<void> {
    const name = getSubscriptionName(subscription);
    const sentences = [
      ...(isActive ? [t('serverList.deleteActiveMessage')] : []),
      t('subscription.deleteMessage', { count: serverCount }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('serverList.deleteTitle', { name }),
      message: sentences.join('\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runDeletion(deleteSubscription(subscription.id), name))
    ) {
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="destructive"
      icon="delete"
      label={t('common.delete')}
      onPress={requestDeletion}
    />
  );
}
