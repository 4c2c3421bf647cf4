import type { ViewStyle } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  pageGradient: readonly [string, string, string];
  /** Border, lit top edge and shadow of a card. */
  cardEdge: ViewStyle;
  /** The same for the tab bar, sheets, dialogs and toasts. */
  floatingEdge: ViewStyle;
}

function createEdge(colors: Colors, shadow: string): ViewStyle {
  return {
    borderWidth: 0.5,
    borderColor: colors.hairline,
    boxShadow: `inset 0 1px 0 ${colors.highlight}, ${shadow}`,
  };
}

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  pageGradient: ['#12C8EA00', '#12C8EA12', '#06ACCE0F'],
  cardEdge: createEdge(DARK_COLORS, '0 1px 4px #0000004D'),
  floatingEdge: createEdge(DARK_COLORS, '0 12px 32px -10px #0000008C'),
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  pageGradient: ['#046C8600', '#046C860D', '#075F780A'],
  cardEdge: createEdge(LIGHT_COLORS, '0 1px 4px #1018281F'),
  floatingEdge: createEdge(
    LIGHT_COLORS,
    '0 1px 4px #1018281F, 0 12px 32px -12px #1018282E',
  ),
};
