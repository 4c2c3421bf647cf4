import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTabRoot title={t('tabs.Tools')}>
      {null}
    </Screen>
  );
}
