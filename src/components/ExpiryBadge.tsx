import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../hooks/useFormatter';
import { useNow } from '../hooks/useNow';
import { getExpiryStatus } from '../lib/expiry';
import { Badge } from './Badge';

export function ExpiryBadge({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeTime } = useFormatter();
  const nowMs = useNow();
  switch (getExpiryStatus(expiresAt, nowMs)) {
    case 'expired':
      return <Badge tone="error" label={t('expiry.expired')} />;
    case 'expiring':
      return (
        <Badge
          tone="warning"
          icon="schedule"
          label={t('expiry.expiresIn', {
            relativeTime: formatRelativeTime(expiresAt, nowMs),
          })}
        />
      );
    case 'valid':
      return (
        <Badge
          tone="textSecondary"
          icon="event"
          label={t('expiry.validUntil', { date: formatDate(expiresAt) })}
        />
      );
  }
}
