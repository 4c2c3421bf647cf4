import type { BrowserContextOptions } from 'playwright-core';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

interface Variant extends BrowserContextOptions {
  fontScale?: number;
}

const VARIANTS: Record<string, Variant> = {
  dark: { colorScheme: 'dark', locale: 'en-US', viewport: PHONE },
  light: { colorScheme: 'light', locale: 'en-US', viewport: PHONE },
  de: { colorScheme: 'light', locale: 'de-DE', viewport: SMALL_PHONE },
  fa: { colorScheme: 'dark', locale: 'fa-IR', viewport: SMALL_PHONE },
  zh: { colorScheme: 'dark', locale: 'zh-CN', viewport: SMALL_PHONE },
  large: { locale: 'en-US', viewport: SMALL_PHONE, fontScale: 2 },
};

export const DEFAULT_VARIANT_NAMES = Object.keys(VARIANTS);

/** Any other `name` is a language tag, shown on the small phone. */
export function getVariant(name: string): Variant {
  return VARIANTS[name] ?? { locale: name, viewport: SMALL_PHONE };
}
