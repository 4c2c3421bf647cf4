import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { RADII, SPACING } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors, cardEdge } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, cardEdge, { backgroundColor: colors.card }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
});
