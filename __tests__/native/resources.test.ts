import { XML } from 'expo/config-plugins';

import logo from '../../assets/logo.json';
import { LANGUAGES } from '../../src/constants/languages';
import {
  findMatches,
  listModuleFiles,
  MODULE_NAMES,
  readModuleFiles,
  readText,
} from './support/sourceFiles';

/** The languages whose resource directory is not values-LANGUAGE. */
const VALUES_DIRECTORIES = {
  en: 'values',
  id: 'values-in',
  'pt-BR': 'values-pt',
  'zh-Hans': 'values-b+zh+Hans',
  'zh-Hant': 'values-b+zh+Hant',
};

/** Returns each resource as "type/name". */
function listResources(moduleNames = MODULE_NAMES) {
  const xml = readModuleFiles('.xml', moduleNames);
  return [
    ...findMatches(
      listModuleFiles('.xml', moduleNames).join('\n'),
      /res\/(\w+)\/(\w+)\.xml/g,
    ),
    ...findMatches(xml, /<(color|string) name="(\w+)"/g),
    ...findMatches(xml, /"@\+(id)\/(\w+)"/g),
  ];
}

function listPublicClasses(moduleName: string) {
  return listModuleFiles('.kt', [moduleName])
    .map(readText)
    .flatMap(source => {
      const [packageName] = findMatches(source, /^package (.+)/gm);
      return findMatches(source, /^class (\w+)/gm).map(
        name => `${packageName}.${name}`,
      );
    });
}

test.each(listModuleFiles('.xml'))('%s is well-formed', async file => {
  await expect(XML.parseXMLAsync(readText(file))).resolves.toBeTruthy();
});

describe.each(MODULE_NAMES)('the %s module', moduleName => {
  test('has every class that its manifest and configuration name', () => {
    const declarations =
      readModuleFiles('AndroidManifest.xml', [moduleName]) +
      readText(`modules/${moduleName}/expo-module.config.json`);
    const classNames = findMatches(
      declarations,
      /(?:<(?:service|receiver)\s+android:name=|"modules": \[)"(.+?)"/g,
    );

    expect(classNames).not.toEqual([]);
    expect(listPublicClasses(moduleName)).toEqual(
      expect.arrayContaining(classNames),
    );
  });

  test('has every resource that its Kotlin refers to', () => {
    const references = findMatches(
      readModuleFiles('.kt', [moduleName]),
      /\bR\.(\w+)\.(\w+)/g,
    );

    expect(listResources([moduleName])).toEqual(
      expect.arrayContaining(references),
    );
  });

  test('generates its R class in the package of its Kotlin', () => {
    const gradle = readText(`modules/${moduleName}/android/build.gradle`);

    expect(
      findMatches(readModuleFiles('.kt', [moduleName]), /^package (.+)/gm),
    ).toEqual(findMatches(gradle, /namespace '(.+)'/g));
  });
});

test('every resource that XML refers to exists', () => {
  const references = findMatches(readModuleFiles('.xml'), /"@(\w+)\/(\w+)"/g);

  expect(references).toContain('xml/status_widget');
  expect(listResources()).toEqual(expect.arrayContaining(references));
});

test.each(LANGUAGES)('the start failure has text in %s', language => {
  const directory = VALUES_DIRECTORIES[language] ?? `values-${language}`;
  const strings = readModuleFiles(`/${directory}/strings.xml`, ['vpn']);

  expect(findMatches(strings, /<string name="(\w+)">[^<]/g)).toEqual([
    'start_failure_body',
    'start_failure_title',
  ]);
});

test('no string resource has a quote that aapt rejects or drops', () => {
  expect(
    findMatches(readModuleFiles('.xml'), /<string [^>]*>([^<]*(?<!\\)['"])/g),
  ).toEqual([]);
});

test('the widget is registered for the refresh broadcast', () => {
  const [action] = findMatches(
    readModuleFiles('.kt'),
    /ACTION_REFRESH_WIDGET = "(.+)"/g,
  );

  expect(readModuleFiles('AndroidManifest.xml', ['widget'])).toContain(
    `<action android:name="${action}" />`,
  );
});

test('the status icon draws the logo', () => {
  expect(readModuleFiles('ic_homeport.xml')).toContain(
    `pathData="${logo.path}"`,
  );
});
