import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { type Task, useTask } from '../../../hooks/useTask';
import { MAX_BODY_BYTES } from '../../../lib/import/limits';
import { MAX_LIST_RULE_COUNT } from '../../../lib/routing/limits';
import { RuleListError } from '../../../services/ruleListSource';

/** Tracks the saving of rules, and translates its failure. */
export function useRuleTask(): Task {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  return useTask(error =>
    error instanceof RuleListError
      ? t(`routing.errors.${error.code}`, {
          size: formatBytes(MAX_BODY_BYTES),
          max: MAX_LIST_RULE_COUNT,
        })
      : null,
  );
}
