import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { GroupNote } from '../../../components/ListGroup';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import type { ServerGroup } from '../../../lib/servers/listItems';
import { selectFastestServer } from '../../../reducers/serverTests/serverTestThunks';
import {
  METERED_BUDGET_BYTES,
  METERED_SERVER_COUNT,
} from '../../../reducers/serverTests/testPhases';
import { selectNetwork } from '../../../selectors/sessionSelectors';
import { SPACING } from '../../../theme/tokens';
import type { Server } from '../../../types/server';
import { SortButton } from './SortButton';
import { useServerTest } from './useServerTest';

interface ListToolbarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  /** The search result, to which Test all and Select fastest apply. */
  groups: ServerGroup[];
}

export function ListToolbar({
  query,
  onChangeQuery,
  groups,
}: ListToolbarProps): ReactNode {
  const { t } = useTranslation();
  const serverTest = useServerTest();
  const { formatBytes } = useFormatter();
  const save = useSave();
  const isMetered = useAppSelector(state => selectNetwork(state).isMetered);
  const hasServers = groups.some(({ servers }) => servers.length > 0);
  const getServers = (): Server[] => groups.flatMap(({ servers }) => servers);

  function reportFastest(server: Server | undefined): void {
    if (server) {
      showToast('success', t('serverTest.selected', { name: server.name }));
    } else {
      showToast('error', t('serverTest.nothingMeasured'));
    }
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <TextField
            kind="search"
            label={t('serverList.search')}
            returnKeyType="search"
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
        <SortButton />
      </View>
      {hasServers && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('serverTest.testAll')}
            isDisabled={serverTest.isRunning}
            onPress={() => serverTest.startTest(getServers())}
          />
          <Button
            variant="secondary"
            label={t('serverTest.selectFastest')}
            onPress={() =>
              save(dispatch =>
                dispatch(selectFastestServer(getServers())).then(reportFastest),
              )
            }
          />
        </ButtonRow>
      )}
      {hasServers && isMetered && (
        <GroupNote
          note={t('serverTest.meteredNote', {
            limit: METERED_SERVER_COUNT,
            size: formatBytes(METERED_BUDGET_BYTES),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.md, paddingTop: SPACING.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1 },
});
