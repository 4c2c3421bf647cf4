import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from '../hooks/useStore';
import { selectNetwork } from '../selectors/sessionSelectors';
import { Banner } from './Banner';

/** Strict Private DNS takes precedence over tunnel DNS and Gaming DNS. */
export function PrivateDnsBanner(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const name = useAppSelector(state => selectNetwork(state).privateDnsName);
  if (name === '') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('dns.privateDns', { name })}
      actions={[
        {
          label: t('common.openSettings'),
          onPress: () => system.openSettings('network'),
        },
      ]}
    />
  );
}
