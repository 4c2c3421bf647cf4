import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useFormatter } from '../../../hooks/useFormatter';
import type { SkippedEntry } from '../../../lib/import/types';
import { SPACING } from '../../../theme/tokens';
import { useImportErrorText } from './useImportErrorText';

const MAX_LISTED_NAME_COUNT = 10;

/** Shows each reason once, with its count and the first names that it applies to. */
export function SkippedEntries({
  skipped,
}: {
  skipped: SkippedEntry[];
}): ReactNode {
  const { formatNumber } = useFormatter();
  const getErrorText = useImportErrorText();
  const reasons = [...new Set(skipped.map(({ reason }) => reason))];
  return reasons.map(reason => {
    const entries = skipped.filter(entry => entry.reason === reason);
    const names = entries
      .flatMap(({ name }) => name ?? [])
      .slice(0, MAX_LISTED_NAME_COUNT);
    return (
      <View key={reason} accessible style={styles.row}>
        <Icon name="warning" size={20} color="warning" />
        <View style={styles.texts}>
          <AppText variant="bodySmall">{getErrorText(reason)}</AppText>
          {names.length > 0 && (
            <AppText variant="note" color="textSecondary" numberOfLines={2}>
              {names.join(' · ')}
            </AppText>
          )}
        </View>
        <AppText variant="chip" isTabular>
          {formatNumber(entries.length)}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  texts: { flex: 1 },
});
