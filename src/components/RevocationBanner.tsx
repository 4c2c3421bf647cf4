import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../hooks/useStore';
import { selectSession } from '../selectors/sessionSelectors';
import { Banner } from './Banner';

export function RevocationBanner(): ReactNode {
  const { t } = useTranslation();
  const isRevoked = useAppSelector(state => selectSession(state).isRevoked);
  return (
    isRevoked && (
      <Banner isDismissible tone="warning" message={t('vpn.revoked')} />
    )
  );
}
