import type { BrowserContextOptions } from 'playwright-core';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
/** A status bar and three-button navigation. */
const SYSTEM_BARS = { top: 24, bottom: 48 };

interface Variant extends BrowserContextOptions {
  fontScale?: number;
  insets?: typeof SYSTEM_BARS;
}

const VARIANTS: Record<string, Variant> = {
  dark: { colorScheme: 'dark', locale: 'en-US', viewport: PHONE },
  light: { colorScheme: 'light', locale: 'en-US', viewport: PHONE },
  de: { colorScheme: 'light', locale: 'de-DE', viewport: SMALL_PHONE },
  fa: { colorScheme: 'dark', locale: 'fa-IR', viewport: SMALL_PHONE },
  ar: { colorScheme: 'light', locale: 'ar-EG', viewport: SMALL_PHONE },
  zh: { colorScheme: 'dark', locale: 'zh-CN', viewport: SMALL_PHONE },
  large: { locale: 'en-US', viewport: SMALL_PHONE, fontScale: 2 },
  'ru-large': { locale: 'ru-RU', viewport: SMALL_PHONE, fontScale: 2 },
  '360x640': {
    locale: 'en-US',
    viewport: { width: 360, height: 640 },
    insets: SYSTEM_BARS,
  },
  '360x740': {
    locale: 'en-US',
    viewport: { width: 360, height: 740 },
    insets: SYSTEM_BARS,
  },
};

export const DEFAULT_VARIANT_NAMES = Object.keys(VARIANTS);

/** Any other `name` is a language tag, shown on the small phone. */
export function getVariant(name: string): Variant {
  return VARIANTS[name] ?? { locale: name, viewport: SMALL_PHONE };
}
