import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { isUnconfirmedUnencrypted } from '../../../lib/servers/encryption';
import { confirmUnencrypted } from '../../../reducers/servers/confirmationThunks';
import { selectSelectedServer } from '../../../selectors/serverSelectors';
import { selectTunnelState } from '../../../selectors/sessionSelectors';

/**
 * An edit, a refresh or a restore can leave an unconfirmed server selected, which
 * neither a running session nor the tile receives.
 */
export function UnencryptedBanner(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const server = useAppSelector(selectSelectedServer);
  const isRunning = useAppSelector(selectTunnelState) !== 'disconnected';
  const sentences = [
    t('unencrypted.message'),
    ...(isRunning ? [t('unencrypted.notApplied')] : []),
  ];
  return (
    server &&
    isUnconfirmedUnencrypted(server) && (
      <Banner
        tone="warning"
        title={t('unencrypted.title', { name: server.name })}
        message={sentences.join('\n')}
        actions={[
          {
            label: t('unencrypted.confirm'),
            onPress: () => save(confirmUnencrypted(server.id)),
          },
        ]}
      />
    )
  );
}
