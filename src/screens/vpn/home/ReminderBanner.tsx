import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import { getReminderTimeMs } from '../../../lib/expiry';
import { selectIsReminderActive } from '../../../selectors/sessionSelectors';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';

interface ReminderBannerProps {
  name: string;
  expiresAt: string;
}

/** Replaces the expiry notification while notifications are denied. */
export function ReminderBanner({
  name,
  expiresAt,
}: ReminderBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const nowMs = useNow();
  const { reminderMinutes } = useAppSelector(selectVpnSettings);
  const isNeeded = useAppSelector(
    state =>
      selectIsReminderActive(state) && !state.session.hasNotificationPermission,
  );
  const isDue =
    nowMs >= getReminderTimeMs(expiresAt, reminderMinutes) &&
    nowMs < Date.parse(expiresAt);
  if (!isNeeded || !isDue) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('reminder.title')}
      message={t('reminder.body', { name, time: formatDateTime(expiresAt) })}
    />
  );
}
