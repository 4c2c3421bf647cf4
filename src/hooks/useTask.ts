import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageError } from '../services/storage/storageError';

export interface Task {
  isRunning: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  /** Does nothing while another task runs. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

/**
 * Tracks the action of a form, and translates its failure. `describeError`
 * returns null for an error that it does not know.
 */
export function useTask(
  describeError: (error: unknown) => string | null,
): Task {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function getErrorMessage(error: unknown): string {
    return error instanceof StorageError
      ? t(`storage.errors.${error.code}`)
      : (describeError(error) ?? t('crash.title'));
  }

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunning) {
      return;
    }
    setIsRunning(true);
    setErrorMessage(null);
    await task().catch(error => setErrorMessage(getErrorMessage(error)));
    setIsRunning(false);
  }

  return { isRunning, errorMessage, setErrorMessage, runTask };
}
