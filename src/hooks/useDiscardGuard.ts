import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../contexts/ConfirmContext';

/** Returns a function that asks whether unsaved changes may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left while `hasChanges`. Call the returned function
 * after a successful save, to leave without the question.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    void Promise.resolve(isSaved.current || confirmDiscard()).then(
      isConfirmed => {
        if (isConfirmed) {
          navigation.dispatch(data.action);
        }
      },
    );
  });

  return () => {
    isSaved.current = true;
  };
}
