import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useCopyText } from '../hooks/useCopyText';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

/** A longer value is shown below its label. */
const MAX_INLINE_VALUE_LENGTH = 24;

interface DetailRowProps {
  label: string;
  value: string;
  isLeftToRight?: boolean;
  /** For a value that is compared character by character. */
  isMonospace?: boolean;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
}

/** A label and its value. A long press copies the value. */
export function DetailRow({
  label,
  value,
  isLeftToRight,
  isMonospace,
  trailing,
}: DetailRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const isStacked = useIsLargeText() || value.length > MAX_INLINE_VALUE_LENGTH;
  return (
    <View style={styles.container}>
      <Pressable
        tabIndex={-1}
        accessibilityLabel={`${label}, ${value}`}
        accessibilityActions={[{ name: 'longpress', label: t('common.copy') }]}
        onAccessibilityAction={() => copyText(value)}
        onLongPress={() => copyText(value)}
        style={({ pressed }) => [
          styles.row,
          !isStacked && styles.inlineRow,
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
          {label}
        </AppText>
        <AppText
          variant="chip"
          isLeftToRight={isLeftToRight}
          style={[styles.text, isMonospace && styles.monospace]}
        >
          {value}
        </AppText>
      </Pressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { maxWidth: '100%' },
  // Inter draws a lower-case L and a capital I alike.
  monospace: { fontFamily: 'monospace', fontWeight: '400' },
});
