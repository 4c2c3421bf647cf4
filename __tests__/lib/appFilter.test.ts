import { filterApps } from '../../src/lib/settings/appFilter';

function isMatch(name, query) {
  const apps = [{ name, packageName: 'org.example.app', isSystem: false }];
  return filterApps(apps, [], { query }).length > 0;
}

test.each([
  ['Météo', 'meteo'],
  ['İşCep', 'işcep'],
  ['Yapı Kredi', 'YAPI kredi'],
  ['Điện thoại', 'dien thoai'],
  ['بانک ملی', 'بانك ملي'],
])('the app %s is found by "%s"', (name, query) => {
  expect(isMatch(name, query)).toBe(true);
});

test('an app must match every word of the query', () => {
  expect(isMatch('Météo', 'meteo radar')).toBe(false);
});
