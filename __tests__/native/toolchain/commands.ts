import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from '../support/sourceFiles';

/** Returns stdout. A failure throws an error that holds the program's output. */
export function runCommand(
  [program, ...programArguments]: string[],
  { directory = '.', environment = {} } = {},
) {
  const { status, error, stdout, stderr } = spawnSync(
    program,
    programArguments,
    {
      cwd: path.resolve(PROJECT_ROOT, directory),
      env: { ...process.env, ...environment },
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    throw new Error(`${program} failed: ${error?.message ?? stdout + stderr}`);
  }
  return stdout;
}

export function runExpo(
  expoArguments: string[],
  { directory = '.', environment = {} } = {},
) {
  return runCommand(
    ['node', require.resolve('expo/bin/cli'), ...expoArguments],
    {
      directory,
      environment: {
        NODE_ENV: undefined,
        JEST_WORKER_ID: undefined,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        ...environment,
      },
    },
  );
}

/** Returns a directory that is deleted after the tests of the calling file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'homeport-native-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
