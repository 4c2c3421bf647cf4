import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { BackupError, MAX_BACKUP_BYTES } from '../../../lib/backup/backupFile';
import { StorageError } from '../../../services/storage/storageError';

interface BackupTask {
  isRunning: boolean;
  errorMessage: string | null;
  runTask: (task: () => Promise<void>) => Promise<void>;
}

/** Tracks one step of an export or a restore, and translates its failure. */
export function useBackupTask(): BackupTask {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function describeError(error: unknown): string {
    if (error instanceof StorageError) {
      return t(`storage.errors.${error.code}`);
    }
    return error instanceof BackupError
      ? t(`backup.errors.${error.code}`, {
          size: formatBytes(MAX_BACKUP_BYTES),
        })
      : t('crash.title');
  }

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunning) {
      return;
    }
    setIsRunning(true);
    setErrorMessage(null);
    await task().catch(error => setErrorMessage(describeError(error)));
    setIsRunning(false);
  }

  return { isRunning, errorMessage, runTask };
}
