import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { APP_PACKAGE_NAME } from '../../../src/constants/app';
import {
  findMatches,
  listFiles,
  MODULE_NAMES,
  PROJECT_ROOT,
  readText,
} from '../support/sourceFiles';
import { createTemporaryDirectory, runCommand, runExpo } from './commands';

const PREBUILD_INPUTS = [
  'app.config.js',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'scripts',
  'src',
];
const projectDirectory = createTemporaryDirectory();

const readGeneratedFile = (filePath: string) =>
  readText(path.join(projectDirectory, 'android', filePath));
const readAppManifest = () =>
  readGeneratedFile('app/src/main/AndroidManifest.xml');

function runAutolinking(command: string) {
  return JSON.parse(
    runCommand([
      'npx',
      'expo-modules-autolinking',
      command,
      '--platform=android',
      '--json',
    ]),
  );
}

function listExpoProjects() {
  return runAutolinking('resolve').modules.flatMap(module => module.projects);
}

/** Returns the manifests that Gradle merges, except those of remote Maven artifacts. */
function readLibraryManifests() {
  const reactNativeProjects = Object.values(
    runAutolinking('react-native-config').dependencies,
  ).map(dependency => dependency.platforms.android);
  const [notifeeArchive] = listFiles(
    'node_modules/@notifee/react-native/android/libs',
    '.aar',
  );
  return [...listExpoProjects(), ...reactNativeProjects]
    .flatMap(project =>
      listFiles(project.sourceDir, 'src/main/AndroidManifest.xml'),
    )
    .map(readText)
    .concat(runCommand(['unzip', '-p', notifeeArchive, 'AndroidManifest.xml']));
}

function listMergedPermissions() {
  const manifests = [readAppManifest(), ...readLibraryManifests()].join('\n');
  const removedNames = findMatches(
    manifests,
    /<uses-permission\s+android:name="[\w.]*\.(\w+)"[^>]*tools:node="remove"/g,
  );
  return findMatches(
    manifests,
    /<uses-permission[^>]*android:name="[\w.]*\.(\w+)"/g,
  ).filter(name => !removedNames.includes(name));
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--platform=android', '--no-install'], {
    directory: projectDirectory,
  });
});

test('every module, and every project that one depends on, is autolinked', () => {
  const gradle = MODULE_NAMES.map(name =>
    readText(`modules/${name}/android/build.gradle`),
  ).join('\n');
  const expectedNames = [
    ...MODULE_NAMES,
    ...findMatches(gradle, /project\(':(.+)'\)/g),
  ];

  const projects = listExpoProjects().flatMap(project => [
    project,
    ...(project.aarProjects ?? []),
  ]);

  expect(projects.map(project => project.name)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});

test('the permissions are exactly those that docs/android.md lists', () => {
  const [table] = findMatches(
    readText('docs/android.md'),
    /^(\| Permission .*?)\n\n/gms,
  );

  expect(listMergedPermissions()).toEqual(findMatches(table, /`([A-Z_]+)`/g));
});

test('backup is off', () => {
  expect(readAppManifest()).toContain('android:allowBackup="false"');
});

test('a device transfer excludes the stored data', () => {
  expect(readAppManifest()).toContain(
    'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
  );
});

test.each([
  'homeport',
  'vless',
  'vmess',
  'trojan',
  'ss',
  'ssh',
  'hysteria2',
  'hy2',
  'ssconf',
])('the link scheme %s is registered', scheme => {
  expect(readAppManifest()).toContain(`<data android:scheme="${scheme}"/>`);
});

test('MainActivity clears a replayed link before Expo reads it', () => {
  expect(
    readGeneratedFile('app/src/main/java/app/homeport/vpn/MainActivity.kt'),
  ).toMatch(/fun onCreate\(.*intent\.setData\(null\).*super\.onCreate\(/s);
});

test('the components that upload scanner metrics are removed', () => {
  expect(
    findMatches(
      readAppManifest(),
      /datatransport[\w.]*\.(\w+)" tools:node="remove"/g,
    ),
  ).toEqual([
    'AlarmManagerSchedulerBroadcastReceiver',
    'JobInfoSchedulerService',
    'TransportBackendDiscovery',
  ]);
});

test('the application ID is the package name in the start profile', () => {
  expect(readGeneratedFile('app/build.gradle')).toContain(
    `applicationId '${APP_PACKAGE_NAME}'`,
  );
});

test('a release is signed with the release key or not at all', () => {
  expect(readGeneratedFile('app/build.gradle')).toContain(
    "buildTypes.release.signingConfig = signingConfigs.findByName('release')",
  );
});

test.each([
  'android.minSdkVersion=29',
  'AsyncStorage_db_size_in_MB=128',
  'reactNativeArchitectures=arm64-v8a,armeabi-v7a,x86_64',
])('Gradle has the property %s', property => {
  expect(readGeneratedFile('gradle.properties').split('\n')).toContain(
    property,
  );
});

test('Inter is one font family with three weights', () => {
  const fontFamily = readGeneratedFile('app/src/main/res/font/xml_inter.xml');

  expect(findMatches(fontFamily, /fontWeight="(\d+)"/g)).toEqual([
    '400',
    '600',
    '700',
  ]);
});

test("Notifee's artifact is looked up only in its own repository", () => {
  const [directory] = findMatches(
    readGeneratedFile('build.gradle'),
    /allprojects \{.*exclusiveContent \{.*"\$rootDir\/(.+?)".*includeGroup 'app\.notifee'/gs,
  );

  expect(
    listFiles(path.join(projectDirectory, 'android', directory), '.aar'),
  ).toHaveLength(1);
});

test('MainActivity receives shared text', () => {
  expect(readAppManifest()).toMatch(
    /action\.SEND"\/>(?:(?!<\/intent-filter>).)*mimeType="text\/plain"/s,
  );
});

test("a share is announced with the app's own scheme", () => {
  expect(readGeneratedFile('app/src/main/res/values/strings.xml')).toMatch(
    /name="share_into_scheme"[^>]*>homeport</,
  );
});
