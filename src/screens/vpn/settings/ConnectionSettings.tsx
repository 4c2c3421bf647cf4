import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { updateSettings } from '../../../reducers/settings/settingsThunks';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';
import type { LockdownState } from '../../../types/session';
import { KillSwitchSheet } from './KillSwitchSheet';

export function ConnectionSettings({
  lockdownState,
}: {
  lockdownState: LockdownState;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const save = useSave();
  const settings = useAppSelector(selectVpnSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListGroup title={t('vpnSettings.connection')}>
        <SwitchRow
          icon="sync"
          title={t('vpnSettings.autoReconnect')}
          note={t('vpnSettings.autoReconnectNote')}
          isOn={settings.autoReconnect}
          onChange={autoReconnect =>
            save(updateSettings('vpn', { autoReconnect }))
          }
        />
        <SwitchRow
          icon="alt-route"
          title={t('vpnSettings.failover')}
          note={t('vpnSettings.failoverNote')}
          isOn={settings.failover}
          onChange={failover => save(updateSettings('vpn', { failover }))}
        />
        <SwitchRow
          icon="restart-alt"
          title={t('vpnSettings.connectAfterRestart')}
          note={t('vpnSettings.connectAfterRestartNote')}
          isOn={settings.connectAfterRestart}
          onChange={connectAfterRestart =>
            save(updateSettings('vpn', { connectAfterRestart }))
          }
        />
        <ListRow
          icon="filter-alt-off"
          title={t('strategy.title')}
          note={t(`strategy.modes.${settings.strategy.mode}`)}
          onPress={() => navigation.navigate('Strategy')}
        />
        <ListRow
          icon="lock"
          title={t('vpnSettings.killSwitch')}
          note={
            lockdownState === 'unknown'
              ? t('vpnSettings.killSwitchUnknown')
              : t(`common.${lockdownState}`)
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <KillSwitchSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
