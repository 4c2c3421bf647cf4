import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageError } from '../services/storage/storageError';

export interface Task {
  isRunning: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  /** Does nothing while another task runs. Unmounting aborts `signal`. */
  runTask: (task: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  /** Aborts a running task and clears the error, for a change of the input. */
  resetTask: () => void;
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
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function getErrorMessage(error: unknown): string {
    return error instanceof StorageError
      ? t(`storage.errors.${error.code}`)
      : (describeError(error) ?? t('crash.title'));
  }

  const runTask: Task['runTask'] = async task => {
    if (isRunning) {
      return;
    }
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await task(signal);
    } catch (error) {
      if (!signal.aborted) {
        setErrorMessage(getErrorMessage(error));
      }
    }
    if (!signal.aborted) {
      setIsRunning(false);
    }
  };

  function resetTask(): void {
    abortController.current?.abort();
    setIsRunning(false);
    setErrorMessage(null);
  }

  return { isRunning, errorMessage, setErrorMessage, runTask, resetTask };
}
