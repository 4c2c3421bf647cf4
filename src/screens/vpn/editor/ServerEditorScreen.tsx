import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { GroupNote } from '../../../components/ListGroup';
import { Screen } from '../../../components/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { PROTOCOL_NAMES } from '../../../lib/format/protocolName';
import { convertDraft } from '../../../lib/validation/serverDraft';
import { getUnsupportedFeature } from '../../../lib/validation/unsupportedFeature';
import { useRouteParams } from '../../../navigation/routes';
import {
  addServer,
  updateServer,
} from '../../../reducers/servers/serverThunks';
import { selectServerById } from '../../../selectors/serverSelectors';
import { PROTOCOLS } from '../../../types/server';
import { useReturnToServerList } from '../add/useReturnToServerList';
import { EditorSections } from './EditorSections';
import { useServerForm } from './useServerForm';

const PROTOCOL_OPTIONS = PROTOCOLS.map(protocol => ({
  value: protocol,
  label: PROTOCOL_NAMES[protocol],
}));

export function ServerEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const returnToServerList = useReturnToServerList();
  const params = useRouteParams<'ServerEditor'>();
  // When a refresh removes the server during the edit, Save adds it to Manual.
  const storedServer = useAppSelector(state =>
    params && 'serverId' in params
      ? selectServerById(state, params.serverId)
      : undefined,
  );
  const form = useServerForm(
    params && 'config' in params ? params.config : storedServer,
  );
  const allowLeaving = useDiscardGuard(form.hasChanges);
  const [isSaving, setIsSaving] = useState(false);
  const preview = convertDraft(form.draft);
  const feature =
    'config' in preview ? getUnsupportedFeature(preview.config) : null;
  // A banner that appeared during an edit would move the form, so only the badge follows edits.
  const [initialFeature] = useState(feature);

  async function saveServer(): Promise<void> {
    const server = form.validateForm();
    if (!server) {
      return;
    }
    setIsSaving(true);
    const isSaved = await save(
      storedServer ? updateServer(storedServer.id, server) : addServer(server),
    );
    setIsSaving(false);
    if (isSaved) {
      allowLeaving();
      returnToServerList();
    }
  }

  return (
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
        <Banner tone="primary" message={t('editor.subscriptionNote')} />
      )}
      <ChipGroup
        label={t('editor.fields.protocol')}
        options={PROTOCOL_OPTIONS}
        value={form.draft.protocol}
        onChange={form.setProtocol}
      />
      <FieldError
        message={
          form.errors.protocol && t(`editor.errors.${form.errors.protocol}`)
        }
      />
      <EditorSections form={form} />
      <GroupNote note={t('editor.encryptionNote')} />
    </Screen>
  );
}
