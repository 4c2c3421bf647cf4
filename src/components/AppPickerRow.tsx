import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/routes';
import type { AppRule } from '../types/settings';
import { AppText } from './AppText';
import { ListRow } from './ListRow';

const MAX_NAME_COUNT = 5;

interface AppPickerRowProps {
  rule: AppRule;
  appNames: string[];
}

/** The row that opens the app picker for `rule`. */
export function AppPickerRow({ rule, appNames }: AppPickerRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const names = appNames.filter(Boolean).slice(0, MAX_NAME_COUNT).join(', ');
  const remainingCount = appNames.length - MAX_NAME_COUNT;
  return (
    <ListRow
      icon="apps"
      title={t('appPicker.title')}
      note={t('appPicker.selectedCount', { total: appNames.length })}
      onPress={() => navigation.navigate('AppPicker', rule)}
    >
      {names !== '' && (
        <AppText variant="bodySmall">
          {remainingCount > 0
            ? t('appPicker.moreNames', { names, total: remainingCount })
            : names}
        </AppText>
      )}
    </ListRow>
  );
}
