import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Sheet } from '../../../components/Sheet';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useSave } from '../../../hooks/useSave';
import { deleteList } from '../../../reducers/routing/routingThunks';
import { downloadRuleList } from '../../../services/ruleListSource';
import type { RuleList } from '../../../types/routing';
import { formatListCounts } from './ruleWording';
import { useListImport } from './useListImport';

interface RuleListSheetProps {
  list: RuleList;
  onClose: () => void;
}

export function RuleListSheet({
  list,
  onClose,
}: RuleListSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirm();
  const save = useSave();
  const { isRunning, errorMessage, importList } = useListImport(onClose);
  const { url } = list;

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('routing.deleteListTitle'),
      message: list.name,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await save(deleteList(list.id)))) {
      onClose();
    }
  }

  return (
    <Sheet title={list.name} onClose={onClose}>
      <AppText variant="bodySmall">{formatListCounts(t, list)}</AppText>
      {url && (
        <>
          <AppText variant="note" color="textSecondary" isLeftToRight>
            {url}
          </AppText>
          <FieldError message={errorMessage} />
          <Button
            icon="refresh"
            label={t('subscription.refresh')}
            isLoading={isRunning}
            onPress={() =>
              importList(list, signal =>
                downloadRuleList(services, url, signal),
              )
            }
          />
        </>
      )}
      <Button
        variant="destructive"
        label={t('common.delete')}
        isDisabled={isRunning}
        onPress={requestDeletion}
      />
    </Sheet>
  );
}
