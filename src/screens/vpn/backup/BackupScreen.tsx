import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupTitle } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCatalogStatus } from '../../../selectors/serverSelectors';
import { CatalogPlaceholder } from '../list/CatalogPlaceholder';
import { ExportCard } from './ExportCard';
import { RestoreCard } from './RestoreCard';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const status = useAppSelector(selectCatalogStatus);
  return (
    <Screen title={t('vpnSettings.backup')}>
      {status === 'ready' ? (
        <>
          <GroupTitle title={t('backup.exportTitle')} />
          <ExportCard />
          <GroupTitle title={t('backup.restore')} />
          <RestoreCard />
        </>
      ) : (
        <CatalogPlaceholder status={status} />
      )}
    </Screen>
  );
}
