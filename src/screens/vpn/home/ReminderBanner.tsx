import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import { getReminderTimeMs } from '../../../lib/expiry';
import { selectIsReminderActive } from '../../../selectors/sessionSelectors';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';
import { ExactAlarmHint } from './ExactAlarmHint';

interface ReminderBannerProps {
  name: string;
  expiresAt: string;
}

/** Offers exact timing for the expiry notification, or replaces it while it is denied. */
export function ReminderBanner({
  name,
  expiresAt,
}: ReminderBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const nowMs = useNow();
  const { reminderMinutes } = useAppSelector(selectVpnSettings);
  const isActive = useAppSelector(selectIsReminderActive);
  const canNotify = useAppSelector(
    state => state.session.hasNotificationPermission,
  );
  const isDue = nowMs >= getReminderTimeMs(expiresAt, reminderMinutes);
  if (!isActive || nowMs >= Date.parse(expiresAt)) {
    return null;
  }
  if (canNotify) {
    return !isDue && <ExactAlarmHint />;
  }
  return (
    isDue && (
      <Banner
        tone="warning"
        title={t('reminder.title')}
        message={t('reminder.body', { name, time: formatDateTime(expiresAt) })}
      />
    )
  );
}
