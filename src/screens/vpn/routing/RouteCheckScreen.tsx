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
  /** What the user had typed. */
  text: string;
  /** The value of selectConnectionKey at the start of the check. */
  connectionKey: string;
  check: RouteCheck;
}

export function RouteCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { probes } = useServices();
  const [typedText, setTypedText] = useState('');
  const connectionKey = useAppSelector(selectConnectionKey);
  const [lastSite, setLastSite] = useState<CheckedSite | null>(null);
  const site = lastSite?.text === typedText ? lastSite : null;
  const [isAdding, setIsAdding] = useState(false);
  const { isRunning, errorMessage, setErrorMessage, runTask } = useTask(
    error =>
      error instanceof ProbeError && error.code === 'no_network'
        ? t('common.noInternet')
        : t('routeCheck.interrupted'),
  );

  const checkSite = (text: string): Promise<void> =>
    runTask(async () => {
      Keyboard.dismiss();
      setLastSite(null);
      const check = await checkRoute(probes, text);
      setLastSite(check && { text, connectionKey, check });
      setErrorMessage(check ? null : t('routeCheck.invalidSite'));
    });

  function closeRuleSheet(isSaved: boolean): void {
    setIsAdding(false);
    if (isSaved && site) {
      void checkSite(site.text);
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
          onChangeText={setTypedText}
          onSubmitEditing={() => checkSite(typedText)}
        />
        <Button
          label={t('routeCheck.check')}
          isLoading={isRunning}
          onPress={() => checkSite(typedText)}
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
