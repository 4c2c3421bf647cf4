import { useConfirm } from '../contexts/ConfirmContext';
import { useServices } from '../contexts/ServicesContext';
import { isRightToLeftLanguage } from '../lib/language';

interface DirectionRestart {
  /** Asks whether the app may restart to change its layout direction. */
  confirmRestart: () => Promise<boolean>;
  /** Offers that restart if the active language needs the other direction. */
  offerRestart: () => Promise<void>;
}

export function useDirectionRestart(): DirectionRestart {
  const { i18n, system } = useServices();
  const requestConfirmation = useConfirm();

  function confirmRestart(): Promise<boolean> {
    return requestConfirmation({
      title: i18n.t('about.restartTitle'),
      message: i18n.t('about.restartMessage'),
      confirmLabel: i18n.t('common.restart'),
    });
  }

  async function offerRestart(): Promise<void> {
    const needsRestart =
      isRightToLeftLanguage(i18n.language) !== system.isRightToLeft();
    if (needsRestart && (await confirmRestart())) {
      await system.restartApp();
    }
  }

  return { confirmRestart, offerRestart };
}
