import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/EmptyState';
import { useAppSelector } from '../../../hooks/useStore';
import {
  findSelectedIndex,
  getListItems,
  getSearchItems,
  type ListItem,
  searchGroups,
  type ServerGroup,
} from '../../../lib/servers/listItems';
import {
  selectCatalog,
  selectListOptions,
} from '../../../selectors/serverSelectors';
import { SPACING } from '../../../theme/tokens';
import type { Server } from '../../../types/server';
import { AutomaticRow } from './AutomaticRow';
import { GroupHeader } from './GroupHeader';
import { ListToolbar } from './ListToolbar';
import { ServerMenuSheet } from './ServerMenuSheet';
import { ServerRow } from './ServerRow';

interface ServerListProps {
  groups: ServerGroup[];
}

export function ServerList({ groups }: ServerListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { collapsedGroupIds } = useAppSelector(selectListOptions);
  const catalog = useAppSelector(selectCatalog);
  const { automaticGroupId } = catalog;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [menuServer, setMenuServer] = useState<Server | null>(null);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());
  const isSearching = appliedQuery !== '';
  const matchingGroups = useMemo(
    () => searchGroups(groups, appliedQuery),
    [groups, appliedQuery],
  );
  const items = useMemo(
    () =>
      isSearching
        ? getSearchItems(matchingGroups)
        : getListItems(matchingGroups, collapsedGroupIds, automaticGroupId),
    [matchingGroups, isSearching, collapsedGroupIds, automaticGroupId],
  );
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => {
      switch (item.type) {
        case 'group':
          return (
            <GroupHeader
              group={item.group}
              isCollapsed={item.isCollapsed}
              isCollapsible={!isSearching}
            />
          );
        case 'automatic':
          return <AutomaticRow groupId={item.groupId} />;
        case 'server':
          return (
            <ServerRow
              server={item.server}
              isFirst={item.isFirst}
              isLast={item.isLast}
              onOpenMenu={setMenuServer}
            />
          );
      }
    },
    [isSearching],
  );

  function scrollToSelection(): void {
    const list = listRef.current;
    const index = findSelectedIndex(items, catalog);
    if (list && index >= list.computeVisibleIndices().endIndex) {
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        onLoad={scrollToSelection}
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

          onClose={() => setMenuServer(null)}
        />
      )}
    </>
  );
}
