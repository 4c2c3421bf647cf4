import { getCountryNames } from '../../../src/lib/diagnostics/countryName';
import { searchCountries } from '../../../src/lib/routing/countrySearch';

test.each([
  ['fa', 'ايران', 'IR'],
  ['tr', 'misir', 'EG'],
  ['fr', 'egypte', 'EG'],
  ['ru', 'Egypt', 'EG'],
])('in the language %s, the query %s finds %s', (language, query, code) => {
  const names = getCountryNames(language);

  expect(searchCountries(names, query, [], language)).toMatchObject([{ code }]);
});
