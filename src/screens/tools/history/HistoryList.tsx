import { FlashList } from '@shopify/flash-list';
import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { useSave } from '../../../hooks/useSave';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { deleteResult } from '../../../reducers/history/historyThunks';
import { SPACING } from '../../../theme/tokens';
import { type Tool, type ToolResult, TOOLS } from '../../../types/toolResult';
import { HistoryRow } from './HistoryRow';
import { ResultSheet } from './ResultSheet';

function isSameDay(result: ToolResult, other?: ToolResult): boolean {
  return (
    other !== undefined &&
    moment(result.createdAt).isSame(other.createdAt, 'day')
  );
}

interface ToolFilterProps {
  results: ToolResult[];
  /** Null selects every tool. */
  value: Tool | null;
  onChange: (tool: Tool | null) => void;
}

function ToolFilter({ results, value, onChange }: ToolFilterProps): ReactNode {
  const { t } = useTranslation();
  const tools = TOOLS.filter(
    tool => tool === value || results.some(result => result.tool === tool),
  );
  const options = [
    { value: null, label: t('history.all') },
    ...tools.map(tool => ({ value: tool, label: t(`tools.names.${tool}`) })),
  ];
  return (
    results.length > 0 && (
      <ChipGroup options={options} value={value} onChange={onChange} />
    )
  );
}

function EmptyHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="history"
      title={t('history.empty')}
      action={{
        label: t('history.openTools'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Tools' }),
      }}
    />
  );
}

export function HistoryList({ results }: { results: ToolResult[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const save = useSave();
  const params = useRouteParams<'History'>();
  const [filter, setFilter] = useState(params?.tool ?? null);
  const [openId, setOpenId] = useState<string | null>(null);
  const openResult = results.find(result => result.id === openId);
  const visibleResults = filter
    ? results.filter(result => result.tool === filter)
    : results;
  return (
    <>
      <FlashList
        data={visibleResults}
        keyExtractor={result => result.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
        ListHeaderComponent={
          <ToolFilter results={results} value={filter} onChange={setFilter} />
        }
        ListEmptyComponent={EmptyHistory}
        renderItem={({ item, index }) => (
          <HistoryRow
            result={item}
            isFirstOfDay={!isSameDay(item, visibleResults[index - 1])}
            isLastOfDay={!isSameDay(item, visibleResults[index + 1])}
            onOpen={() => setOpenId(item.id)}
            onDelete={() => save(deleteResult(item))}
          />
        )}
      />
      {openResult && (
        <ResultSheet
          result={openResult}
          onDelete={() => save(deleteResult(openResult))}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
