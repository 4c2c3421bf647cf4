import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../hooks/useTheme';
import type { ColorName, Tone } from '../theme/colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  success: 'check-circle',
  warning: 'warning',
  error: 'error',
  textSecondary: 'info',
};

const DIRECTIONAL_ICONS: IconName[] = ['arrow-back', 'chevron-right'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph, hidden from TalkBack. */
export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const { system } = useServices();
  const isMirrored = DIRECTIONAL_ICONS.includes(name) && system.isRightToLeft();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
