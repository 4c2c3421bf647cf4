import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RevocationBanner } from '../../../components/RevocationBanner';
import { StartRefusalBanner } from '../../../components/StartRefusalBanner';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { saveStartProfile } from '../../../reducers/session/profileThunks';
import { selectCurrentServer } from '../../../selectors/serverSelectors';
import { selectSession } from '../../../selectors/sessionSelectors';
import { RemovedServerBanner } from './RemovedServerBanner';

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
      <StartRefusalBanner mode="tunnel" />
      <RevocationBanner />
      {mode === 'control' && (
        <Banner tone="primary" message={t('vpn.controlRunning')} />
      )}
      {failedServerId && server && (
        <Banner
          tone="warning"
          message={t('vpn.failedOver', { name: server.name })}
        />
      )}
      <RemovedServerBanner />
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
