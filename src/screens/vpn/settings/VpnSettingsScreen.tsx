import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { PrivateDnsBanner } from '../../../components/PrivateDnsBanner';
import { RadioRow } from '../../../components/RadioRow';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useLockdownState } from '../../../hooks/useLockdownState';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { updateSettings } from '../../../reducers/settings/settingsThunks';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';
import { SPLIT_MODES, type SplitMode } from '../../../types/settings';
import { AppPickerRow } from '../apps/AppPickerRow';
import { RemovedServerBanner } from '../home/RemovedServerBanner';
import { ConnectionSettings } from './ConnectionSettings';
import { MoreSettings } from './MoreSettings';

export function VpnSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const save = useSave();
  const lockdownState = useLockdownState();
  const { lanBypass, splitMode, splitApps } = useAppSelector(selectVpnSettings);

  function selectSplitMode(mode: SplitMode): void {
    // Both modes read splitApps, with opposite meanings, so the list is confirmed first.
    if (mode !== 'off') {
      navigation.navigate('AppPicker', { section: 'vpn', mode });
    } else {
      void save(updateSettings('vpn', { splitMode: mode }));
    }
  }

  return (
    <Screen title={t('vpnSettings.title')}>
      <RemovedServerBanner />
      <ConnectionSettings lockdownState={lockdownState} />
      <ListGroup title={t('vpnSettings.routing')}>
        <SwitchRow
          icon="lan"
          title={t('vpnSettings.lanBypass')}
          note={t('vpnSettings.lanBypassNote')}
          isOn={lanBypass}
          onChange={isOn => save(updateSettings('vpn', { lanBypass: isOn }))}
        />
      </ListGroup>
      <ListGroup title={t('vpnSettings.splitTunneling')}>
        {SPLIT_MODES.map(mode => (
          <RadioRow
            key={mode}
            title={t(`vpnSettings.splitModes.${mode}`)}
            isSelected={mode === splitMode}
            onPress={() => selectSplitMode(mode)}
          />
        ))}
        {splitMode !== 'off' && (
          <AppPickerRow
            rule={{ section: 'vpn', mode: splitMode }}
            appCount={splitApps.length}
          />
        )}
      </ListGroup>
      {splitMode !== 'off' && lockdownState === 'on' && (
        <Banner
          tone="warning"
          message={t('vpnSettings.killSwitchSplitWarning')}
        />
      )}
      <MoreSettings />
      <PrivateDnsBanner />
    </Screen>
  );
}
