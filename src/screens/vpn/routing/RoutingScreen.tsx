import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { StorageFailure } from '../../../components/StorageFailure';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { publishRules } from '../../../reducers/routing/publishThunks';
import { loadServers } from '../../../reducers/servers/catalogThunks';
import { selectRoutingStatus } from '../../../selectors/routingSelectors';
import { selectSubscriptions } from '../../../selectors/subscriptionSelectors';
import { AddRulesSheet } from './AddRulesSheet';
import { LocalSites } from './LocalSites';
import { ProviderRules } from './ProviderRules';
import { RuleLists } from './RuleLists';
import { TypedRules } from './TypedRules';
import { UnappliedRulesBanner } from './UnappliedRulesBanner';

function RoutingSections(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const subscriptions = useAppSelector(selectSubscriptions);
  return (
    <>
      <UnappliedRulesBanner />
      <LocalSites />
      <ListGroup>
        <ListRow
          icon="travel-explore"
          title={t('routeCheck.title')}
          note={t('routeCheck.note')}
          onPress={() => navigation.navigate('RouteCheck')}
        />
      </ListGroup>
      {subscriptions.map(subscription => (
        <ProviderRules key={subscription.id} subscription={subscription} />
      ))}
      <TypedRules />
      <RuleLists />
    </>
  );
}

export function RoutingScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectRoutingStatus);
  const [isAdding, setIsAdding] = useState(false);

  async function reloadRules(): Promise<void> {
    await dispatch(loadServers());
    await dispatch(publishRules());
  }

  return (
    <Screen
      title={t('vpnSettings.routing')}
      footer={
        <Button
          isLarge
          icon="add"
          label={t('routing.addRule')}
          isDisabled={status !== 'ready'}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {status === 'loading' && <Skeleton rowCount={4} />}
      {status === 'ready' && <RoutingSections />}
      {status !== 'loading' && status !== 'ready' && (
        <StorageFailure code={status} onRetry={reloadRules} />
      )}
      {isAdding && <AddRulesSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
