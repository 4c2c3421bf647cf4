import {
  type Language,
  LANGUAGES,
  RIGHT_TO_LEFT_LANGUAGES,
} from '../constants/languages';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguage(languageTag: string): Language | undefined {
  const [primarySubtag, secondSubtag = ''] = languageTag
    .toLowerCase()
    .split('-');
  switch (primarySubtag) {
    case 'zh':
      return TRADITIONAL_CHINESE_SUBTAGS.includes(secondSubtag)
        ? 'zh-Hant'
        : 'zh-Hans';
    case 'pt':
      return 'pt-BR';
    // Android reports Indonesian by its withdrawn code.
    case 'in':
      return 'id';
    default:
      return LANGUAGES.find(language => language === primarySubtag);
  }
}

/** Returns the first of the BCP 47 `languageTags` that the app supports, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguage).find(Boolean) ?? 'en';
}

export function isRightToLeftLanguage(languageTag: string): boolean {
  return RIGHT_TO_LEFT_LANGUAGES.includes(resolveLanguage([languageTag]));
}

/**
 * Returns the locale that formats numbers and dates in `language`. The Arabic
 * text has Western digits, and ICU's default depends on the Android version.
 */
export function getIntlLocale(language: string): string {
  return language === 'ar' ? 'ar-u-nu-latn' : language;
}
