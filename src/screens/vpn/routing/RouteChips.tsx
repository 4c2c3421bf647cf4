import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ChipGroup';
import { RULE_ROUTES, type RuleRoute } from '../../../types/routing';

interface RouteChipsProps {
  value: RuleRoute;
  onChange: (route: RuleRoute) => void;
}

export function RouteChips(props: RouteChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup
      {...props}
      label={t('routing.route')}
      options={RULE_ROUTES.map(route => ({
        value: route,
        label: t(`routing.routes.${route}`),
      }))}
    />
  );
}
