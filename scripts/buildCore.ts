import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import target from './androidTarget.json';

const TOOL_DIRECTORY = path.resolve('build/tools');
const LIBRARY_PATH = path.resolve('modules/vpn/android/libs/core.aar');
const LINKER_FLAGS = [
  '-s -w',
  // Dependencies of Xray link to unexported functions of the standard library.
  '-checklinkname=0',
  // Devices with 16 KB pages need this alignment, which NDK 27 does not default to.
  '-extldflags=-Wl,-z,max-page-size=16384,-z,common-page-size=16384',
];

function exitWithError(message: string): never {
  console.error(`${message}\ndocs/android.md lists the prerequisites.`);
  process.exit(1);
}

function checkAndroidSdk(): void {
  const sdkDirectory = process.env.ANDROID_HOME;
  if (!sdkDirectory) {
    exitWithError('The Android SDK was not found: ANDROID_HOME is not set.');
  }
  for (const component of ['platforms', 'platform-tools', 'ndk']) {
    if (!existsSync(path.join(sdkDirectory, component))) {
      exitWithError(`The Android SDK in ${sdkDirectory} has no ${component}/.`);
    }
  }
}

function runGoProgram(program: string, programArguments: string[]): void {
  const { status, error } = spawnSync(program, programArguments, {
    cwd: 'core',
    stdio: 'inherit',
    env: {
      ...process.env,
      GOBIN: TOOL_DIRECTORY,
      // gomobile looks for gobind on PATH.
      PATH: [TOOL_DIRECTORY, process.env.PATH].join(path.delimiter),
    },
  });
  if (status !== 0) {
    exitWithError(`${program} failed: ${error?.message ?? `status ${status}`}`);
  }
}

checkAndroidSdk();
mkdirSync(path.dirname(LIBRARY_PATH), { recursive: true });
runGoProgram('go', ['install', 'tool']);
runGoProgram('go', ['generate', './internal/routing/countries']);
const platforms = Object.values(target.goArchitectures).map(
  architecture => `android/${architecture}`,
);
runGoProgram('gomobile', [
  'bind',
  `-target=${platforms.join(',')}`,
  `-androidapi=${target.minSdkVersion}`,
  `-javapkg=${target.javaPackage}`,
  `-ldflags=${LINKER_FLAGS.join(' ')}`,
  '-trimpath',
  `-o=${LIBRARY_PATH}`,
  './mobile',
]);
