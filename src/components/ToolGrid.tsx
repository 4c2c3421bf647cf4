import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ScalePressable } from './ScalePressable';

/** Holds the longest one-word label at font scale 1. */
const MIN_TILE_WIDTH = 80;

interface ToolTileProps
  extends
    ButtonAction,
    Pick<ComponentProps<typeof IconTile>, 'icon' | 'gradient'> {
  isFullWidth?: boolean;
}

export function ToolTile({
  label,
  onPress,
  isFullWidth,
  ...iconProps
}: ToolTileProps): ReactNode {
  const { colors, cardEdge } = useTheme();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const flexBasis = useIsLargeText() ? '45%' : '30%';
  return (
    <ScalePressable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        cardEdge,
        { backgroundColor: colors.card },
        isFullWidth
          ? styles.fullWidthTile
          : [styles.gridTile, { flexBasis, minWidth }],
      ]}
    >
      <IconTile isLarge {...iconProps} />
      {isFullWidth ? (
        <>
          <AppText variant="rowTitle" style={styles.fullWidthLabel}>
            {label}
          </AppText>
          <Icon name="chevron-right" color="textTertiary" />
        </>
      ) : (
        <AppText variant="label" isCentered>
          {label}
        </AppText>
      )}
    </ScalePressable>
  );
}

/** Lays ToolTiles out in three columns, or in fewer with large text. */
export function ToolGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { alignItems: 'center', borderRadius: RADII.toolTile },
  gridTile: {
    flexGrow: 1,
    minHeight: 112,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
  },
  fullWidthTile: {
    flexDirection: 'row',
    gap: SPACING.lg,
    marginTop: SPACING.md,
    padding: SPACING.md,
  },
  fullWidthLabel: { flex: 1 },
});
