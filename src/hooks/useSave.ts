import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { StorageError } from '../services/storage/storageError';
import type { AppThunk } from '../store';
import { useAppDispatch } from './useStore';

/**
 * Returns a function that dispatches a thunk that writes to storage. It shows
 * the cause of a StorageError, and resolves to whether the write succeeded.
 */
export function useSave(): (
  thunk: AppThunk<Promise<unknown>>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useCallback(
    async thunk => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        if (!(error instanceof StorageError)) {
          throw error;
        }
        showToast('error', t(`storage.errors.${error.code}`));
        return false;
      }
    },
    [dispatch, t],
  );
}
