import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPickerRow } from '../../components/AppPickerRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNames } from '../../hooks/useInstalledApps';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { saveAppRule } from '../../reducers/settings/appRuleThunks';
import { selectIsControlOn } from '../../selectors/sessionSelectors';
import { selectControlSettings } from '../../selectors/settingsSelectors';
import { APP_MODES, type AppMode } from '../../types/settings';
import { ControlStatus } from './ControlStatus';
import { GamingDnsSettings } from './GamingDnsSettings';

export function ControlScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const navigation = useAppNavigation();
  const save = useSave();
  const isOn = useAppSelector(selectIsControlOn);
  const { appMode, apps } = useAppSelector(selectControlSettings);
  const appNames = useAppNames(apps);

  function selectAppMode(mode: AppMode): void {
    // A running session applies a mode at once, so its apps are confirmed first.
    if (isOn && mode !== 'off') {
      navigation.navigate('AppPicker', { section: 'control', mode });
    } else {
      void save(saveAppRule({ section: 'control', mode }));
    }
  }

  return (
    <Screen isTabRoot title={t('tabs.Control')}>
      <ControlStatus appCount={appNames.length} />
      {isOn && <OfflineBanner />}
      <GamingDnsSettings />
      <ListGroup
        title={t('control.appAccess')}
        note={appMode === 'allow' ? t('control.allowNote') : undefined}
      >
        {APP_MODES.map(mode => (
          <RadioRow
            key={mode}
            title={t(`control.appModes.${mode}`)}
            isSelected={mode === appMode}
            onPress={() => selectAppMode(mode)}
          />
        ))}
        {appMode !== 'off' && (
          <AppPickerRow
            rule={{ section: 'control', mode: appMode }}
            appNames={appNames}
          />
        )}
      </ListGroup>
      <ListGroup note={t('control.deviceNote')}>
        <ListRow
          icon="restart-alt"
          title={t('control.alwaysOn')}
          note={t('control.alwaysOnNote')}
          onPress={() => system.openSettings('vpn')}
        />
      </ListGroup>
    </Screen>
  );
}
