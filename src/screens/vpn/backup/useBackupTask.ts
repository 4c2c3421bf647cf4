import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { type Task, useTask } from '../../../hooks/useTask';
import { BackupError, MAX_BACKUP_BYTES } from '../../../lib/backup/backupFile';

/** Tracks one step of an export or a restore, and translates its failure. */
export function useBackupTask(): Task {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  return useTask(error =>
    error instanceof BackupError
      ? t(`backup.errors.${error.code}`, {
          size: formatBytes(MAX_BACKUP_BYTES),
        })
      : null,
  );
}
