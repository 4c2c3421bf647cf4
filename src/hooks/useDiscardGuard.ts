import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../contexts/ConfirmContext';

/**
 * Asks before the screen is left while `hasChanges`. Call the returned function
 * after a successful save, to leave without the question.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isSaved = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return (
      isSaved.current ||
      requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      })
    );
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then(isConfirmed => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return () => {
    isSaved.current = true;
  };
}
