import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { RULE_ROUTES, type RuleRoute } from '../../../types/routing';

interface RouteChipsProps {
  value: RuleRoute;
  onChange: (route: RuleRoute) => void;
}

export function RouteChips(props: RouteChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup
        {...props}
        label={t('routing.route')}
        options={RULE_ROUTES.map(route => ({
          value: route,
          label: t(`routing.routes.${route}`),
        }))}
      />
      {props.value === 'direct' && (
        <AppText variant="note" color="textSecondary">
          {t('routing.directNote')}
        </AppText>
      )}
    </>
  );
}
