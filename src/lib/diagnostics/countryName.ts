import type { Language } from '../../constants/languages';

interface CldrTerritories {
  main: Record<
    string,
    { localeDisplayNames: { territories: Record<string, string> } }
  >;
}

// Hermes has no Intl.DisplayNames. Each table is evaluated on its first use.
const TERRITORY_LOADERS: Record<Language, () => unknown> = {
  en: (): unknown => require('cldr-localenames-full/main/en/territories.json'),
  ru: (): unknown => require('cldr-localenames-full/main/ru/territories.json'),
  'zh-Hans': (): unknown =>
    require('cldr-localenames-full/main/zh/territories.json'),
  'zh-Hant': (): unknown =>
    require('cldr-localenames-full/main/zh-Hant/territories.json'),
  ar: (): unknown => require('cldr-localenames-full/main/ar/territories.json'),
  fa: (): unknown => require('cldr-localenames-full/main/fa/territories.json'),
  es: (): unknown => require('cldr-localenames-full/main/es/territories.json'),
  fr: (): unknown => require('cldr-localenames-full/main/fr/territories.json'),
  'pt-BR': (): unknown =>
    require('cldr-localenames-full/main/pt/territories.json'),
  tr: (): unknown => require('cldr-localenames-full/main/tr/territories.json'),
  uk: (): unknown => require('cldr-localenames-full/main/uk/territories.json'),
  de: (): unknown => require('cldr-localenames-full/main/de/territories.json'),
  it: (): unknown => require('cldr-localenames-full/main/it/territories.json'),
  ko: (): unknown => require('cldr-localenames-full/main/ko/territories.json'),
  ja: (): unknown => require('cldr-localenames-full/main/ja/territories.json'),
  id: (): unknown => require('cldr-localenames-full/main/id/territories.json'),
  hi: (): unknown => require('cldr-localenames-full/main/hi/territories.json'),
  vi: (): unknown => require('cldr-localenames-full/main/vi/territories.json'),
};

/** The two-letter regions of CLDR that have no ISO 3166-1 assignment, except Kosovo. */
const UNASSIGNED_CODE = /^(AC|CP|CQ|DG|EA|EU|EZ|IC|QO|TA|UN|XA|XB|ZZ)$/;

function getTerritoryNames(language: Language): Record<string, string> {
  const { main } = TERRITORY_LOADERS[language]() as CldrTerritories;
  return Object.values(main)[0]?.localeDisplayNames.territories ?? {};
}

/** Returns the name of every country, by ISO 3166-1 code. */
export function getCountryNames(language: Language): Map<string, string> {
  return new Map(
    Object.entries(getTerritoryNames(language)).filter(
      ([code]) => /^[A-Z]{2}$/.test(code) && !UNASSIGNED_CODE.test(code),
    ),
  );
}

/** Returns the name of the ISO 3166-1 `countryCode`, or the code when it is unknown. */
export function getCountryName(
  countryCode: string,
  language: Language,
): string {
  return getTerritoryNames(language)[countryCode.toUpperCase()] ?? countryCode;
}
