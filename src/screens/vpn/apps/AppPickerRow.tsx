import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { type AppRule, useAppNavigation } from '../../../navigation/routes';

interface AppPickerRowProps {
  rule: AppRule;
  appCount: number;
}

/** The row that opens the app picker for `rule`. */
export function AppPickerRow({ rule, appCount }: AppPickerRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="apps"
      title={t('appPicker.title')}
      note={t('appPicker.selectedCount', { total: appCount })}
      onPress={() => navigation.navigate('AppPicker', rule)}
    />
  );
}
