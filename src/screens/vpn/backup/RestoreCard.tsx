import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { useServices } from '../../../contexts/ServicesContext';
import {
  type BackupEnvelope,
  readBackupEnvelope,
} from '../../../lib/backup/backupFile';
import { RestoreSheet } from './RestoreSheet';
import { useBackupTask } from './useBackupTask';

export function RestoreCard(): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { isRunning, errorMessage, runTask } = useBackupTask();
  const [envelope, setEnvelope] = useState<BackupEnvelope | null>(null);

  async function pickBackup(): Promise<void> {
    const file = await files.pickFile();
    setEnvelope(file && (await readBackupEnvelope(file)));
  }

  return (
    <Card>
      <AppText variant="bodySmall" color="textSecondary">
        {t('backup.restoreNote')}
      </AppText>
      <Button
        variant="secondary"
        icon="settings-backup-restore"
        label={t('backup.chooseFile')}
        isLoading={isRunning}
        onPress={() => runTask(pickBackup)}
      />
      <FieldError message={errorMessage} />
      {envelope && (
        <RestoreSheet envelope={envelope} onClose={() => setEnvelope(null)} />
      )}
    </Card>
  );
}
