import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SOURCE_DIRECTORIES = ['src', 'dev', 'e2e', 'bench', 'server'];
// ESLint's import/no-cycle skips type imports, which this pattern includes.
const RELATIVE_IMPORT = /(?<=\bfrom ')\.[^']*(?=')/g;

function listImports(file) {
  const specifiers = readFileSync(file, 'utf8').match(RELATIVE_IMPORT) ?? [];
  return specifiers.flatMap(specifier =>
    ['.ts', '.tsx', '/index.ts']
      .map(suffix => path.resolve(path.dirname(file), specifier) + suffix)
      .filter(existsSync),
  );
}

function findCycles(files) {
  const visitedFiles = new Set();

  function visitFile(file, importers) {
    if (importers.includes(file)) {
      return [importers.slice(importers.indexOf(file))];
    }
    if (visitedFiles.has(file)) {
      return [];
    }
    visitedFiles.add(file);
    return listImports(file).flatMap(imported =>
      visitFile(imported, [...importers, file]),
    );
  }

  return files.flatMap(file => visitFile(file, []));
}

test.each(SOURCE_DIRECTORIES)('%s has no import cycle', directory => {
  const files = readdirSync(path.join(ROOT_DIRECTORY, directory), {
    recursive: true,
  })
    .filter(file => /\.tsx?$/.test(file) && !file.includes('node_modules'))
    .map(file => path.join(ROOT_DIRECTORY, directory, file));

  expect(findCycles(files)).toEqual([]);
});
