import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../contexts/ConfirmContext';
import { useSave } from '../hooks/useSave';
import { eraseUnreadableData } from '../reducers/startup/startupThunks';
import type { StorageErrorCode } from '../services/storage/storageError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface StorageFailureProps {
  code: StorageErrorCode;
  onRetry: () => void;
}

/** Explains a failed read. Lost data is erased only on the user's word. */
export function StorageFailure({
  code,
  onRetry,
}: StorageFailureProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const save = useSave();

  async function eraseData(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('storage.erase'),
      message: t('storage.eraseMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await save(eraseUnreadableData()))) {
      onRetry();
    }
  }

  return (
    <>
      <EmptyState
        icon="sd-card-alert"
        title={t('storage.title')}
        message={t(`storage.errors.${code}`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {(code === 'corrupt_data' || code === 'missing_key') && (
        <Button variant="text" label={t('storage.erase')} onPress={eraseData} />
      )}
    </>
  );
}
