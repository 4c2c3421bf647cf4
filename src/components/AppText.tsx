import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../hooks/useTheme';
import { useWordFit } from '../hooks/useWordFit';
import type { ColorName } from '../theme/colors';
import { TYPOGRAPHY } from '../theme/tokens';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200f';
const IPV6_ADDRESS =
  /(?<![\w:/@[])\[?[\da-f]{0,4}(:[\da-f]{0,4}){2,8}(\]:\d+|\]|\/\d+)?(?!\w)/gi;
const LATIN_THEN_ARABIC = /^[a-z].*[\u0621-\u064a]/i;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for measurements. */
  isTabular?: boolean;
  /** Keeps an address or a link in order inside a right-to-left layout. */
  isLeftToRight?: boolean;
}

/** Does for a part of a text, or a title, what `isLeftToRight` does. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

function addDirectionMarks(
  content: ReactNode,
  isLeftToRight = false,
  isSelectable = false,
): ReactNode {
  if (typeof content !== 'string') {
    return content;
  }
  if (isLeftToRight) {
    return isolateLeftToRight(content);
  }
  // Right-to-left text would reorder the groups of an IPv6 address. A selection
  // would copy the isolates with it.
  const text = isSelectable
    ? content
    : content.replace(IPV6_ADDRESS, isolateLeftToRight);
  // Android takes a paragraph's direction from its first letter, not the layout.
  return LATIN_THEN_ARABIC.test(content) ? RIGHT_TO_LEFT_MARK + text : text;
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
  const wordFit = useWordFit({
    ...textProps,
    children: system.isRightToLeft()
      ? addDirectionMarks(children, isLeftToRight, textProps.selectable)
      : children,
  });
  return (
    <Text
      // Android 14 scales non-linearly, so a step may leave the lines unchanged.
      // Only a new Text reports them again.
      key={wordFit.maxFontSizeMultiplier}
      {...textProps}
      {...wordFit}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
