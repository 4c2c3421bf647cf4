import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { GroupNote } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { DESCRIPTORS } from '../../../lib/protocols/descriptors';
import { rebaseInput } from '../../../lib/servers/serverEdits';
import { validateDraft } from '../../../lib/validation/serverDraft';
import { getUnsupportedFeature } from '../../../lib/validation/unsupportedFeature';
import { useRouteParams } from '../../../navigation/routes';
import { updateServer } from '../../../reducers/servers/serverThunks';
import { selectServerById } from '../../../selectors/serverSelectors';
import { PROTOCOLS, type ServerInput } from '../../../types/server';
import { useReturnToServerList } from '../add/useReturnToServerList';
import { AlreadySavedBanner } from './AlreadySavedBanner';
import { EditorSections } from './EditorSections';
import { SubscriptionBanner } from './SubscriptionBanner';
import { useSaveNewServer } from './useSaveNewServer';
import { useServerDnsCheck } from './useServerDnsCheck';
import { useServerForm } from './useServerForm';

const PROTOCOL_OPTIONS = PROTOCOLS.map(protocol => ({
  value: protocol,
  label: DESCRIPTORS[protocol].name,
}));

export function ServerEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const { replacementSheet, saveNewServer } = useSaveNewServer();
  const returnToServerList = useReturnToServerList();
  const params = useRouteParams<'ServerEditor'>();
  // When a refresh removes the server during the edit, Save adds it to Manual.
  const storedServer = useAppSelector(state =>
    params && 'serverId' in params
      ? selectServerById(state, params.serverId)
      : undefined,
  );
  const [openedServer] = useState(storedServer);
  const importedConfig =
    params && 'config' in params ? params.config : undefined;
  const form = useServerForm(importedConfig ?? storedServer);
  const checkServerDns = useServerDnsCheck(form, storedServer);
  const allowLeaving = useDiscardGuard(form.hasChanges);
  const [isSaving, setIsSaving] = useState(false);
  const feature = getUnsupportedFeature(validateDraft(form.draft).config);
  // A banner that appeared during an edit would move the form, so only the badge follows edits.
  const [initialFeature] = useState(feature);

  function leaveEditor(): void {
    allowLeaving();
    returnToServerList();
  }

  function storeInput(input: ServerInput): Promise<boolean> {
    if (!storedServer) {
      return saveNewServer(input);
    }
    const rebasedInput = rebaseInput(
      input,
      openedServer ?? storedServer,
      storedServer,
    );
    return save(updateServer(storedServer.id, rebasedInput));
  }

  async function saveServer(): Promise<void> {
    const server = form.validateForm();
    if (!server) {
      return;
    }
    setIsSaving(true);
    const isSaved =
      (await checkServerDns(server)) && (await storeInput(server));
    setIsSaving(false);
    if (isSaved) {
      leaveEditor();
    }
  }

  return (
    <>
      <Screen
        title={storedServer ? t('editor.editTitle') : t('editor.newTitle')}
        footer={
          <>
            {feature !== null && (
              <Badge
                tone="warning"
                label={t('serverList.unsupported', { feature })}
              />
            )}
            <Button
              isLarge
              label={t('common.save')}
              isLoading={isSaving}
              onPress={saveServer}
            />
          </>
        }
      >
        {feature !== null && feature === initialFeature && (
          <Banner
            tone="warning"
            message={t('failure.causes.unsupported_feature', { feature })}
          />
        )}
        {storedServer?.subscriptionId !== undefined && (
          <SubscriptionBanner server={storedServer} onReset={leaveEditor} />
        )}
        {importedConfig && <AlreadySavedBanner config={importedConfig} />}
        <ChipGroup
          label={t('editor.fields.protocol')}
          options={PROTOCOL_OPTIONS}
          value={form.draft.protocol}
          onChange={form.setProtocol}
        />
        <EditorSections form={form} />
        <GroupNote note={t('editor.encryptionNote')} />
      </Screen>
      {replacementSheet}
    </>
  );
}
