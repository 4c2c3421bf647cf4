import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useServices } from '../../../contexts/ServicesContext';

/** Shown at the first start of the app after Android has killed a session. */
export function KilledSessionBanner(): ReactNode {
  const { t } = useTranslation();
  const { tunnel, system } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => void tunnel.takeKillReport().then(setIsVisible), [tunnel]);
  if (!isVisible) {
    return null;
  }
  return (
    <Banner
      isDismissible
      tone="warning"
      title={t('killedSession.title')}
      message={t('killedSession.message')}
      actions={[
        {
          label: t('killedSession.openBatterySettings'),
          onPress: () => system.openSettings('battery'),
        },
      ]}
    />
  );
}
