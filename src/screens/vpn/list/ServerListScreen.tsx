import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useAppSelector } from '../../../hooks/useStore';
import { useAppNavigation } from '../../../navigation/routes';
import { selectSortedGroups } from '../../../selectors/serverListSelectors';
import { selectCatalogStatus } from '../../../selectors/serverSelectors';
import { CatalogPlaceholder } from './CatalogPlaceholder';
import { ServerList } from './ServerList';
import { SessionBar } from './SessionBar';
import { TestStatus } from './TestStatus';

export function ServerListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useAppSelector(selectCatalogStatus);
  const groups = useAppSelector(selectSortedGroups);
  const openAddServer = (): void => navigation.navigate('AddServer');

  function renderContent(): ReactNode {
    if (status !== 'ready') {
      return <CatalogPlaceholder status={status} />;
    }
    if (groups.length === 0) {
      return (
        <EmptyState
          icon="dns"
          title={t('vpn.empty')}
          message={t('vpn.emptyHint')}
          action={{ label: t('common.add'), onPress: openAddServer }}
        />
      );
    }
    return <ServerList groups={groups} />;
  }

  return (
    <Screen
      title={t('serverList.title')}
      actions={
        <IconButton
          icon="add"
          label={t('serverList.add')}
          onPress={openAddServer}
        />
      }
      isScrollable={status !== 'ready' || groups.length === 0}
      footer={
        groups.length > 0 && (
          <>
            <TestStatus />
            <SessionBar />
          </>
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
