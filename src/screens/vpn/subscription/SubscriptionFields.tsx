import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Subscription } from '../../../types/subscription';
import { UserAgentRow } from './UserAgentRow';

interface SubscriptionFieldsProps {
  subscription: Subscription;
  serverCount: number;
}

export function SubscriptionFields({
  subscription,
  serverCount,
}: SubscriptionFieldsProps): ReactNode {
  const { url, lastRefreshAt, skippedCount } = subscription;
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatter();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ListGroup>
      <DetailRow
        isLeftToRight
        label={t('subscription.url')}
        value={isRevealed ? url : `${new URL(url).origin}/••••••••`}
        trailing={
          <IconButton
            isPlain
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={isRevealed ? t('common.hide') : t('common.show')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      <UserAgentRow subscription={subscription} />
      <DetailRow
        label={t('subscription.lastRefresh')}
        value={formatDateTime(lastRefreshAt)}
      />
      <DetailRow
        label={t('serverList.title')}
        value={formatNumber(serverCount)}
      />
      {skippedCount > 0 && (
        <DetailRow
          label={t('subscription.skipped')}
          value={formatNumber(skippedCount)}
        />
      )}
    </ListGroup>
  );
}
