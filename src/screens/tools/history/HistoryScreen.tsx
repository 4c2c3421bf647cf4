import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { StorageFailure } from '../../../components/StorageFailure';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useSave } from '../../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  clearHistory,
  loadHistory,
} from '../../../reducers/history/historyThunks';
import {
  selectHistory,
  selectHistoryStatus,
} from '../../../selectors/historySelectors';
import { HistoryList } from './HistoryList';

function ClearAllButton(): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const save = useSave();

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('history.clearAll'),
      message: t('history.clearMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await save(clearHistory());
    }
  }

  return (
    <IconButton
      icon="delete-sweep"
      label={t('history.clearAll')}
      onPress={confirmClear}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectHistoryStatus);
  const results = useAppSelector(selectHistory);
  useEffect(() => void dispatch(loadHistory()), [dispatch]);

  if (status !== 'ready') {
    return (
      <Screen title={t('history.title')}>
        {status === 'loading' ? (
          <Skeleton rowCount={6} />
        ) : (
          <StorageFailure
            code={status}
            onRetry={() => dispatch(loadHistory())}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      title={t('history.title')}
      actions={results.length > 0 && <ClearAllButton />}
    >
      <HistoryList results={results} />
    </Screen>
  );
}
