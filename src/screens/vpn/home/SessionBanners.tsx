import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RevocationBanner } from '../../../components/RevocationBanner';
import { StartRefusalBanner } from '../../../components/StartRefusalBanner';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { saveStartProfile } from '../../../reducers/session/profileThunks';
import { selectCurrentServer } from '../../../selectors/serverSelectors';
import { selectSession } from '../../../selectors/sessionSelectors';
import { UnappliedRulesBanner } from '../routing/UnappliedRulesBanner';
import { KilledSessionBanner } from './KilledSessionBanner';
import { RemovedServerBanner } from './RemovedServerBanner';
import { UnencryptedBanner } from './UnencryptedBanner';
import { WorkaroundNotice } from './WorkaroundNotice';

/** Tells the user about each change to the session that they did not make. */
export function SessionBanners(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mode, failedServerId } = useAppSelector(selectSession);
  const server = useAppSelector(selectCurrentServer);
  const isProfileStale = useAppSelector(
    state => state.session.isStartProfileStale,
  );
  return (
    <>
      <WorkaroundNotice />
      <StartRefusalBanner mode="tunnel" />
      <RevocationBanner />
      <KilledSessionBanner />
      {mode === 'control' && (
        <Banner tone="primary" message={t('vpn.controlRunning')} />
      )}
      {failedServerId && server && (
        <Banner
          key={server.id}
          isDismissible
          tone="warning"
          message={t('vpn.failedOver', { name: server.name })}
        />
      )}
      <RemovedServerBanner />
      <UnencryptedBanner />
      <UnappliedRulesBanner />
      {isProfileStale && (
        <Banner
          tone="error"
          message={t('vpn.staleProfile')}
          actions={[
            {
              label: t('common.retry'),
              onPress: () => dispatch(saveStartProfile()),
            },
          ]}
        />
      )}
    </>
  );
}
