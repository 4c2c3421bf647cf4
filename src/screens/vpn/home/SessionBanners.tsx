import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { StartRefusalBanner } from '../../../components/StartRefusalBanner';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { saveStartProfile } from '../../../reducers/session/profileThunks';
import { selectSelectedServer } from '../../../selectors/serverSelectors';
import { selectSession } from '../../../selectors/sessionSelectors';

/** Tells the user about each change to the session that they did not make. */
export function SessionBanners(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mode, isRevoked, activeServerId, failedServerId } =
    useAppSelector(selectSession);
  const server = useAppSelector(selectSelectedServer);
  const isProfileStale = useAppSelector(
    state => state.session.isStartProfileStale,
  );
  return (
    <>
      <StartRefusalBanner mode="tunnel" />
      {isRevoked && <Banner tone="warning" message={t('vpn.revoked')} />}
      {mode === 'control' && (
        <Banner tone="primary" message={t('vpn.controlRunning')} />
      )}
      {failedServerId && server && (
        <Banner
          tone="warning"
          message={t('vpn.failedOver', { name: server.name })}
        />
      )}
      {mode === 'tunnel' && activeServerId !== server?.id && (
        <Banner tone="warning" message={t('vpn.removedServer')} />
      )}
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
