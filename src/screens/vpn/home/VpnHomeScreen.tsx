import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { APP_NAME } from '../../../constants/app';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import {
  selectHasServers,
  selectSelectedServer,
} from '../../../selectors/serverSelectors';
import { selectTunnelState } from '../../../selectors/sessionSelectors';
import { TestStatus } from '../list/TestStatus';
import { PlanBanners } from '../subscription/PlanBanners';
import { ConnectionPanel } from './ConnectionPanel';
import { FailureNotice } from './FailureNotice';
import { HomeOnlyNotice } from './HomeOnlyNotice';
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
  const hasServers = useAppSelector(selectHasServers);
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
      footer={
        !hasServers && (
          <Button
            isLarge
            icon="add"
            label={t('common.add')}
            onPress={() => navigation.navigate('AddServer')}
          />
        )
      }
    >
      <ConnectionPanel isDisabled={!server && !isRunning} />
      <HomeOnlyNotice />
      <FailureNotice />
      <SessionBanners />
      {server?.expiresAt && (
        <ReminderBanner name={server.name} expiresAt={server.expiresAt} />
      )}
      <ServerCard />
      <TestStatus />
      <PlanBanners />
      {(server || isRunning) && <TrafficCard />}
      <SshBannerCard />
      <KillSwitchHint />
    </Screen>
  );
}
