import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { useServices } from '../../../contexts/ServicesContext';
import type { LocationAccess } from '../../../types/platform';
import { ResultPanel } from '../common/ResultParts';
import { ToolScreen } from '../common/ToolScreen';
import { useWifiReading } from './useWifiReading';

interface LocationBannerProps {
  access: LocationAccess;
  onAccessChange: () => void;
}

function LocationBanner({
  access,
  onAccessChange,
}: LocationBannerProps): ReactNode {
  const { t } = useTranslation();
  const { wifi, system } = useServices();
  if (access === 'granted') {
    return null;
  }
  const isSwitchedOff = access === 'servicesOff';
  const grantAction = {
    label: t('wifi.grant'),
    onPress: () => wifi.requestLocationAccess().then(onAccessChange),
  };
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => system.openSettings(isSwitchedOff ? 'location' : 'app'),
  };
  return (
    <Banner
      tone="primary"
      message={
        isSwitchedOff ? t('wifi.locationOff') : t('wifi.permissionNotice')
      }
      actions={[access === 'denied' ? grantAction : settingsAction]}
    />
  );
}

function WifiContent(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { reading, refreshReading } = useWifiReading();
  switch (reading) {
    case 'loading':
      return <Skeleton rowCount={6} />;
    case 'failed':
      return (
        <Banner
          tone="error"
          message={t('tools.errors.internal_error')}
          actions={[{ label: t('common.retry'), onPress: refreshReading }]}
        />
      );
    case 'disconnected':
      return (
        <EmptyState
          icon="wifi-off"
          title={t('wifi.notConnected')}
          message={t('tools.hints.wifi')}
          action={{
            label: t('common.openSettings'),
            onPress: () => system.openSettings('network'),
          }}
        />
      );
    default:
      return (
        <>
          <LocationBanner
            access={reading.payload.locationAccess}
            onAccessChange={refreshReading}
          />
          <ResultPanel result={reading} />
        </>
      );
  }
}

export function WifiScreen(): ReactNode {
  return (
    <ToolScreen tool="wifi">
      <WifiContent />
    </ToolScreen>
  );
}
