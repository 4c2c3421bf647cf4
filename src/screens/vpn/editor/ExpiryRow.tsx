import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme/tokens';

interface ExpiryRowProps {
  /** ISO 8601 in UTC, or empty for no expiry. */
  expiresAt: string;
  onChange: (expiresAt: string) => void;
}

export function ExpiryRow({ expiresAt, onChange }: ExpiryRowProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { formatDateTime, formatRelativeTime } = useFormatter();
  const nowMs = useNow();

  async function pickExpiry(): Promise<void> {
    const initialTime = expiresAt
      ? moment(expiresAt)
      : moment().add(1, 'month');
    const timeMs = await system.pickDateTime(initialTime.valueOf());
    if (timeMs !== null) {
      onChange(moment(timeMs).startOf('minute').toISOString());
    }
  }

  if (!expiresAt) {
    return (
      <ListRow
        icon="event"
        title={t('editor.noExpiry')}
        note={t('editor.expiryNote')}
        onPress={pickExpiry}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.date}>
        <ListRow
          icon="event"
          title={formatDateTime(expiresAt)}
          note={formatRelativeTime(expiresAt, nowMs)}
          trailing={null}
          onPress={pickExpiry}
        />
      </View>
      <IconButton
        isPlain
        icon="close"
        label={t('editor.removeExpiry')}
        onPress={() => onChange('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  date: { flex: 1 },
});
