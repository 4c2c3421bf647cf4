import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../contexts/ServicesContext';

export function KillSwitchSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();

  function openSystemSettings(): Promise<void> {
    onClose();
    return system.openSettings('vpn');
  }

  return (
    <Sheet
      title={t('vpnSettings.killSwitch')}
      onClose={onClose}
      footer={
        <Button label={t('common.openSettings')} onPress={openSystemSettings} />
      }
    >
      <AppText>{t('vpnSettings.killSwitchExplanation')}</AppText>
      <Banner tone="primary" message={t('vpnSettings.killSwitchSteps')} />
    </Sheet>
  );
}
