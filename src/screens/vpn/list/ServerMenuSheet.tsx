import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { isSupportedServer } from '../../../lib/servers/eligibility';
import { useAppNavigation } from '../../../navigation/routes';
import type { Server } from '../../../types/server';
import { ShareServerPanel } from './ShareServerPanel';
import { useDeleteServer } from './useDeleteServer';
import type { ServerTest } from './useServerTest';

interface ServerMenuSheetProps {
  server: Server;
  serverTest: ServerTest;
  onClose: () => void;
}

export function ServerMenuSheet({
  server,
  serverTest,
  onClose,
}: ServerMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestDeletion = useDeleteServer(server);
  const [isSharing, setIsSharing] = useState(false);
  const closeBefore = (action: () => unknown) => (): void => {
    onClose();
    action();
  };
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
              onPress={closeBefore(() => serverTest.startTest([server]))}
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
