import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import {
  formatHomeRanges,
  useConfirmHomeOnly,
} from '../../../hooks/useConfirmHomeOnly';
import { useAppSelector } from '../../../hooks/useStore';
import {
  isHomeOnlyServer,
  isUnconfirmedHomeOnly,
} from '../../../lib/servers/homeOnly';
import { selectCurrentServer } from '../../../selectors/serverSelectors';
import { selectTunnelState } from '../../../selectors/sessionSelectors';

/** Says what a home-only server covers. The tile can start one that is not confirmed. */
export function HomeOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  const confirmHomeOnly = useConfirmHomeOnly();
  const server = useAppSelector(selectCurrentServer);
  const isRunning = useAppSelector(selectTunnelState) !== 'disconnected';
  if (!server || !isHomeOnlyServer(server)) {
    return null;
  }
  const ranges = formatHomeRanges(server, t);
  if (isRunning && isUnconfirmedHomeOnly(server)) {
    const onPress = (): void => void confirmHomeOnly(server);
    return (
      <Banner
        tone="warning"
        message={t('homeOnly.blocked', { ranges })}
        actions={[{ label: t('homeOnly.confirm'), onPress }]}
      />
    );
  }
  return <Banner tone="primary" message={t('homeOnly.direct', { ranges })} />;
}
