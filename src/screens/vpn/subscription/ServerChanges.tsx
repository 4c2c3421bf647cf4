import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/Toast';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { getDeletedServers } from '../../../lib/servers/deletions';
import {
  resetSubscriptionServers,
  restoreSubscriptionServers,
} from '../../../reducers/servers/restoreThunks';
import { selectGroups } from '../../../selectors/serverSelectors';
import type { Subscription } from '../../../types/subscription';
import { useResetEdits } from './useResetEdits';

/** Offers to revert the edits and deletions that a refresh keeps. */
export function ServerChanges({
  subscription,
}: {
  subscription: Subscription;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const save = useSave();
  const requestReset = useResetEdits();
  const servers = useAppSelector(selectGroups)[subscription.id] ?? [];
  const editedCount = servers.filter(server => server.providerVersion).length;
  const deletedCount = getDeletedServers(subscription).length;

  async function restoreServers(): Promise<void> {
    if (await save(restoreSubscriptionServers(subscription.id))) {
      showToast('success', t('subscription.restored'));
    }
  }

  return (
    editedCount + deletedCount > 0 && (
      <ListGroup title={t('subscription.yourChanges')}>
        {editedCount > 0 && (
          <ListRow
            icon="restart-alt"
            title={t('subscription.resetEdited')}
            value={formatNumber(editedCount)}
            trailing={null}
            onPress={() =>
              requestReset(
                resetSubscriptionServers(subscription.id),
                t('subscription.resetTitle'),
              )
            }
          />
        )}
        {deletedCount > 0 && (
          <ListRow
            icon="restore-from-trash"
            title={t('subscription.restoreDeleted')}
            value={formatNumber(deletedCount)}
            trailing={null}
            onPress={restoreServers}
          />
        )}
      </ListGroup>
    )
  );
}
