import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { DetailRow } from '../../../components/DetailRow';
import { ListGroup } from '../../../components/ListGroup';
import { useAppSelector } from '../../../hooks/useStore';
import { COUNTRY_PREFIX } from '../../../lib/routing/ruleText';
import { formatRuleTarget } from '../../../lib/routing/targets';
import { getSubscriptionName } from '../../../lib/subscriptions/plan';
import { selectRouting } from '../../../selectors/routingSelectors';
import { selectSubscriptionById } from '../../../selectors/subscriptionSelectors';
import type { RouteCheck } from '../../../services/routeCheck';
import type { Tone } from '../../../theme/colors';
import type { RouteDecision } from '../../../types/routing';
import { useCountryNames } from './useCountryNames';

const MIN_ERROR_STATUS = 400;

function describeOutcome(
  t: TFunction,
  { route, httpStatus = 0, error }: RouteCheck,
): { tone: Tone; message: string } {
  if (route === 'block') {
    return { tone: 'warning', message: t('routeCheck.blocked') };
  }
  if (error === 'tunnel_unavailable') {
    return { tone: 'warning', message: t('routeCheck.notConnected') };
  }
  if (
    error === 'name_not_found' ||
    error === 'dns_failure' ||
    error === 'certificate_invalid'
  ) {
    return { tone: 'error', message: t(`routeCheck.errors.${error}`) };
  }
  if (error) {
    return { tone: 'error', message: t('routeCheck.noAnswer') };
  }
  return httpStatus < MIN_ERROR_STATUS
    ? { tone: 'success', message: t('routeCheck.loads') }
    : { tone: 'error', message: t('routeCheck.httpError', { httpStatus }) };
}

function useSourceName({ source, listId }: RouteDecision): string {
  const { t } = useTranslation();
  const { lists } = useAppSelector(selectRouting);
  const subscription = useAppSelector(state =>
    selectSubscriptionById(state, listId),
  );
  const list = lists.find(({ id }) => id === listId);
  return list
    ? t('routeCheck.sourceList', { name: list.name })
    : t(`routeCheck.sources.${source}`, {
        name: subscription && getSubscriptionName(subscription),
      });
}

export function RouteCheckResult({ check }: { check: RouteCheck }): ReactNode {
  const { t } = useTranslation();
  const sourceName = useSourceName(check);
  const { host, route, target, address } = check;
  const country = useCountryNames().get(target.replace(COUNTRY_PREFIX, ''));
  // Without an address, a range or a country may still match.
  if (!address && check.source === 'default') {
    return <Banner {...describeOutcome(t, check)} />;
  }
  return (
    <>
      <ListGroup title={host}>
        <DetailRow
          label={t('routing.route')}
          value={t(`routing.routes.${route}`)}
        />
        <DetailRow label={t('routeCheck.decidedBy')} value={sourceName} />
        {target !== '' && (
          <DetailRow
            label={t('routeCheck.rule')}
            value={
              country
                ? t('routeCheck.countryAddresses', { country })
                : formatRuleTarget(target)
            }
            isLeftToRight={!country}
          />
        )}
        {address && (
          <DetailRow
            label={t('routeCheck.address')}
            value={address}
            isLeftToRight
          />
        )}
      </ListGroup>
      <Banner {...describeOutcome(t, check)} />
    </>
  );
}
