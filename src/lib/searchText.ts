import { normalizeDigits } from './digits';

/** Latin accents, Arabic vowel marks and the Persian zero-width non-joiner. */
const IGNORED_MARKS = /[\u0300-\u036f\u064b-\u065f]|\u200c/g;

/** Letters that keyboards interchange, and that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ı: 'i',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ی: 'ي',
  ک: 'ك',
};
const VARIANT_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Ignores case, accents, character width and the script of digits. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text.normalize('NFKD'))
    .replace(IGNORED_MARKS, '')
    .toLowerCase()
    .replace(VARIANT_LETTERS, letter => BASE_LETTERS[letter] ?? letter);
}

/** Returns the words that a normalized text must all hold to match `query`. */
export function getSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
