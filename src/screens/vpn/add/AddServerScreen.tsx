import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../contexts/ServicesContext';
import { MAX_BODY_BYTES, MAX_LINK_BYTES } from '../../../lib/import/limits';
import { useRouteParams } from '../../../navigation/routes';
import { AddSubscriptionSheet } from '../subscription/AddSubscriptionSheet';
import { ImportProgress } from './ImportProgress';
import { ImportResultSheet } from './ImportResultSheet';
import { LinkCard } from './LinkCard';
import { OtherSources } from './OtherSources';
import { pickTextFile } from './pickTextFile';
import { QrScanner } from './QrScanner';
import { useImportErrorText } from './useImportErrorText';
import { useReturnToServerList } from './useReturnToServerList';
import { useServerImport } from './useServerImport';

export function AddServerScreen(): ReactNode {
  const { t } = useTranslation();
  const { camera, clipboard, files, system } = useServices();
  const getErrorText = useImportErrorText();
  const returnToServerList = useReturnToServerList();
  const initialText = useRouteParams<'AddServer'>()?.text ?? '';
  const [text, setText] = useState(initialText);
  const { state, setState, importText, cancelImport } =
    useServerImport(initialText);
  const isBusy = state.status === 'importing';

  function resetState(): void {
    setState({ status: 'idle' });
  }

  async function submitText(newText: string): Promise<void> {
    // Laying out megabytes in a text field would freeze the screen.
    setText(newText.length > MAX_LINK_BYTES ? '' : newText);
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

  async function importFile(): Promise<void> {
    const file = await pickTextFile(files, MAX_BODY_BYTES);
    if (file && 'error' in file) {
      setState({ status: 'failed', source: 'file', error: file.error });
    } else if (file) {
      await importText(file.text, 'file');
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
    return (
      state.status === 'failed' &&
      state.source === 'file' && (
        <Banner tone="error" message={getErrorText(state.error)} />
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
              ? getErrorText(state.error)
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
        <AddSubscriptionSheet
          initialUrl={state.url}
          onClose={resetState}
          onAdded={returnToServerList}
        />
      )}
      {state.status === 'finished' && (
        <ImportResultSheet summary={state.summary} onClose={resetState} />
      )}
    </>
  );
}
