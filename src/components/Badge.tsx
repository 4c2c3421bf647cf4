import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { getTint, type Tone } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName, TONE_ICONS } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isCentered?: boolean;
}

export function Badge({
  label,
  tone,
  icon = TONE_ICONS[tone],
  isCentered,
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        isCentered && styles.centered,
        { backgroundColor: getTint(colors[tone]) },
      ]}
    >
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.textArea,
  },
  centered: { alignSelf: 'center' },
  label: { flexShrink: 1 },
});
