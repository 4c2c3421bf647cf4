import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../contexts/ServicesContext';
import {
  type BackupContent,
  type BackupEnvelope,
  decryptBackup,
} from '../../../lib/backup/backupFile';
import { RestoreConfirmation } from './RestoreConfirmation';
import { useBackupTask } from './useBackupTask';

interface RestoreSheetProps {
  envelope: BackupEnvelope;
  onClose: () => void;
  /** Absent means `onClose`. */
  onRestored?: () => void;
}

/** Asks for the passphrase, then for confirmation of what the backup replaces. */
export function RestoreSheet({
  envelope,
  onClose,
  onRestored = onClose,
}: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { cipher } = useServices();
  const { isRunning, errorMessage, runTask, resetTask } = useBackupTask();
  const [passphrase, setPassphrase] = useState('');
  const [content, setContent] = useState<BackupContent | null>(null);
  const openBackup = (): Promise<void> =>
    runTask(() => decryptBackup(cipher, envelope, passphrase).then(setContent));
  return (
    <Sheet title={t('backup.restore')} onClose={onClose}>
      {content ? (
        <RestoreConfirmation content={content} onRestored={onRestored} />
      ) : (
        <>
          <TextField
            kind="secret"
            label={t('backup.filePassphrase')}
            returnKeyType="go"
            value={passphrase}
            error={errorMessage}
            onChangeText={text => {
              resetTask();
              setPassphrase(text);
            }}
            onSubmitEditing={openBackup}
          />
          <Button
            label={t('backup.open')}
            isLoading={isRunning}
            onPress={openBackup}
          />
        </>
      )}
    </Sheet>
  );
}
