import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useAppSelector } from '../../../hooks/useStore';
import { getBannerText } from '../../../lib/session/bannerText';
import { selectSession } from '../../../selectors/sessionSelectors';

export function SshBannerCard(): ReactNode {
  const { t } = useTranslation();
  const banner = useAppSelector(state => selectSession(state).sshBanner);
  const text = getBannerText(banner ?? '');
  if (text === '') {
    return null;
  }
  return (
    <Card>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('vpn.sshBanner')}
      </AppText>
      <AppText selectable variant="bodySmall">
        {text}
      </AppText>
    </Card>
  );
}
