import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../hooks/useStore';
import { selectHasNetwork } from '../selectors/sessionSelectors';
import { Banner } from './Banner';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const hasNetwork = useAppSelector(selectHasNetwork);
  return (
    !hasNetwork && <Banner tone="error" message={t('common.noInternet')} />
  );
}
