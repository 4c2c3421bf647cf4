// Hermes has no Intl.PluralRules, and i18next then knows only two plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';
import moment from 'moment';

import type { Language } from '../constants/languages';
import { getIntlLocale } from '../lib/language';
import { loadLocale } from '../locales';

/** Returns an instance without messages. `activateLanguage` loads them. */
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: {},
    fallbackLng: false,
    initAsync: false,
    load: 'currentOnly',
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  i18n.services.formatter?.addCached(
    'number',
    (language = 'en', options: Intl.NumberFormatOptions) => {
      const numberFormat = new Intl.NumberFormat(
        getIntlLocale(language),
        options,
      );
      return (value: number) => numberFormat.format(value);
    },
  );
  return i18n;
}

export async function activateLanguage(
  i18n: I18n,
  language: Language,
): Promise<void> {
  const { messages, momentLocale } = loadLocale(language);
  moment.locale(momentLocale);
  i18n.addResourceBundle(language, 'translation', messages);
  await i18n.changeLanguage(language);
}
