import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { useConfirmServer } from '../../../hooks/useConfirmServer';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { selectServer } from '../../../reducers/servers/selectionThunks';
import { selectIsAutomatic } from '../../../selectors/groupSelectors';
import { selectSelectedServer } from '../../../selectors/serverSelectors';
import type { Server } from '../../../types/server';
import { CellChoice, ListCell } from './ListCell';
import { ServerSummary } from './ServerSummary';
import { useDeleteServer } from './useDeleteServer';

interface ServerRowProps {
  server: Server;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: (server: Server) => void;
}

export const ServerRow = memo(function ServerRow({
  server,
  isFirst,
  isLast,
  onOpenMenu,
}: ServerRowProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const confirmServer = useConfirmServer();
  const requestDeletion = useDeleteServer(server);
  const isSelected = useAppSelector(
    state =>
      selectSelectedServer(state)?.id === server.id &&
      !selectIsAutomatic(state),
  );

  async function requestSelection(): Promise<void> {
    if (await confirmServer(server)) {
      await save(selectServer(server.id));
    }
  }

  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete itemId={server.id} onDelete={requestDeletion}>
        <View style={styles.row}>
          <CellChoice
            isSelected={isSelected}
            onSelect={requestSelection}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={requestDeletion}
          >
            <ServerSummary server={server} />
          </CellChoice>
          <IconButton
            isPlain
            icon="more-vert"
            label={t('serverList.options', { name: server.name })}
            onPress={() => onOpenMenu(server)}
          />
        </View>
      </SwipeToDelete>
    </ListCell>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
