import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type TextCheck,
  TextSettingSheet,
} from '../../components/TextSettingSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useStore';
import { describeUrlError } from '../../lib/settings/urlError';
import { addDefaultScheme, parseBackendUrl } from '../../lib/settings/urlInput';
import { updateSettings } from '../../reducers/settings/settingsThunks';
import { selectHasNetwork } from '../../selectors/sessionSelectors';
import { getToolErrorCode } from '../../services/tools/toolError';

interface BackendSheetProps {
  initialText: string;
  onClose: () => void;
}

export function BackendSheet(sheetProps: BackendSheetProps): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const hasNetwork = useAppSelector(selectHasNetwork);

  function describeFailure(error: unknown): string {
    const code = getToolErrorCode(error);
    if (code === 'rate_limited' || code === 'backend_error') {
      return t(`tools.errors.${code}`);
    }
    return hasNetwork
      ? t('about.backendUnreachable')
      : t('about.backendOffline');
  }

  async function checkText(text: string): Promise<TextCheck> {
    const backendUrl = parseBackendUrl(text);
    if (!backendUrl && text.trim() !== '') {
      return {
        error:
          describeUrlError(addDefaultScheme(text), t) ??
          t('about.backendInvalid'),
      };
    }
    if (backendUrl) {
      try {
        await backend.getIpInfo({ backendUrl });
      } catch (error) {
        return { error: describeFailure(error) };
      }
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
