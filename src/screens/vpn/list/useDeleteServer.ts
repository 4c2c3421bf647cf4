import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../contexts/ConfirmContext';
import { useAppSelector } from '../../../hooks/useStore';
import { useUndoableDeletion } from '../../../hooks/useUndoableDeletion';
import { deleteServer } from '../../../reducers/servers/serverThunks';
import { selectIsRequiredServer } from '../../../selectors/groupSelectors';
import type { Server } from '../../../types/server';

/** Returns a function that deletes `server` once the user has confirmed it. */
export function useDeleteServer(server: Server): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const runDeletion = useUndoableDeletion();
  const isRequired = useAppSelector(state =>
    selectIsRequiredServer(state, server.id),
  );
  return async () => {
    const defaultMessage = server.subscriptionId
      ? t('serverList.deleteSubscribedMessage')
      : t('serverList.deleteMessage');
    const isConfirmed = await requestConfirmation({
      title: t('serverList.deleteTitle', { name: server.name }),
      message: isRequired
        ? t('serverList.deleteActiveMessage')
        : defaultMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runDeletion(deleteServer(server.id), server.name);
    }
  };
}
