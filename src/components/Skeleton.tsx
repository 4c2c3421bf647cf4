import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { useLoopProgress } from '../hooks/useLoopProgress';
import { useTheme } from '../hooks/useTheme';
import { RADII, SPACING } from '../theme/tokens';
import { Card } from './Card';

const SHIMMER_DURATION_MS = 1400;

/** A card of placeholder rows, shown while a list loads. */
export function Skeleton({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = useLoopProgress(SHIMMER_DURATION_MS, true);
  const shimmerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.45, 1]),
  }));
  const fill = { backgroundColor: colors.skeleton };
  return (
    <Card accessible aria-busy accessibilityLabel={t('common.loading')}>
      <Animated.View style={[styles.rows, shimmerStyle]}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.icon, fill]} />
            <View style={styles.lines}>
              <View style={[styles.title, fill]} />
              <View style={[styles.note, fill]} />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: 32, height: 32, borderRadius: RADII.iconTile },
  lines: { flex: 1, gap: SPACING.sm },
  title: { width: '60%', height: 14, borderRadius: 6 },
  note: { width: '35%', height: 10, borderRadius: 6 },
});
