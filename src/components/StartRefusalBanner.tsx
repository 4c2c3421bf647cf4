import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from '../hooks/useStore';
import type { SessionMode } from '../types/session';
import { Banner } from './Banner';

/** Android refuses without a dialog while another app is the always-on VPN. */
export function StartRefusalBanner({ mode }: { mode: SessionMode }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const refusal = useAppSelector(state => state.session.startRefusal);
  if (refusal?.mode !== mode) {
    return null;
  }
  const isDenied = refusal.code === 'consent_denied';
  return (
    <Banner
      tone="warning"
      title={isDenied ? t('startRefusal.consent_denied') : undefined}
      message={
        isDenied
          ? t('startRefusal.alwaysOnCause')
          : t('startRefusal.start_failed')
      }
      actions={[
        {
          label: t('startRefusal.openVpnSettings'),
          onPress: () => system.openSettings('vpn'),
        },
      ]}
    />
  );
}
