import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/Toast';
import { useAppDispatch } from '../../../hooks/useStore';
import type { Task } from '../../../hooks/useTask';
import { parseRules } from '../../../lib/routing/parseRules';
import { saveList } from '../../../reducers/routing/routingThunks';
import type { RuleListContent } from '../../../services/ruleListSource';
import type { RuleList } from '../../../types/routing';
import { useRuleTask } from './useRuleTask';

interface ListImport extends Omit<Task, 'runTask'> {
  /** The parsed part of the list, from 0 to 1. */
  progress: number;
  /** `getContent` resolves to null when the user cancels. */
  importList: (
    list: Pick<RuleList, 'id' | 'route'>,
    getContent: (signal: AbortSignal) => Promise<RuleListContent | null>,
  ) => Promise<void>;
}

export function useListImport(onImported: () => void): ListImport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runTask, ...task } = useRuleTask();
  const [progress, setProgress] = useState(0);

  const importList: ListImport['importList'] = ({ id, route }, getContent) =>
    runTask(async signal => {
      const content = await getContent(signal);
      if (!content) {
        return;
      }
      const { text, ...origin } = content;
      const parsed = await parseRules(
        { text, route, isTyped: false },
        { signal, onProgress: setProgress },
      );
      if (signal.aborted) {
        return;
      }
      await dispatch(saveList({ ...origin, id, route }, parsed));
      const total = parsed.rules.length;
      showToast('success', t('routing.rulesSaved', { total }));
      onImported();
    }).finally(() => setProgress(0));

  return { ...task, progress, importList };
}
