import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { MAX_TYPED_RULE_COUNT } from '../../../lib/routing/limits';
import { parseRules } from '../../../lib/routing/parseRules';
import { saveList, saveRules } from '../../../reducers/routing/routingThunks';
import { selectRouting } from '../../../selectors/routingSelectors';
import type { RuleRoute } from '../../../types/routing';
import { RouteChips } from './RouteChips';
import { useRuleTask } from './useRuleTask';

const MAX_QUOTED_LENGTH = 60;

interface AddRulesSheetProps {
  initialText?: string;
  initialRoute?: RuleRoute;
  onClose: (isSaved: boolean) => void;
}

export function AddRulesSheet({
  initialText = '',
  initialRoute = 'direct',
  onClose,
}: AddRulesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { cipher } = useServices();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const storedCount = useAppSelector(selectRouting).rules.length;
  const { isRunning, errorMessage, setErrorMessage, runTask, resetTask } =
    useRuleTask();
  const [text, setText] = useState(initialText);
  const [route, setRoute] = useState(initialRoute);

  async function addRules(signal: AbortSignal): Promise<void> {
    const parsed = await parseRules({ text, route, isTyped: true }, { signal });
    if (signal.aborted) {
      return;
    }
    const count = parsed.rules.length;
    const line = parsed.firstSkippedLine?.slice(0, MAX_QUOTED_LENGTH);
    const isTooLong = count > 0 && storedCount + count > MAX_TYPED_RULE_COUNT;
    if (isTooLong || parsed.isTruncated) {
      const name = t('routing.pastedList');
      await dispatch(
        saveList({ id: cipher.generateUuid(), name, route }, parsed),
      );
    } else if (line || count === 0) {
      setErrorMessage(
        line ? t('routing.invalidLine', { line }) : t('routing.emptyRule'),
      );
      return;
    } else {
      await dispatch(saveRules(parsed.rules));
    }
    showToast('success', t('routing.rulesSaved', { total: count }));
    onClose(true);
  }

  async function requestClose(): Promise<void> {
    if (text === initialText || (await confirmDiscard())) {
      onClose(false);
    }
  }

  return (
    <Sheet
      title={t('routing.addRule')}
      onClose={requestClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isRunning}
          onPress={() => runTask(addRules)}
        />
      }
    >
      <TextField
        multiline
        numberOfLines={3}
        kind="address"
        label={t('routing.ruleField')}
        note={t('routing.ruleFieldNote')}
        value={text}
        error={errorMessage}
        onChangeText={newText => {
          resetTask();
          setText(newText);
        }}
      />
      <RouteChips
        value={route}
        onChange={newRoute => {
          resetTask();
          setRoute(newRoute);
        }}
      />
    </Sheet>
  );
}
