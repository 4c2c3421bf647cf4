import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type TextCheck,
  TextSettingSheet,
} from '../../../components/TextSettingSheet';
import { useAppSelector } from '../../../hooks/useStore';
import { canBeTested } from '../../../lib/servers/eligibility';
import { validateResolverInput } from '../../../lib/settings/resolverError';
import { formatResolverInput } from '../../../lib/settings/resolverInput';
import { updateSettings } from '../../../reducers/settings/settingsThunks';
import { selectCurrentServer } from '../../../selectors/serverSelectors';
import { useTunnelDnsCheck } from '../useTunnelDnsCheck';

interface TunnelDnsSheetProps {
  initialText: string;
  onClose: () => void;
}

export function TunnelDnsSheet(sheetProps: TunnelDnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const checkTunnelDns = useTunnelDnsCheck();
  const server = useAppSelector(selectCurrentServer);
  const canCheck = server !== null && canBeTested(server);

  async function checkText(text: string): Promise<TextCheck> {
    if (text.trim() === '') {
      return { saveValue: updateSettings('vpn', { tunnelDns: '' }) };
    }
    const input = validateResolverInput(text, t);
    if ('error' in input) {
      return input;
    }
    const tunnelDns = formatResolverInput(input.resolver);
    const error = server && (await checkTunnelDns(server, tunnelDns));
    return error
      ? { error }
      : { saveValue: updateSettings('vpn', { tunnelDns }) };
  }

  return (
    <TextSettingSheet
      {...sheetProps}
      title={t('vpnSettings.tunnelDns')}
      label={t('dns.field')}
      note={
        canCheck
          ? t('vpnSettings.tunnelDnsNote')
          : t('vpnSettings.tunnelDnsUncheckedNote')
      }
      checkText={checkText}
    />
  );
}
