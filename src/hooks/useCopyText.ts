import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { useServices } from '../contexts/ServicesContext';

/** Returns a function that copies `text` and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return async text => {
    await clipboard.setText(text);
    showToast('success', t('common.copied'));
  };
}
