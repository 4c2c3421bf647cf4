import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useSave } from '../../../hooks/useSave';
import { countAddedRules } from '../../../lib/routing/acceptedRules';
import { getSubscriptionName } from '../../../lib/subscriptions/plan';
import { setAcceptedRules } from '../../../reducers/routing/routingThunks';
import type { RuleOffer } from '../../../types/routing';
import type { Subscription } from '../../../types/subscription';
import { formatOfferCounts } from './ruleWording';

/** Offers the direct rules of a subscription. Without any, it shows nothing. */
export function ProviderRules({
  subscription,
}: {
  subscription: Subscription;
}): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const save = useSave();
  const { id, ruleOffer, acceptedRules } = subscription;
  const addedCount = useMemo(
    () => countAddedRules(acceptedRules?.rules ?? '', ruleOffer?.rules ?? ''),
    [acceptedRules, ruleOffer],
  );

  async function requestAgreement(offer: RuleOffer): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('routing.agreeTitle'),
      message: `${formatOfferCounts(t, offer)}\n\n${t('routing.agreeMessage')}`,
      confirmLabel: t('routing.agree'),
    });
    if (isConfirmed) {
      await save(setAcceptedRules(id, offer.rules));
    }
  }

  if (!ruleOffer) {
    return null;
  }
  return (
    <>
      <ListGroup
        title={getSubscriptionName(subscription)}
        note={t('routing.providerNote')}
      >
        <SwitchRow
          icon="alt-route"
          title={t('routing.useProviderRules')}
          note={formatOfferCounts(t, ruleOffer)}
          isOn={acceptedRules !== undefined}
          isDisabled={ruleOffer.directCount === 0 && !acceptedRules}
          onChange={isOn =>
            isOn
              ? requestAgreement(ruleOffer)
              : save(setAcceptedRules(id, null))
          }
        />
      </ListGroup>
      {acceptedRules && acceptedRules.rules !== ruleOffer.rules && (
        <Banner
          tone="warning"
          message={
            addedCount > 0
              ? t('routing.providerAdded', { total: addedCount })
              : t('routing.providerChanged')
          }
          actions={[
            {
              label: t('routing.review'),
              onPress: () => requestAgreement(ruleOffer),
            },
          ]}
        />
      )}
    </>
  );
}
