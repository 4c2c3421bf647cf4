import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = {
  iconTile: 8,
  innerTile: 16,
  textArea: 20,
  toolTile: 24,
  card: 26,
  dialog: 32,
  sheet: 34,
  capsule: 999,
};

export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
/** Space that the floating tab bar needs above the bottom inset. */
export const TAB_BAR_CLEARANCE = 88;
export const DISABLED_OPACITY = 0.45;
/** The font scale from which side-by-side content stacks. */
export const LARGE_FONT_SCALE = 1.3;
/** Pinned titles do not scroll, so their size is taken from the content. */
export const MAX_TITLE_FONT_SCALE = 1.4;

/** Android's double-tap timeout of 300 ms, plus the duration of the second tap. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

export const SPRINGS = {
  press: { mass: 1, stiffness: 940, damping: 42 },
  indicator: { mass: 1, stiffness: 470, damping: 29 },
  sheet: { mass: 1, stiffness: 470, damping: 34 },
};

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '600' | '700',
): TextStyle {
  return { fontFamily: 'Inter', fontSize, lineHeight, fontWeight };
}

export const TYPOGRAPHY = {
  display: createTextStyle(44, 52, '700'),
  title: createTextStyle(28, 36, '700'),
  heading: createTextStyle(20, 28, '700'),
  value: createTextStyle(18, 24, '700'),
  rowTitle: createTextStyle(17, 22, '600'),
  body: createTextStyle(16, 24, '400'),
  button: createTextStyle(16, 20, '600'),
  bodySmall: createTextStyle(14, 20, '400'),
  chip: createTextStyle(14, 20, '600'),
  label: createTextStyle(13, 18, '600'),
  note: createTextStyle(13, 18, '400'),
  caption: createTextStyle(12, 16, '400'),
  tab: createTextStyle(11, 14, '600'),
};
