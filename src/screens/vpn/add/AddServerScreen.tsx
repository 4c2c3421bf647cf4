import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../contexts/ServicesContext';
import {
  type BackupEnvelope,
  readBackupEnvelope,
} from '../../../lib/backup/backupFile';
import { MAX_LINK_BYTES } from '../../../lib/import/limits';
import { useRouteParams } from '../../../navigation/routes';
import { RestoreSheet } from '../backup/RestoreSheet';
import { useBackupTask } from '../backup/useBackupTask';
import { SubscriptionSheet } from '../subscription/SubscriptionSheet';
import { ImportProgress } from './ImportProgress';
import { ImportResultSheet } from './ImportResultSheet';
import { LinkCard } from './LinkCard';
import { OtherSources } from './OtherSources';
import { pickImportFile } from './pickImportFile';
import { QrScanner } from './QrScanner';
import { useImportErrorText } from './useImportErrorText';
import { useReturnToServerList } from './useReturnToServerList';
import { useServerImport } from './useServerImport';

/** Laying out megabytes in a text field would freeze the screen. */
function getFieldText(text: string): string {
  return text.length > MAX_LINK_BYTES ? '' : text;
}

export function AddServerScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { camera, clipboard, system } = services;
  const getErrorText = useImportErrorText();
  const returnToServerList = useReturnToServerList();
  const initialText = useRouteParams<'AddServer'>()?.text ?? '';
  const [text, setText] = useState(getFieldText(initialText));
  const { state, setState, importText, cancelImport, replacementSheet } =
    useServerImport(initialText);
  const backupTask = useBackupTask();
  const [envelope, setEnvelope] = useState<BackupEnvelope | null>(null);
  const isBusy = state.status === 'importing';

  function resetState(): void {
    setState({ status: 'idle' });
    backupTask.setErrorMessage(null);
  }

  async function submitText(newText: string): Promise<void> {
    setText(getFieldText(newText));
    await importText(newText, 'text');
  }

  async function pasteLink(): Promise<void> {
    const clipboardText = await clipboard.getText();
    if (clipboardText.trim() === '') {
      setState({ status: 'failed', source: 'text', error: 'empty_clipboard' });
    } else {
      await submitText(clipboardText);
    }
  }

  async function openScanner(): Promise<void> {
    const isGranted = await camera.requestPermission();
    setState({ status: isGranted ? 'scanning' : 'cameraDenied' });
  }

  async function importFile(mimeType?: string): Promise<void> {
    const file = await pickImportFile(services, mimeType);
    if (!file) {
      return;
    }
    resetState();
    if ('error' in file) {
      setState({ status: 'failed', source: 'file', error: file.error });
    } else if ('backup' in file) {
      await backupTask.runTask(() =>
        readBackupEnvelope(file.backup).then(setEnvelope),
      );
    } else {
      await importText(file.text, file.source);
    }
  }

  /** The status is pinned, so that it is visible wherever the screen is scrolled to. */
  function renderStatus(): ReactNode {
    if (state.status === 'importing') {
      return <ImportProgress fraction={state.fraction} onStop={cancelImport} />;
    }
    if (state.status === 'cameraDenied') {
      const actions = [
        { label: t('import.paste'), onPress: pasteLink },
        {
          label: t('common.openSettings'),
          onPress: () => system.openSettings('app'),
        },
      ];
      return (
        <Banner
          tone="warning"
          message={t('import.cameraDenied')}
          actions={actions}
        />
      );
    }
    if (backupTask.errorMessage) {
      return <Banner tone="error" message={backupTask.errorMessage} />;
    }
    return (
      state.status === 'failed' &&
      state.source !== 'text' && (
        <Banner tone="error" message={getErrorText(state.error, state.field)} />
      )
    );
  }

  return (
    <>
      <Screen title={t('import.title')} footer={renderStatus()}>
        <LinkCard
          text={text}
          error={
            state.status === 'failed' && state.source === 'text'
              ? getErrorText(state.error, state.field)
              : null
          }
          isBusy={isBusy}
          onChangeText={newText => {
            setText(newText);
            resetState();
          }}
          onPaste={pasteLink}
          onContinue={() => importText(text, 'text')}
        />
        <OtherSources
          isBusy={isBusy}
          onScan={openScanner}
          onImportFile={importFile}
          onAddSubscription={() => setState({ status: 'subscribing' })}
        />
      </Screen>
      {state.status === 'scanning' && (
        <QrScanner onScan={submitText} onClose={resetState} />
      )}
      {state.status === 'subscribing' && (
        <SubscriptionSheet
          initialUrl={state.url}
          onClose={resetState}
          onSaved={returnToServerList}
        />
      )}
      {replacementSheet}
      {envelope && (
        <RestoreSheet
          envelope={envelope}
          onClose={() => setEnvelope(null)}
          onRestored={returnToServerList}
        />
      )}
      {state.status === 'finished' && (
        <ImportResultSheet summary={state.summary} onClose={resetState} />
      )}
    </>
  );
}
