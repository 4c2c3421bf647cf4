import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPickerRow } from '../../../components/AppPickerRow';
import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PrivateDnsBanner } from '../../../components/PrivateDnsBanner';
import { RadioRow } from '../../../components/RadioRow';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAppNames } from '../../../hooks/useInstalledApps';
import { useLockdownState } from '../../../hooks/useLockdownState';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { saveAppRule } from '../../../reducers/settings/appRuleThunks';
import { updateSettings } from '../../../reducers/settings/settingsThunks';
import { selectVpnSettings } from '../../../selectors/settingsSelectors';
import { SPLIT_MODES, type SplitMode } from '../../../types/settings';
import { RemovedServerBanner } from '../home/RemovedServerBanner';
import { ConnectionSettings } from './ConnectionSettings';
import { MoreSettings } from './MoreSettings';

export function VpnSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const save = useSave();
  const lockdownState = useLockdownState();
  const { lanBypass, splitMode, splitApps } = useAppSelector(selectVpnSettings);
  const appNames = useAppNames(splitApps);

  function selectSplitMode(mode: SplitMode): void {
    // A running session applies a mode at once, so its apps are confirmed first.
    if (mode !== 'off') {
      navigation.navigate('AppPicker', { section: 'vpn', mode });
    } else {
      void save(saveAppRule({ section: 'vpn', mode }));
    }
  }

  return (
    <Screen title={t('vpnSettings.title')}>
      <RemovedServerBanner />
      <ConnectionSettings lockdownState={lockdownState} />
      <ListGroup title={t('vpnSettings.routing')}>
        <ListRow
          icon="alt-route"
          title={t('routing.rules')}
          note={t('routing.rulesNote')}
          onPress={() => navigation.navigate('Routing')}
        />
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
            appNames={appNames}
          />
        )}
      </ListGroup>
      {splitMode === 'include' && appNames.length === 0 && (
        <Banner tone="error" message={t('appPicker.selectOne')} />
      )}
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
