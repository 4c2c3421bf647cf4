import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { Dialog } from '../../../components/Dialog';
import { ListGroup } from '../../../components/ListGroup';
import { useSave } from '../../../hooks/useSave';
import { confirmFingerprint } from '../../../reducers/servers/serverThunks';
import type { Server } from '../../../types/server';
import type { ObservedFingerprint } from '../../../types/session';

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

  async function trustFingerprint(): Promise<void> {
    onClose();
    await save(confirmFingerprint(server.id, fingerprint));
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
          label={t(`fingerprint.${kind}`)}
          value={observed}
        />
        {expected && (
          <DetailRow
            isLeftToRight
            label={t('fingerprint.previous')}
            value={expected}
          />
        )}
      </ListGroup>
    </Dialog>
  );
}
