import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppSelector } from '../../../hooks/useStore';
import { useTask } from '../../../hooks/useTask';
import { selectConnectionKey } from '../../../selectors/pathSelectors';
import { ProbeError } from '../../../services/probeRunner';
import { checkRoute, type RouteCheck } from '../../../services/routeCheck';
import { AddRulesSheet } from './AddRulesSheet';
import { RouteCheckResult } from './RouteCheckResult';
import { UnappliedRulesBanner } from './UnappliedRulesBanner';

interface CheckedSite {
  /** The value of selectConnectionKey at the start of the check. */
  connectionKey: string;
  check: RouteCheck;
}

export function RouteCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { probes } = useServices();
  const [typedText, setTypedText] = useState('');
  const connectionKey = useAppSelector(selectConnectionKey);
  const [site, setSite] = useState<CheckedSite | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const { isRunning, errorMessage, setErrorMessage, runTask, resetTask } =
    useTask(error =>
      error instanceof ProbeError && error.code === 'no_network'
        ? t('common.noInternet')
        : t('routeCheck.interrupted'),
    );

  const checkSite = (): Promise<void> =>
    runTask(async signal => {
      Keyboard.dismiss();
      setSite(null);
      const check = await checkRoute(probes, typedText);
      if (!signal.aborted) {
        setSite(check && { connectionKey, check });
        setErrorMessage(check ? null : t('routeCheck.invalidSite'));
      }
    });

  function editText(text: string): void {
    resetTask();
    setSite(null);
    setTypedText(text);
  }

  function closeRuleSheet(isSaved: boolean): void {
    setIsAdding(false);
    if (isSaved) {
      void checkSite();
    }
  }

  return (
    <Screen title={t('routeCheck.title')}>
      <UnappliedRulesBanner />
      <Card>
        <TextField
          kind="address"
          label={t('routeCheck.field')}
          keyboardType="url"
          returnKeyType="go"
          value={typedText}
          error={errorMessage}
          onChangeText={editText}
          onSubmitEditing={checkSite}
        />
        <Button
          label={t('routeCheck.check')}
          isLoading={isRunning}
          onPress={checkSite}
        />
      </Card>
      {isRunning && <Skeleton rowCount={3} />}
      {!isRunning && !site && (
        <EmptyState icon="travel-explore" title={t('routeCheck.note')} />
      )}
      {site && (
        <>
          {site.connectionKey !== connectionKey && (
            <Banner tone="warning" message={t('tools.outdated')} />
          )}
          <RouteCheckResult check={site.check} />
          <Button
            variant="secondary"
            icon="add"
            label={t('routing.addRule')}
            onPress={() => setIsAdding(true)}
          />
        </>
      )}
      {site && isAdding && (
        <AddRulesSheet
          initialText={site.check.host}
          initialRoute={site.check.route === 'server' ? 'direct' : 'server'}
          onClose={closeRuleSheet}
        />
      )}
    </Screen>
  );
}
