import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../contexts/ConfirmContext';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { deleteServer } from '../../../reducers/servers/serverThunks';
import { selectIsActiveServer } from '../../../selectors/serverSelectors';
import type { Server } from '../../../types/server';

/** Returns a function that deletes `server` once the user has confirmed it. */
export function useDeleteServer(server: Server): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const save = useSave();
  const isActive = useAppSelector(state =>
    selectIsActiveServer(state, server.id),
  );
  return async () => {
    const inactiveMessage = server.subscriptionId
      ? t('serverList.deleteSubscribedMessage')
      : t('serverList.deleteMessage');
    const isConfirmed = await requestConfirmation({
      title: t('serverList.deleteTitle', { name: server.name }),
      message: isActive ? t('serverList.deleteActiveMessage') : inactiveMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await save(deleteServer(server.id));
    }
  };
}
