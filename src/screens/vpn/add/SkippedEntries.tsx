import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/tokens';
import type { SkippedEntry } from '../../../types/skippedEntry';
import { useImportErrorText } from './useImportErrorText';

const INITIAL_LABEL_COUNT = 5;
const LABELS_PER_PAGE = 100;

interface SkippedGroupProps {
  message: string;
  entries: SkippedEntry[];
}

function SkippedGroup({ message, entries }: SkippedGroupProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [labelCount, setLabelCount] = useState(INITIAL_LABEL_COUNT);
  const getLabel = ({ name, line, entryNumber }: SkippedEntry): string =>
    name ??
    (line ? t('import.line', { line }) : t('import.entry', { entryNumber }));
  return (
    <View>
      <View accessible style={styles.row}>
        <Icon name="warning" size={20} color="warning" />
        <View style={styles.texts}>
          <AppText variant="bodySmall">{message}</AppText>
          {entries.slice(0, labelCount).map((entry, index) => (
            <AppText
              key={index}
              variant="note"
              color="textSecondary"
              numberOfLines={2}
            >
              {getLabel(entry)}
            </AppText>
          ))}
        </View>
        <AppText variant="chip" isTabular>
          {formatNumber(entries.length)}
        </AppText>
      </View>
      {entries.length > labelCount && (
        <Button
          variant="text"
          label={t('import.showMore')}
          onPress={() => setLabelCount(labelCount + LABELS_PER_PAGE)}
        />
      )}
    </View>
  );
}

/** Shows each reason once, with the name or the line of each entry that it applies to. */
export function SkippedEntries({
  skipped,
}: {
  skipped: SkippedEntry[];
}): ReactNode {
  const getErrorText = useImportErrorText();
  const getCause = ({ reason, field }: SkippedEntry): string =>
    `${reason} ${field}`;
  const samplesByCause = new Map(
    skipped.map(entry => [getCause(entry), entry]),
  );
  return [...samplesByCause].map(([cause, { reason, field }]) => (
    <SkippedGroup
      key={cause}
      message={getErrorText(reason, field)}
      entries={skipped.filter(entry => getCause(entry) === cause)}
    />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  texts: { flex: 1 },
});
