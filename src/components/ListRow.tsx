import type { ReactNode } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import { DISABLED_OPACITY, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  note?: string;
  isNoteLeftToRight?: boolean;
  value?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. Null shows nothing. */
  trailing?: ReactNode;
  /** Further content below the note. */
  children?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  note,
  isNoteLeftToRight,
  value,
  icon,
  leading,
  trailing,
  children,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText
      variant="bodySmall"
      color="textSecondary"
      isTabular
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && onPress && { backgroundColor: colors.pressed },
        isDisabled && styles.disabled,
      ]}
    >
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {note !== undefined && (
          <AppText
            variant="note"
            color="textSecondary"
            isLeftToRight={isNoteLeftToRight}
          >
            {note}
          </AppText>
        )}
        {isLargeText && valueText}
        {children}
      </View>
      {!isLargeText && valueText}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textTertiary" />
      ) : (
        trailing
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '40%' },
  disabled: { opacity: DISABLED_OPACITY },
});
