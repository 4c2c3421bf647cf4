import path from 'node:path';
import ts from 'typescript';

import coreMessages from './fixtures/core-messages.json';
import probeMessages from './fixtures/probe-messages.json';

// The Go tests decode the same two files strictly.

const EXAMPLE_PATH = path.resolve(__dirname, '../src/types/example.ts');
const COMPILER_OPTIONS = { strict: true, types: [], lib: ['lib.es5.d.ts'] };

/** Returns the compiler's errors for `example` as a literal of `typeName`. */
function getTypeErrors(example, typeName) {
  const host = ts.createCompilerHost(COMPILER_OPTIONS);
  host.readFile = filePath =>
    filePath === EXAMPLE_PATH
      ? `const example: ${typeName} = ${JSON.stringify(example)};`
      : ts.sys.readFile(filePath);
  const program = ts.createProgram([EXAMPLE_PATH], COMPILER_OPTIONS, host);
  return program
    .getSemanticDiagnostics(program.getSourceFile(EXAMPLE_PATH))
    .map(({ messageText }) =>
      ts.flattenDiagnosticMessageText(messageText, '\n'),
    );
}

test('the example profiles are SessionProfiles', () => {
  expect(
    getTypeErrors(
      coreMessages.profiles,
      "import('./profile').SessionProfile[]",
    ),
  ).toEqual([]);
});

test('the example events are CoreEvents', () => {
  expect(
    getTypeErrors(coreMessages.events, "import('./nativeCore').CoreEvent[]"),
  ).toEqual([]);
});

test.each(Object.entries(probeMessages))(
  'the example %s messages match ProbeMessages',
  (kind, messages) => {
    expect(
      getTypeErrors(
        messages,
        `Partial<import('./probes').ProbeMessages['${kind}']>`,
      ),
    ).toEqual([]);
  },
);

test('a field that TypeScript does not declare is reported', () => {
  const event = { ...coreMessages.events[0], undeclaredField: true };

  expect(getTypeErrors(event, "import('./nativeCore').CoreEvent")).toEqual([
    expect.stringContaining('undeclaredField'),
  ]);
});
