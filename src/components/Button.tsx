import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { BUTTON_SHEEN, type ColorName, getTint } from '../theme/colors';
import {
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
} from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  text: 'primary',
  destructive: 'error',
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  isLarge?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const { colors, cardEdge } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const surfaces: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: colors.primary, overflow: 'hidden' },
    secondary: { backgroundColor: colors.control, ...cardEdge },
    text: {},
    destructive: { backgroundColor: getTint(colors.error) },
  };
  return (
    <ScalePressable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        surfaces[variant],
        isLarge && styles.large,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={BUTTON_SHEEN} style={styles.sheen} />
      )}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={labelColor} />}
        <AppText
          variant="button"
          color={labelColor}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator
          color={colors[labelColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.capsule,
    justifyContent: 'center',
  },
  large: { minHeight: 52, paddingHorizontal: 22 },
  disabled: { opacity: DISABLED_OPACITY },
  sheen: { position: 'absolute', top: 0, start: 0, end: 0, height: 16 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, minWidth: 0 },
});
