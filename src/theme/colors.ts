export const DARK_COLORS = {
  background: '#080B0D',
  card: '#141C1F',
  bar: '#182124',
  sheet: '#1A2427',
  control: '#1D272B',
  field: '#272E31',
  track: '#26343A',
  textPrimary: '#E0EAEE',
  textSecondary: '#A8B9C0',
  textTertiary: '#8C9FA7',
  primary: '#12C8EA',
  success: '#00C851',
  warning: '#FF8800',
  error: '#FF7070',
  upload: '#8A8AFF',
  onAccent: '#001014',
  onGradient: '#FFFFFF',
  outline: '#6B7F88',
  hairline: '#FFFFFF1F',
  selected: '#FFFFFF1F',
  pressed: '#FFFFFF14',
  highlight: '#FFFFFF4D',
  scrim: '#00000073',
  skeleton: '#FFFFFF12',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  bar: '#FFFFFF',
  sheet: '#FFFFFF',
  control: '#FFFFFF',
  field: '#F3F3F4',
  track: '#E5EDF0',
  textPrimary: '#151C1F',
  textSecondary: '#5F6368',
  textTertiary: '#646B78',
  primary: '#046C86',
  success: '#137236',
  warning: '#9E4908',
  error: '#B91C1C',
  upload: '#5B54D6',
  onAccent: '#FFFFFF',
  onGradient: '#FFFFFF',
  outline: '#80868B',
  hairline: '#0F172A12',
  selected: '#0000000F',
  pressed: '#0000000D',
  highlight: '#FFFFFFF2',
  scrim: '#0F141E40',
  skeleton: '#0D283214',
};

/** The colours that carry a status. */
export type Tone =
  'primary' | 'success' | 'warning' | 'error' | 'textSecondary';

export const ICON_GRADIENTS = {
  cyan: ['#0790B0', '#0A465A'],
  blue: ['#3B82F6', '#1D4ED8'],
  teal: ['#057A97', '#062D3B'],
} as const;

export const BUTTON_SHEEN = ['#FFFFFF47', '#FFFFFF00'] as const;

/** Returns the six-digit hex `color` at 12% opacity. */
export function getTint(color: string): string {
  return `${color}1F`;
}
