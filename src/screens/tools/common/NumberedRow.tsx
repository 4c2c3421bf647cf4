import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTheme } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../theme/tokens';
import { type Field, joinParts } from './presenter';

/** A ping reply or a traceroute hop. */
export interface NumberedEntry {
  number: string;
  title: string;
  note?: string;
  value?: string;
  error?: string;
}

export function convertToField({
  number,
  title,
  note,
  value,
  error,
}: NumberedEntry): Field {
  return { label: number, value: joinParts(title, note, value, error) };
}

interface NumberedRowProps {
  entry: NumberedEntry;
  isLeftToRight?: boolean;
  /** Draws a vertical line from this row's number to the next one. */
  isLinked?: boolean;
}

export function NumberedRow({
  entry,
  isLeftToRight,
  isLinked,
}: NumberedRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const valueText = entry.value !== undefined && (
    <AppText
      variant="bodySmall"
      color="textSecondary"
      isTabular
      style={styles.value}
    >
      {entry.value}
    </AppText>
  );
  return (
    <View accessible style={styles.row}>
      <View style={styles.markerColumn}>
        <View style={[styles.marker, { backgroundColor: colors.field }]}>
          <AppText variant="label" color="textSecondary" isCentered isTabular>
            {entry.number}
          </AppText>
        </View>
        {isLinked && (
          <View style={[styles.line, { backgroundColor: colors.track }]} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="chip" isTabular isLeftToRight={isLeftToRight}>
          {entry.title}
        </AppText>
        {entry.note !== undefined && (
          <AppText variant="note" color="textSecondary">
            {entry.note}
          </AppText>
        )}
        {isLargeText && valueText}
        <FieldError message={entry.error} />
      </View>
      {!isLargeText && valueText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  markerColumn: { alignItems: 'center' },
  marker: { minWidth: 28, padding: 5, borderRadius: RADII.capsule },
  line: { flex: 1, width: 2 },
  texts: { flex: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  value: { paddingTop: SPACING.xs },
});
