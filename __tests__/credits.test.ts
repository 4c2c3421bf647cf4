import packageManifest from '../package.json';
import credits from '../src/constants/credits.json';

test('About credits every runtime dependency', () => {
  const creditedNames = credits.libraries.map(({ name }) => name);

  // The entry for expo covers the expo-* packages of the same repository.
  const uncreditedNames = Object.keys(packageManifest.dependencies).filter(
    name => !name.startsWith('expo-') && !creditedNames.includes(name),
  );

  expect(uncreditedNames).toEqual([]);
});
