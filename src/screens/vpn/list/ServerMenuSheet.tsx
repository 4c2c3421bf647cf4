import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useConfirmUnencrypted } from '../../../hooks/useConfirmUnencrypted';
import { isSupportedServer } from '../../../lib/servers/eligibility';
import { useAppNavigation } from '../../../navigation/routes';
import type { Server } from '../../../types/server';
import { ShareServerPanel } from './ShareServerPanel';
import { useDeleteServer } from './useDeleteServer';
import { useServerTest } from './useServerTest';

interface ServerMenuSheetProps {
  server: Server;
  onClose: () => void;
}

export function ServerMenuSheet({
  server,
  onClose,
}: ServerMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const serverTest = useServerTest();
  const navigation = useAppNavigation();
  const confirmUnencrypted = useConfirmUnencrypted();
  const requestDeletion = useDeleteServer(server);
  const [isSharing, setIsSharing] = useState(false);
  const closeBefore = (action: () => unknown) => (): void => {
    onClose();
    action();
  };

  async function requestTest(): Promise<void> {
    if (await confirmUnencrypted(server)) {
      await serverTest.startTest([{ ...server, isUnencryptedConfirmed: true }]);
    }
  }

  return (
    <Sheet title={server.name} onClose={onClose}>
      {isSharing ? (
        <ShareServerPanel server={server} onCopied={onClose} />
      ) : (
        <>
          <ListGroup>
            <ListRow
              icon="edit"
              title={t('serverList.edit')}
              onPress={closeBefore(() =>
                navigation.navigate('ServerEditor', { serverId: server.id }),
              )}
            />
            <ListRow
              icon="speed"
              title={t('serverTest.test')}
              trailing={null}
              isDisabled={serverTest.isRunning || !isSupportedServer(server)}
              onPress={closeBefore(requestTest)}
            />
            <ListRow
              icon="qr-code"
              title={t('common.share')}
              onPress={() => setIsSharing(true)}
            />
          </ListGroup>
          <Button
            variant="destructive"
            icon="delete"
            label={t('common.delete')}
            onPress={closeBefore(requestDeletion)}
          />
        </>
      )}
    </Sheet>
  );
}
