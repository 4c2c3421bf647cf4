import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useAppSelector } from '../../../hooks/useStore';
import { describeUrlError } from '../../../lib/settings/urlError';
import {
  addDefaultScheme,
  parseUrlInput,
} from '../../../lib/settings/urlInput';
import { selectRouting } from '../../../selectors/routingSelectors';
import {
  downloadRuleList,
  pickRuleList,
} from '../../../services/ruleListSource';
import type { RuleRoute } from '../../../types/routing';
import { RouteChips } from './RouteChips';
import { useListImport } from './useListImport';

export function ImportListSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const { lists } = useAppSelector(selectRouting);
  const {
    isRunning,
    progress,
    errorMessage,
    setErrorMessage,
    importList,
    resetTask,
  } = useListImport(onClose);
  const [urlText, setUrlText] = useState('');
  const [route, setRoute] = useState<RuleRoute>('direct');

  const confirmInsecureUrl = (): Promise<boolean> =>
    requestConfirmation({
      title: t('subscription.insecureTitle'),
      message: t('routing.insecureList'),
      confirmLabel: t('routing.download'),
      isDestructive: true,
    });

  async function importUrl(): Promise<void> {
    const parsed = parseUrlInput(addDefaultScheme(urlText));
    if (!parsed) {
      setErrorMessage(
        describeUrlError(urlText, t) ?? t('routing.invalidListUrl'),
      );
    } else if (parsed.isSecure || (await confirmInsecureUrl())) {
      const url = parsed.origin + parsed.path;
      const stored = lists.find(list => list.url === url);
      const id = stored?.id ?? services.cipher.generateUuid();
      await importList({ id, route }, signal =>
        downloadRuleList(services, url, signal),
      );
    }
  }

  function importFile(): Promise<void> {
    const id = services.cipher.generateUuid();
    return importList({ id, route }, () => pickRuleList(services));
  }

  async function requestClose(): Promise<void> {
    if (urlText === '' || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('routing.importList')}
      onClose={requestClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('routing.chooseFile')}
            isDisabled={isRunning}
            onPress={importFile}
          />
          <Button
            label={t('routing.download')}
            isLoading={isRunning}
            onPress={importUrl}
          />
        </ButtonRow>
      }
    >
      <TextField
        kind="address"
        label={t('routing.listUrl')}
        keyboardType="url"
        returnKeyType="go"
        value={urlText}
        error={errorMessage}
        onChangeText={text => {
          resetTask();
          setUrlText(text);
        }}
        onSubmitEditing={importUrl}
      />
      {progress > 0 && (
        <ProgressBar label={t('common.loading')} fraction={progress} />
      )}
      <RouteChips
        value={route}
        onChange={newRoute => {
          resetTask();
          setRoute(newRoute);
        }}
      />
      <AppText variant="bodySmall" color="textSecondary">
        {t('routing.listFormats')}
      </AppText>
    </Sheet>
  );
}
