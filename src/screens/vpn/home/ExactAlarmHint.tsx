import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useServices } from '../../../contexts/ServicesContext';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { updateSettings } from '../../../reducers/settings/settingsThunks';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';

/** Offers the permission without which Android can delay a scheduled reminder. */
export function ExactAlarmHint(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const save = useSave();
  const { exactAlarmHint } = useAppSelector(selectVpnSettings);
  const [isGranted, setIsGranted] = useState(true);
  useForegroundEffect(
    () => void notifications.hasExactAlarmPermission().then(setIsGranted),
  );
  if (isGranted || !exactAlarmHint) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      message={t('reminder.exactAlarmHint')}
      actions={[
        {
          label: t('vpn.dismiss'),
          onPress: () => save(updateSettings('vpn', { exactAlarmHint: false })),
        },
        {
          label: t('reminder.allowAlarms'),
          onPress: notifications.openExactAlarmSettings,
        },
      ]}
    />
  );
}
