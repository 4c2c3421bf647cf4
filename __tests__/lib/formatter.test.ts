import { createFormatter } from '../../src/lib/format/formatter';
import { activateLanguage, createI18n } from '../../src/services/i18n';

async function getFormatter(language) {
  const i18n = createI18n();
  await activateLanguage(i18n, language);
  return createFormatter(language, i18n.t);
}

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1500, '1.5 kB'],
  [999_999, '1 MB'],
  [107_374_182_400, '107 GB'],
])('%i bytes read as %s', async (byteCount, expected) => {
  expect((await getFormatter('en')).formatBytes(byteCount)).toBe(expected);
});

test.each([
  [100 * 2 ** 30, '100 GB'],
  [100e9, '100 GB'],
  [500 * 2 ** 20, '500 MB'],
  [1000 * 2 ** 30, '1,000 GB'],
  [2000 * 2 ** 30, '2,000 GB'],
  [2 ** 40, '1 TB'],
])('a plan of %i bytes reads as %s', async (totalBytes, expected) => {
  expect((await getFormatter('en')).formatQuota(totalBytes, totalBytes)).toBe(
    expected,
  );
});

test('a missing measurement is a dash, not zero', async () => {
  expect((await getFormatter('en')).formatMs(null)).toBe('—');
});

test('a duration counts hours past one day', async () => {
  expect((await getFormatter('en')).formatDuration(90_061_000)).toBe(
    '25:01:01',
  );
});

test.each([
  ['de', '12,5'],
  ['fa', '۱۲٫۵'],
])('a number in %s reads as %s', async (language, expected) => {
  expect((await getFormatter(language)).formatNumber(12.5)).toBe(expected);
});

test.each([
  ['en', 'in 3 days'],
  ['ru', 'через 3 дня'],
  ['fa', '۳ روز دیگر'],
  ['zh-Hant', '3 天後'],
  ['pt-BR', 'em 3 dias'],
])('a relative time in %s reads as %s', async (language, expected) => {
  expect(
    (await getFormatter(language)).formatRelativeTime(3 * 86_400_000, 0),
  ).toBe(expected);
});

test('a relative time in Arabic has the digits of the other numbers', async () => {
  const { formatNumber, formatRelativeTime } = await getFormatter('ar');

  expect(formatRelativeTime(3 * 86_400_000, 0)).toContain(formatNumber(3));
});
