import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/Toast';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useSave } from '../../../hooks/useSave';
import type { AppThunk } from '../../../store';

/** Returns a function that asks `question`, and resolves to whether `reset` was stored. */
export function useResetEdits(): (
  reset: AppThunk,
  question: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const save = useSave();
  return async (reset, question) => {
    const isConfirmed = await requestConfirmation({
      title: question,
      message: t('subscription.resetMessage'),
      confirmLabel: t('common.reset'),
      isDestructive: true,
    });
    const isReset = isConfirmed && (await save(reset));
    if (isReset) {
      showToast('success', t('subscription.resetDone'));
    }
    return isReset;
  };
}
