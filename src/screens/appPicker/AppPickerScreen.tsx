import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useInstalledApps } from '../../hooks/useInstalledApps';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../hooks/useStore';
import { hasSameMembers } from '../../lib/sameMembers';
import { getInitialSelection } from '../../lib/settings/appLists';
import { sortByKey } from '../../lib/sortByKey';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { saveAppRule } from '../../reducers/settings/appRuleThunks';
import { SPACING } from '../../theme/tokens';
import { AppList } from './AppList';
import { HiddenAppsBanner } from './HiddenAppsBanner';

export function AppPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rule = useRouteParams<'AppPicker'>();
  const save = useSave();
  const { apps, reloadApps } = useInstalledApps();
  const settings = useAppSelector(state => state.settings);
  const [initialPackages] = useState(() => getInitialSelection(settings, rule));
  const [packages, setPackages] = useState(initialPackages);
  const [isRefused, setIsRefused] = useState(false);
  const allowLeaving = useDiscardGuard(
    !hasSameMembers(packages, initialPackages),
  );
  const isLoaded = Array.isArray(apps);
  // The rule of an uninstalled app is kept for its return, but does not count.
  const selectedCount = isLoaded
    ? apps.filter(app => packages.includes(app.packageName)).length
    : packages.length;

  const togglePackage = useCallback((packageName: string) => {
    setIsRefused(false);
    setPackages(current =>
      current.includes(packageName)
        ? current.filter(name => name !== packageName)
        : [...current, packageName],
    );
  }, []);

  async function saveSelection(): Promise<void> {
    if (selectedCount === 0 && ['include', 'allow'].includes(rule.mode)) {
      setIsRefused(true);
    } else if (await save(saveAppRule(rule, packages))) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      isScrollable={false}
      title={
        rule.section === 'vpn'
          ? t(`vpnSettings.splitModes.${rule.mode}`)
          : t(`control.appModes.${rule.mode}`)
      }
      note={t('appPicker.selectedCount', { total: selectedCount })}
      footer={
        <>
          <FieldError message={isRefused ? t('appPicker.selectOne') : null} />
          <Button
            isLarge
            label={t('common.save')}
            isDisabled={!isLoaded}
            onPress={saveSelection}
          />
        </>
      }
    >
      <View style={styles.content}>
        {apps === 'loading' && <Skeleton rowCount={8} />}
        {apps === 'failed' && (
          <EmptyState
            icon="error-outline"
            title={t('appPicker.loadFailed')}
            action={{ label: t('common.retry'), onPress: reloadApps }}
          />
        )}
        {isLoaded && (
          <Card style={styles.card}>
            <AppList
              // The order follows the initial selection, so that a tap moves no row.
              apps={sortByKey(apps, app =>
                initialPackages.includes(app.packageName) ? 0 : 1,
              )}
              banner={
                <HiddenAppsBanner apps={apps} onAccessGranted={reloadApps} />
              }
              selectedPackages={packages}
              onToggle={togglePackage}
            />
          </Card>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    overflow: 'hidden',
  },
  card: { flex: 1, padding: 0, overflow: 'hidden' },
});
