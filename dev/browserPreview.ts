import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { I18nManager } from 'react-native';

import { isRightToLeftLanguage, resolveLanguage } from '../src/lib/language';
import { emulateFontScale } from './fontScalePreview';

const FONTS_BY_WEIGHT = {
  400: Inter_400Regular,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

const DIRECTION_KEY = 'preview.isRightToLeft';

/**
 * Makes `forceRTL` apply from the next start, as on Android. Returns whether
 * this start is right to left.
 */
function emulateLayoutDirection(systemLanguage: string): boolean {
  const forcedValue = localStorage.getItem(DIRECTION_KEY);
  I18nManager.isRTL = forcedValue
    ? forcedValue === 'true'
    : isRightToLeftLanguage(systemLanguage);
  I18nManager.forceRTL = isRightToLeft =>
    localStorage.setItem(DIRECTION_KEY, String(isRightToLeft));
  return I18nManager.isRTL;
}

/**
 * Gives the page what Android gives the app: the embedded font, the layout
 * direction, text that aligns with that direction, and the font scale, which
 * is the query parameter `fontScale`.
 */
export function setUpBrowserPreview(): void {
  for (const [weight, font] of Object.entries(FONTS_BY_WEIGHT)) {
    const source = `url("${Asset.fromModule(font).uri}")`;
    document.fonts.add(new FontFace('Inter', source, { weight }));
  }
  emulateFontScale(
    Number(new URLSearchParams(location.search).get('fontScale') ?? 1),
  );
  const language = resolveLanguage([...navigator.languages]);
  const isRightToLeft = emulateLayoutDirection(language);
  document.documentElement.lang = language;
  document.dir = isRightToLeft ? 'rtl' : 'ltr';
  const style = document.createElement('style');
  style.textContent = `
    [dir='auto']:not([class*='r-textAlign']) { text-align: ${isRightToLeft ? 'right' : 'left'} }
    input, textarea { outline: none }`;
  document.head.append(style);
}
