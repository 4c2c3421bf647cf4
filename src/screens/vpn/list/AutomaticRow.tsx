import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useSave } from '../../../hooks/useSave';
import { useAppSelector } from '../../../hooks/useStore';
import { MANUAL_GROUP_ID } from '../../../lib/servers/catalog';
import { selectAutomatic } from '../../../reducers/servers/selectionThunks';
import { selectIsAutomatic } from '../../../selectors/groupSelectors';
import { selectCatalog } from '../../../selectors/serverSelectors';
import { SPACING } from '../../../theme/tokens';
import { CellChoice, ListCell } from './ListCell';
import { TrustGroupNotice } from './TrustGroupNotice';
import { useAutomaticStatus } from './useAutomaticStatus';

export function AutomaticRow({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const { description } = useAutomaticStatus();
  const isSelected = useAppSelector(
    state =>
      selectIsAutomatic(state) &&
      selectCatalog(state).automaticGroupId === groupId,
  );
  return (
    <ListCell isFirst isLast={false}>
      <View style={styles.row}>
        <CellChoice
          isSelected={isSelected}
          onSelect={() => save(selectAutomatic(groupId))}
        >
          <View style={styles.texts}>
            <AppText variant="rowTitle">{t('automatic.title')}</AppText>
            <AppText variant="note" color="textSecondary">
              {isSelected ? description : t('automatic.note')}
            </AppText>
          </View>
          <View style={styles.icon}>
            <Icon name="bolt" color="primary" />
          </View>
        </CellChoice>
      </View>
      {groupId !== MANUAL_GROUP_ID && (
        <TrustGroupNotice key={groupId} groupId={groupId} />
      )}
    </ListCell>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  texts: { flex: 1 },
  icon: { paddingEnd: SPACING.md },
});
