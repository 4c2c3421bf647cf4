import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, RADII } from '../theme/tokens';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  /** Omits the circle, for use inside a row or a field. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain,
}: IconButtonProps): ReactNode {
  const { colors, cardEdge } = useTheme();
  return (
    <ScalePressable
      accessibilityLabel={label}
      onPress={() => onPress()}
      pressedScale={0.92}
      style={[
        styles.button,
        !isPlain && [cardEdge, { backgroundColor: colors.control }],
      ]}
    >
      <Icon name={icon} color={isPlain ? 'textSecondary' : 'textPrimary'} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
