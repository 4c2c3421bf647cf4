import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { publishRules } from '../../../reducers/routing/publishThunks';
import { selectAreRulesUnapplied } from '../../../selectors/routingSelectors';

export function UnappliedRulesBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areRulesUnapplied = useAppSelector(selectAreRulesUnapplied);
  return (
    areRulesUnapplied && (
      <Banner
        tone="error"
        message={t('routing.notApplied')}
        actions={[
          { label: t('common.retry'), onPress: () => dispatch(publishRules()) },
        ]}
      />
    )
  );
}
