import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { TextField } from '../../../components/TextField';
import { useAppDispatch } from '../../../hooks/useStore';
import { MIN_PASSPHRASE_LENGTH } from '../../../lib/backup/backupFile';
import { exportBackup } from '../../../reducers/backup/backupThunks';
import { useBackupTask } from './useBackupTask';

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isRunning, errorMessage, runTask } = useBackupTask();
  const [passphrase, setPassphrase] = useState('');
  const [repeatedPassphrase, setRepeatedPassphrase] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const repeatField = useRef<TextInput>(null);
  const isTooShort = passphrase.trim().length < MIN_PASSPHRASE_LENGTH;
  const isMismatch = passphrase.trim() !== repeatedPassphrase.trim();

  function submitForm(): void {
    setIsSubmitted(true);
    if (!isTooShort && !isMismatch) {
      void runTask(() => dispatch(exportBackup(passphrase)));
    }
  }

  return (
    <Card>
      <AppText variant="bodySmall" color="textSecondary">
        {t('backup.exportNote')}
      </AppText>
      <TextField
        kind="secret"
        label={t('backup.passphrase')}
        returnKeyType="next"
        submitBehavior="submit"
        value={passphrase}
        error={
          isSubmitted && isTooShort
            ? t('backup.tooShort', { min: MIN_PASSPHRASE_LENGTH })
            : null
        }
        onChangeText={setPassphrase}
        onSubmitEditing={() => repeatField.current?.focus()}
      />
      <TextField
        ref={repeatField}
        kind="secret"
        label={t('backup.repeatPassphrase')}
        returnKeyType="go"
        value={repeatedPassphrase}
        error={isSubmitted && isMismatch ? t('backup.mismatch') : null}
        onChangeText={setRepeatedPassphrase}
        onSubmitEditing={submitForm}
      />
      <Button
        icon="file-upload"
        label={t('backup.export')}
        isLoading={isRunning}
        onPress={submitForm}
      />
      <FieldError message={errorMessage} />
    </Card>
  );
}
