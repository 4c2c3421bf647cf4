import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { TYPOGRAPHY } from '../theme/tokens';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for measurements. */
  isTabular?: boolean;
  /** Keeps an address or a link in order inside a right-to-left layout. */
  isLeftToRight?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  isLeftToRight,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { system } = useServices();
  const isIsolated = isLeftToRight && system.isRightToLeft();
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {isIsolated
        ? [LEFT_TO_RIGHT_ISOLATE, children, POP_DIRECTIONAL_ISOLATE]
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
