import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../../constants/languages';
import { getCountryNames } from '../../../lib/diagnostics/countryName';

/** Returns the name of every country in the app's language, by ISO 3166-1 code. */
export function useCountryNames(): Map<string, string> {
  const { language } = useTranslation().i18n;
  return useMemo(() => getCountryNames(language as Language), [language]);
}
