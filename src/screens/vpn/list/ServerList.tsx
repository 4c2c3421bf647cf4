import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/EmptyState';
import { useAppSelector } from '../../../hooks/useStore';
import {
  getListItems,
  type ListItem,
  searchGroups,
  type ServerGroup,
} from '../../../lib/servers/listItems';
import { selectListOptions } from '../../../selectors/serverSelectors';
import { SPACING } from '../../../theme/tokens';
import type { Server } from '../../../types/server';
import { GroupHeader } from './GroupHeader';
import { ListToolbar } from './ListToolbar';
import { ServerMenuSheet } from './ServerMenuSheet';
import { ServerRow } from './ServerRow';
import type { ServerTest } from './useServerTest';

interface ServerListProps {
  groups: ServerGroup[];
  serverTest: ServerTest;
}

export function ServerList({ groups, serverTest }: ServerListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { collapsedGroupIds } = useAppSelector(selectListOptions);
  const [menuServer, setMenuServer] = useState<Server | null>(null);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());
  const isSearching = appliedQuery !== '';
  const matchingGroups = useMemo(
    () => searchGroups(groups, appliedQuery),
    [groups, appliedQuery],
  );
  const items = useMemo(
    () => getListItems(matchingGroups, isSearching ? [] : collapsedGroupIds),
    [matchingGroups, isSearching, collapsedGroupIds],
  );
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'group' ? (
        <GroupHeader
          group={item.group}
          isCollapsed={item.isCollapsed}
          isCollapsible={!isSearching}
        />
      ) : (
        <ServerRow
          server={item.server}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onOpenMenu={setMenuServer}
        />
      ),
    [isSearching],
  );

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
        ListHeaderComponent={
          <ListToolbar
            query={query}
            onChangeQuery={setQuery}
            groups={matchingGroups}
            serverTest={serverTest}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title={t('serverList.noMatch')}
            action={{
              label: t('common.clearSearch'),
              onPress: () => setQuery(''),
            }}
          />
        }
      />
      {menuServer && (
        <ServerMenuSheet
          server={menuServer}
          serverTest={serverTest}
          onClose={() => setMenuServer(null)}
        />
      )}
    </>
  );
}
