import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type TextCheck,
  TextSettingSheet,
} from '../../components/TextSettingSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useStore';
import { validateResolverInput } from '../../lib/settings/resolverError';
import { formatResolverInput } from '../../lib/settings/resolverInput';
import { updateSettings } from '../../reducers/settings/settingsThunks';
import { selectTunnelState } from '../../selectors/sessionSelectors';
import { checkResolver } from '../../services/resolverCheck';

interface CustomDnsSheetProps {
  initialText: string;
  onClose: () => void;
}

export function CustomDnsSheet(sheetProps: CustomDnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { probes } = useServices();
  const isTunnelOn = useAppSelector(selectTunnelState) !== 'disconnected';

  async function checkText(text: string): Promise<TextCheck> {
    const input = validateResolverInput(text, t);
    if ('error' in input) {
      return input;
    }
    const { resolver } = input;
    if (!(await checkResolver(probes, resolver))) {
      return { error: t('dns.unreachable') };
    }
    return {
      saveValue: updateSettings('control', {
        dnsProvider: 'custom',
        customDns: formatResolverInput(resolver),
      }),
    };
  }

  return (
    <TextSettingSheet
      {...sheetProps}
      title={t('control.custom')}
      label={t('dns.field')}
      note={isTunnelOn ? t('control.customDirectTest') : undefined}
      checkText={checkText}
    />
  );
}
