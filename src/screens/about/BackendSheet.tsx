import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type TextCheck,
  TextSettingSheet,
} from '../../components/TextSettingSheet';
import { useServices } from '../../contexts/ServicesContext';
import { parseBackendUrl } from '../../lib/settings/urlInput';
import { updateSettings } from '../../reducers/settings/settingsThunks';

interface BackendSheetProps {
  initialText: string;
  onClose: () => void;
}

export function BackendSheet(sheetProps: BackendSheetProps): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();

  async function checkText(text: string): Promise<TextCheck> {
    const backendUrl = parseBackendUrl(text);
    if (!backendUrl && text.trim() !== '') {
      return { error: t('about.backendInvalid') };
    }
    if (backendUrl && !(await backend.checkBackend(backendUrl))) {
      return { error: t('about.backendUnreachable') };
    }
    return { saveValue: updateSettings('preferences', { backendUrl }) };
  }

  return (
    <TextSettingSheet
      {...sheetProps}
      title={t('about.backend')}
      label={t('about.backendField')}
      note={t('about.backendNote')}
      keyboardType="url"
      checkText={checkText}
    />
  );
}
