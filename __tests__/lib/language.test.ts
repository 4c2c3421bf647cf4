import { resolveLanguage } from '../../src/lib/language';

test.each([
  [['de-AT'], 'de'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
  [['in-ID'], 'id'],
  [['sw-KE', 'fa-IR'], 'fa'],
  [['sw-KE'], 'en'],
  [[], 'en'],
])('the phone languages %j give %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
