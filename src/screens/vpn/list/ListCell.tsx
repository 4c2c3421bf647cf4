import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { Separator } from '../../../components/ListGroup';
import { RadioMark } from '../../../components/RadioRow';
import { useTheme } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../theme/tokens';

interface ListCellProps extends PropsWithChildren {
  /** The first and last cells of a group draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
}

export function ListCell({
  isFirst,
  isLast,
  children,
}: ListCellProps): ReactNode {
  const { colors } = useTheme();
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
      {children}
    </View>
  );
}

interface CellChoiceProps extends PropsWithChildren<AccessibilityProps> {
  isSelected: boolean;
  onSelect: () => unknown;
}

/** The part of a cell that selects it. */
export function CellChoice({
  isSelected,
  onSelect,
  children,
  ...accessibilityProps
}: CellChoiceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      {...accessibilityProps}
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        void selectionAsync();
        onSelect();
      }}
      style={({ pressed }) => [
        styles.choice,
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      <RadioMark isSelected={isSelected} />
      {children}
    </Pressable>
  );
}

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
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
