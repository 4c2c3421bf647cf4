import { LANGUAGES } from '../../../src/constants/languages';
import { getCountryName } from '../../../src/lib/diagnostics/countryName';

test.each(LANGUAGES)(
  "the %s name agrees with Node's Intl.DisplayNames",
  language => {
    const expected = new Intl.DisplayNames(language, { type: 'region' }).of(
      'DE',
    );

    expect(getCountryName('DE', language)).toBe(expected);
  },
);

test('an unknown country code is shown as it is', () => {
  expect(getCountryName('QQ', 'en')).toBe('QQ');
});
