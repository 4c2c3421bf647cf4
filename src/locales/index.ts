/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module on its first require, so only the active language is loaded. */
import moment from 'moment';

import type { Language } from '../constants/languages';
import type english from './en.json';

export type Messages = typeof english;

/** Returns the messages, and then the result of registering moment's locale. */
type LocaleLoader = () => [messages: unknown, momentLocale?: unknown];

const LOADERS: Record<Language, LocaleLoader> = {
  en: () => [require('./en.json')],
  ru: () => [require('./ru.json'), require('moment/locale/ru')],
  'zh-Hans': () => [require('./zh-Hans.json'), require('moment/locale/zh-cn')],
  'zh-Hant': () => [require('./zh-Hant.json'), require('moment/locale/zh-tw')],
  ar: () => [require('./ar.json'), require('moment/locale/ar')],
  fa: () => [require('./fa.json'), require('moment/locale/fa')],
  es: () => [require('./es.json'), require('moment/locale/es')],
  fr: () => [require('./fr.json'), require('moment/locale/fr')],
  'pt-BR': () => [require('./pt-BR.json'), require('moment/locale/pt-br')],
  tr: () => [require('./tr.json'), require('moment/locale/tr')],
  uk: () => [require('./uk.json'), require('moment/locale/uk')],
  de: () => [require('./de.json'), require('moment/locale/de')],
  it: () => [require('./it.json'), require('moment/locale/it')],
  ko: () => [require('./ko.json'), require('moment/locale/ko')],
  ja: () => [require('./ja.json'), require('moment/locale/ja')],
  id: () => [require('./id.json'), require('moment/locale/id')],
  hi: () => [require('./hi.json'), require('moment/locale/hi')],
  vi: () => [require('./vi.json'), require('moment/locale/vi')],
};

const MOMENT_LOCALES: Partial<Record<Language, string>> = {
  'zh-Hans': 'zh-cn',
  'zh-Hant': 'zh-tw',
  'pt-BR': 'pt-br',
};

export function loadLocale(language: Language): {
  messages: Messages;
  momentLocale: string;
} {
  const [messages] = LOADERS[language]();
  if (language === 'fa') {
    // moment's own future form means "within", not "from now".
    moment.updateLocale('fa', { relativeTime: { future: '%s دیگر' } });
  }
  if (language === 'ar') {
    // Keeps Western digits, as getIntlLocale does.
    moment.updateLocale('ar', { postformat: (text: string) => text });
  }
  return {
    messages: messages as Messages,
    momentLocale: MOMENT_LOCALES[language] ?? language,
  };
}
