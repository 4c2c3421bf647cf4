import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');
export const MODULE_NAMES = readdirSync(
  path.join(PROJECT_ROOT, 'modules'),
).filter(name => !name.startsWith('.'));

export function readText(filePath: string) {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

export function listFiles(directory: string, suffix: string) {
  return readdirSync(path.resolve(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(filePath => filePath.endsWith(suffix))
    .map(filePath => path.join(directory, filePath));
}

export function listModuleFiles(suffix: string, moduleNames = MODULE_NAMES) {
  return moduleNames.flatMap(name =>
    listFiles(`modules/${name}/android/src/main`, suffix),
  );
}

export function readModuleFiles(suffix: string, moduleNames = MODULE_NAMES) {
  return listModuleFiles(suffix, moduleNames).map(readText).join('\n');
}

/** Returns the distinct matches in sorted order, each as its groups joined by "/". */
export function findMatches(text: string, pattern: RegExp) {
  const matches = [...text.matchAll(pattern)].map(match =>
    match.slice(1).join('/'),
  );
  return [...new Set(matches)].sort();
}
