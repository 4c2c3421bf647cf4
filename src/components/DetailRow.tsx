import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useCopyGesture } from '../hooks/useCopyGesture';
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
  const { colors } = useTheme();
  const copyGesture = useCopyGesture(value);
  const isStacked = useIsLargeText() || value.length > MAX_INLINE_VALUE_LENGTH;
  return (
    <View style={styles.container}>
      <Pressable
        {...copyGesture}
        accessibilityLabel={`${label}, ${value}`}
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
