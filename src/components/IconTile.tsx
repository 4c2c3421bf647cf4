import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ICON_GRADIENTS } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  gradient?: keyof typeof ICON_GRADIENTS;
  isLarge?: boolean;
}

export function IconTile({
  icon,
  gradient = 'cyan',
  isLarge,
}: IconTileProps): ReactNode {
  return (
    <LinearGradient
      colors={ICON_GRADIENTS[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, isLarge && styles.largeTile]}
    >
      <Icon name={icon} size={isLarge ? 27 : 18} color="onGradient" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 30,
    height: 30,
    borderRadius: RADII.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTile: { width: 56, height: 56, borderRadius: 17 },
});
