import { writeFileSync } from 'node:fs';
import path from 'node:path';

import target from '../../../scripts/androidTarget.json';
import {
  findMatches,
  listFiles,
  listModuleFiles,
  readText,
} from '../support/sourceFiles';
import { createTemporaryDirectory, runCommand } from './commands';
import { compileKotlin } from './kotlin';

const outputDirectory = createTemporaryDirectory();
const classDirectory = path.join(outputDirectory, 'classes');

/** Seq.setContext, which the app never calls, is the only use of Android in the bindings. */
function removeAndroidDependency() {
  const seqPath = path.join(outputDirectory, 'java/go/Seq.java');
  const source = readText(seqPath)
    .replace('import android.content.Context;', '')
    .replace(/public static void setContext\(Context[^}]+\}/, '');
  writeFileSync(seqPath, source);
}

beforeAll(() => {
  runCommand(
    [
      'go',
      'tool',
      'gobind',
      '-lang=java',
      `-javapkg=${target.javaPackage}`,
      `-outdir=${outputDirectory}`,
      './mobile',
    ],
    { directory: 'core' },
  );
});

test.each(['arm64', 'arm'])(
  'the core compiles for android/%s',
  architecture => {
    const environment = {
      GOOS: 'android',
      GOARCH: architecture,
      CGO_ENABLED: '0',
    };

    expect(() =>
      runCommand(['go', 'build', '-trimpath', './mobile'], {
        directory: 'core',
        environment,
      }),
    ).not.toThrow();
  },
);

test('gobind skips no member', () => {
  const java = listFiles(outputDirectory, '.java').map(readText).join('\n');

  expect(java).toContain('native void startSession(');
  expect(findMatches(java, /\/\/ (skipped .*)/g)).toEqual([]);
});

test('Core.kt compiles against the bindings on a plain JVM', () => {
  removeAndroidDependency();
  runCommand([
    'javac',
    '-d',
    classDirectory,
    ...listFiles(outputDirectory, '.java'),
  ]);

  compileKotlin(classDirectory, [
    ...listModuleFiles('/Core.kt'),
    ...listModuleFiles('/RootCertificates.kt'),
  ]);

  expect(listFiles(classDirectory, '/Core.class')).toHaveLength(1);
});
