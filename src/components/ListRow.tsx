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
  /** Moves below `title` when both do not fit on one line. */
  value?: string;
  /** Omitted with large text, which needs the width. */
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
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      // TalkBack offers "double-tap to activate" on a focusable Pressable.
      tabIndex={onPress ? 0 : -1}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && onPress && { backgroundColor: colors.pressed },
        isDisabled && styles.disabled,
      ]}
    >
      {icon && !isLargeText ? <IconTile icon={icon} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" style={styles.titleText}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText
              variant="bodySmall"
              color="textSecondary"
              isTabular
              style={styles.titleText}
            >
              {value}
            </AppText>
          )}
        </View>
        {note !== undefined && (
          <AppText
            variant="note"
            color="textSecondary"
            isLeftToRight={isNoteLeftToRight}
          >
            {note}
          </AppText>
        )}
        {children}
      </View>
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
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titleText: { maxWidth: '100%' },
  disabled: { opacity: DISABLED_OPACITY },
});
