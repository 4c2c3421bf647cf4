import { getCountryName } from '../diagnostics/countryName';
import { getSearchWords, normalizeSearchText } from '../searchText';

/** The countries whose local sites most often refuse foreign addresses. */
const SUGGESTED_CODES = ['CN', 'IR', 'RU'];

export interface Country {
  code: string;
  name: string;
}

/**
 * Returns the countries whose name, English name or code matches `query`: first
 * `selectedCodes`, then the suggested ones, each in the order of `language`.
 */
export function searchCountries(
  names: Map<string, string>,
  query: string,
  selectedCodes: string[],
  language: string,
): Country[] {
  const collator = new Intl.Collator(language);
  const words = getSearchWords(query);
  const isMatch = ({ code, name }: Country): boolean => {
    const text = normalizeSearchText(
      `${name} ${getCountryName(code, 'en')} ${code}`,
    );
    return words.every(word => text.includes(word));
  };
  const compareMembership = (codes: string[], a: Country, b: Country): number =>
    Number(codes.includes(b.code)) - Number(codes.includes(a.code));
  return Array.from(names, ([code, name]) => ({ code, name }))
    .filter(isMatch)
    .sort(
      (left, right) =>
        compareMembership(selectedCodes, left, right) ||
        compareMembership(SUGGESTED_CODES, left, right) ||
        collator.compare(left.name, right.name),
    );
}
