import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import {
  type TextCheck,
  TextSettingSheet,
} from '../../../components/TextSettingSheet';
import { useAppSelector } from '../../../hooks/useStore';
import { parseInteger } from '../../../lib/digits';
import { useAppNavigation } from '../../../navigation/routes';
import { updateSettings } from '../../../reducers/settings/settingsThunks';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';
import { MAX_REMINDER_MINUTES } from '../../../types/settings';
import { TunnelDnsSheet } from './TunnelDnsSheet';

export function MoreSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useAppSelector(selectVpnSettings);
  const [openSheet, setOpenSheet] = useState<'dns' | 'reminder' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function checkReminderMinutes(text: string): TextCheck {
    const reminderMinutes = parseInteger(text, 1, MAX_REMINDER_MINUTES);
    return reminderMinutes === null
      ? {
          error: t('common.wholeNumberRange', {
            min: 1,
            max: MAX_REMINDER_MINUTES,
          }),
        }
      : { saveValue: updateSettings('vpn', { reminderMinutes }) };
  }

  return (
    <>
      <ListGroup title={t('vpnSettings.more')}>
        <ListRow
          icon="language"
          title={t('vpnSettings.tunnelDns')}
          note={settings.tunnelDns || t('vpnSettings.tunnelDnsDefault')}
          isNoteLeftToRight={settings.tunnelDns !== ''}
          onPress={() => setOpenSheet('dns')}
        />
        <ListRow
          icon="alarm"
          title={t('vpnSettings.reminder')}
          note={t('vpnSettings.reminderValue', {
            count: settings.reminderMinutes,
          })}
          onPress={() => setOpenSheet('reminder')}
        />
        <ListRow
          icon="settings-backup-restore"
          title={t('vpnSettings.backup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListGroup>
      {openSheet === 'dns' && (
        <TunnelDnsSheet initialText={settings.tunnelDns} onClose={closeSheet} />
      )}
      {openSheet === 'reminder' && (
        <TextSettingSheet
          title={t('vpnSettings.reminder')}
          label={t('vpnSettings.reminderField')}
          keyboardType="number-pad"
          initialText={String(settings.reminderMinutes)}
          checkText={checkReminderMinutes}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
