import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../src/constants/languages';
import { loadLocale } from '../src/locales';
import sameAsEnglish from './fixtures/same-as-english.json';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

const getMessages = language => flattenMessages(loadLocale(language).messages);
const english = new Map(getMessages('en'));
const getEnglishText = key =>
  english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, '_other'));

/** A plural form may spell its number as a word, so `count` is optional there. */
function getPlaceholders(key, text) {
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return (text.match(/{{.*?}}/g) ?? [])
    .filter(
      placeholder => !(isCountOptional && placeholder.startsWith('{{count')),
    )
    .sort();
}

/** Returns a pattern for each string literal in src/ that has the shape of a key. */
function getKeyPatterns() {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  return [...source.matchAll(/['"`](\w+\.(?:[\w.]|\$\{[^}]+\})+)['"`]/g)].map(
    ([, literal]) =>
      new RegExp(
        `^${literal.replace(/\$\{[^}]+\}/g, '[\\w-]+').replaceAll('.', '\\.')}$`,
      ),
  );
}

test('every key is used in the source', () => {
  const patterns = getKeyPatterns();

  const unusedKeys = [...english.keys()].filter(
    key =>
      !patterns.some(pattern => pattern.test(key.replace(PLURAL_SUFFIX, ''))),
  );

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)('language %s:', language => {
  const messages = getMessages(language);

  test('has exactly the English keys, with its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect(messages.map(([key]) => key).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('has the placeholders of the English text', () => {
    const mismatches = messages.filter(
      ([key, text]) =>
        String(getPlaceholders(key, text)) !==
        String(getPlaceholders(key, getEnglishText(key) ?? '')),
    );

    expect(mismatches).toEqual([]);
  });
});

test.each(LANGUAGES.filter(language => language !== 'en'))(
  'language %s: leaves nothing empty or in English',
  language => {
    const permittedTexts = [...sameAsEnglish.all, ...sameAsEnglish[language]];

    const untranslated = getMessages(language).filter(
      ([key, text]) =>
        ['', getEnglishText(key)].includes(text) &&
        !permittedTexts.includes(text),
    );

    expect(untranslated).toEqual([]);
  },
);
