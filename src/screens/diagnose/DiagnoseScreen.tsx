import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';

export function DiagnoseScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTabRoot title={t('tabs.Diagnose')}>
      {null}
    </Screen>
  );
}
