import { selectionAsync } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Separator } from '../../../components/ListGroup';
import { RadioMark } from '../../../components/RadioRow';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../hooks/useTheme';
import { selectServer } from '../../../reducers/servers/serverThunks';
import { selectSelectedServer } from '../../../selectors/serverSelectors';
import { RADII, SPACING } from '../../../theme/tokens';
import type { Server } from '../../../types/server';
import { ServerSummary } from './ServerSummary';
import { useDeleteServer } from './useDeleteServer';

interface ServerRowProps {
  server: Server;
  /** The first and last rows of a group draw the corners of its card. */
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
  const { colors } = useTheme();
  const save = useSave();
  const requestDeletion = useDeleteServer(server);
  const isSelected = useAppSelector(
    state => selectSelectedServer(state)?.id === server.id,
  );
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        { backgroundColor: colors.card, borderColor: colors.hairline },
      ]}
    >
      {!isFirst && <Separator />}
      <SwipeToDelete itemId={server.id} onDelete={requestDeletion}>
        <View style={styles.row}>
          <Pressable
            role="radio"
            aria-checked={isSelected}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={requestDeletion}
            onPress={() => {
              void selectionAsync();
              void save(selectServer(server.id));
            }}
            style={({ pressed }) => [
              styles.choice,
              pressed && { backgroundColor: colors.pressed },
            ]}
          >
            <RadioMark isSelected={isSelected} />
            <ServerSummary server={server} />
          </Pressable>
          <IconButton
            isPlain
            icon="more-vert"
            label={t('serverList.options', { name: server.name })}
            onPress={() => onOpenMenu(server)}
          />
        </View>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { borderStartWidth: 1, borderEndWidth: 1, overflow: 'hidden' },
  firstCell: {
    borderTopWidth: 1,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
