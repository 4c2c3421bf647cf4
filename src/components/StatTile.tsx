import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MIN_TILE_WIDTH = 100;
/** Three compact tiles fit in a card on a 320 dp screen. */
const MIN_COMPACT_TILE_WIDTH = 78;
const NO_BREAK_SPACE = '\u00a0';

interface StatTileProps {
  label: string;
  value: string;
  /** Centres the content, and reserves a line below `value` for `unit`. */
  isCompact?: boolean;
  /** Shown only with `isCompact`. */
  unit?: string;
  note?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isActive?: boolean;
}

export function StatTile({
  label,
  value,
  isCompact,
  unit,
  note,
  icon,
  iconColor = 'primary',
  isActive,
}: StatTileProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const minWidth = isCompact ? MIN_COMPACT_TILE_WIDTH : MIN_TILE_WIDTH;
  return (
    <View
      accessible
      accessibilityLabel={[label, value, unit, note].filter(Boolean).join(', ')}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        {
          flexBasis: minWidth * fontScale,
          backgroundColor: colors.field,
          borderColor: isActive ? colors[iconColor] : colors.field,
        },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <AppText
        variant="value"
        isTabular
        isCentered={isCompact}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </AppText>
      {isCompact && (
        <AppText variant="caption">{unit ?? NO_BREAK_SPACE}</AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {note !== undefined && (
        <AppText variant="label" isTabular>
          {note}
        </AppText>
      )}
    </View>
  );
}

/** Wraps StatTiles onto as many lines as the width and the font scale need. */
export function StatGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: 10,
    borderWidth: 2,
    borderRadius: RADII.innerTile,
  },
  compactTile: { alignItems: 'center', paddingHorizontal: 2 },
  value: { alignSelf: 'stretch' },
});
