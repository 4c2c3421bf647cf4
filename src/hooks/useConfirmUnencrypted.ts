import { useTranslation } from 'react-i18next';

import { useConfirm } from '../contexts/ConfirmContext';
import { isUnconfirmedUnencrypted } from '../lib/servers/encryption';
import { confirmUnencrypted } from '../reducers/servers/confirmationThunks';
import type { Server } from '../types/server';
import { useSave } from './useSave';

/**
 * Returns a function that resolves to whether a server may be used. It asks once
 * about a server without encryption.
 */
export function useConfirmUnencrypted(): (server: Server) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const save = useSave();
  return async server => {
    if (!isUnconfirmedUnencrypted(server)) {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t('unencrypted.title', { name: server.name }),
      message: t('unencrypted.message'),
      confirmLabel: t('unencrypted.confirm'),
      isDestructive: true,
    });
    return isConfirmed && save(confirmUnencrypted(server.id));
  };
}
