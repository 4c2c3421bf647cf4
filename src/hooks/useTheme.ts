import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '../theme/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'light' ? LIGHT_THEME : DARK_THEME;
}
