import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { Dialog } from '../../../components/Dialog';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSave } from '../../../hooks/useSave';
import { getGroupId } from '../../../lib/servers/catalog';
import { confirmFingerprint } from '../../../reducers/servers/confirmationThunks';
import type { Server } from '../../../types/server';
import type { ObservedFingerprint } from '../../../types/session';
import { useTrustGroup } from '../list/useTrustGroup';

interface FingerprintDialogProps {
  server: Server;
  fingerprint: ObservedFingerprint;
  onClose: () => void;
}

export function FingerprintDialog({
  server,
  fingerprint,
  onClose,
}: FingerprintDialogProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const { kind, observed, expected } = fingerprint;
  const { unpinnedCount, trustAll } = useTrustGroup(getGroupId(server));
  const [includesGroup, setIncludesGroup] = useState(false);
  const canIncludeGroup =
    !expected && server.subscriptionId !== undefined && unpinnedCount > 1;

  async function trustFingerprint(): Promise<void> {
    onClose();
    await save(confirmFingerprint(server.id, fingerprint));
    if (includesGroup) {
      await trustAll();
    }
  }

  return (
    <Dialog
      title={
        expected ? t('fingerprint.changedTitle') : t('fingerprint.newTitle')
      }
      message={
        expected ? t('fingerprint.changedMessage') : t('fingerprint.newMessage')
      }
      confirmLabel={t('fingerprint.trust')}
      isDestructive={Boolean(expected)}
      onConfirm={trustFingerprint}
      onCancel={onClose}
    >
      <ListGroup title={server.name}>
        <DetailRow
          isLeftToRight
          isMonospace
          label={t(`fingerprint.${kind}`)}
          value={observed}
        />
        {expected && (
          <DetailRow
            isLeftToRight
            isMonospace
            label={t('fingerprint.previous')}
            value={expected}
          />
        )}
      </ListGroup>
      {canIncludeGroup && (
        <ListGroup note={t('fingerprint.group.message')}>
          <SwitchRow
            title={t('fingerprint.group.includeOthers')}
            isOn={includesGroup}
            onChange={setIncludesGroup}
          />
        </ListGroup>
      )}
    </Dialog>
  );
}
