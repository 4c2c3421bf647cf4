import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { FieldError } from '../../../components/FieldError';
import { ListGroup } from '../../../components/ListGroup';
import { showToast } from '../../../components/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useDirectionRestart } from '../../../hooks/useDirectionRestart';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { BackupContent } from '../../../lib/backup/backupFile';
import type { Catalog } from '../../../lib/servers/catalog';
import { restoreBackup } from '../../../reducers/backup/backupThunks';
import { selectCatalog } from '../../../selectors/serverSelectors';
import { selectTunnelState } from '../../../selectors/sessionSelectors';
import { useBackupTask } from './useBackupTask';

interface RestoreConfirmationProps {
  content: BackupContent;
  onRestored: () => void;
}

export function RestoreConfirmation({
  content,
  onRestored,
}: RestoreConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { i18n } = useServices();
  const dispatch = useAppDispatch();
  const { offerRestart } = useDirectionRestart();
  const { isRunning, errorMessage, runTask } = useBackupTask();
  const currentCatalog = useAppSelector(selectCatalog);
  const isTunnelRunning = useAppSelector(selectTunnelState) !== 'disconnected';

  const formatCounts = ({ groups, subscriptions }: Catalog): string =>
    t('backup.counts', {
      servers: Object.values(groups).flat().length,
      subscriptions: subscriptions.length,
    });

  async function applyBackup(): Promise<void> {
    await dispatch(restoreBackup(content));
    onRestored();
    showToast('success', i18n.t('backup.restored'));
    await offerRestart();
  }

  return (
    <>
      <ListGroup note={isTunnelRunning ? t('backup.runningNote') : undefined}>
        <DetailRow
          label={t('backup.created')}
          value={formatDateTime(content.createdAt)}
        />
        <DetailRow
          label={t('backup.inBackup')}
          value={formatCounts(content.catalog)}
        />
        <DetailRow
          label={t('backup.onPhone')}
          value={formatCounts(currentCatalog)}
        />
      </ListGroup>
      <Banner tone="warning" message={t('backup.restoreNote')} />
      <FieldError message={errorMessage} />
      <Button
        variant="destructive"
        label={t('backup.replace')}
        isLoading={isRunning}
        onPress={() => runTask(applyBackup)}
      />
    </>
  );
}
