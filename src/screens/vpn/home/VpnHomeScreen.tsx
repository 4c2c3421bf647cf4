import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { APP_NAME } from '../../../constants/app';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { selectSelectedServer } from '../../../selectors/serverSelectors';
import { selectTunnelState } from '../../../selectors/sessionSelectors';
import { PlanBanners } from '../subscription/PlanBanners';
import { ConnectionPanel } from './ConnectionPanel';
import { FailureNotice } from './FailureNotice';
import { KillSwitchHint } from './KillSwitchHint';
import { ReminderBanner } from './ReminderBanner';
import { ServerCard } from './ServerCard';
import { SessionBanners } from './SessionBanners';
import { SshBannerCard } from './SshBannerCard';
import { TrafficCard } from './TrafficCard';
import { useLiveStatistics } from './useLiveStatistics';

export function VpnHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const server = useAppSelector(selectSelectedServer);
  const isRunning = useAppSelector(selectTunnelState) !== 'disconnected';
  useLiveStatistics(isRunning);
  return (
    <Screen
      isTabRoot
      title={APP_NAME}
      actions={
        <IconButton
          icon="settings"
          label={t('vpnSettings.title')}
          onPress={() => navigation.navigate('VpnSettings')}
        />
      }
    >
      <ConnectionPanel isDisabled={!server && !isRunning} />
      <FailureNotice />
      <SessionBanners />
      {server?.expiresAt && (
        <ReminderBanner name={server.name} expiresAt={server.expiresAt} />
      )}
      <ServerCard />
      <PlanBanners />
      {(server || isRunning) && <TrafficCard />}
      <SshBannerCard />
      <KillSwitchHint />
    </Screen>
  );
}
