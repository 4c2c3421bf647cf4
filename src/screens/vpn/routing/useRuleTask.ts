import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { useAppSelector } from '../../../hooks/useStore';
import { type Task, useTask } from '../../../hooks/useTask';
import { MAX_BODY_BYTES } from '../../../lib/import/limits';
import { MAX_LIST_RULE_COUNT } from '../../../lib/routing/limits';
import { selectHasNetwork } from '../../../selectors/sessionSelectors';
import { RuleListError } from '../../../services/ruleListSource';

/** Tracks the saving of rules, and translates its failure. */
export function useRuleTask(): Task {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const hasNetwork = useAppSelector(selectHasNetwork);

  function describeError({ code, httpStatus }: RuleListError): string {
    return code === 'download_failed' && !hasNetwork
      ? t('common.noInternet')
      : t(`routing.errors.${code}`, {
          httpStatus,
          size: formatBytes(MAX_BODY_BYTES),
          max: MAX_LIST_RULE_COUNT,
        });
  }

  return useTask(error =>
    error instanceof RuleListError ? describeError(error) : null,
  );
}
