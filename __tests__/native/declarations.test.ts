import { APP_LINKS } from '../../src/constants/app';
import {
  findMatches,
  listFiles,
  listModuleFiles,
  readModuleFiles,
  readText,
} from './support/sourceFiles';

const TYPESCRIPT_TYPES = {
  Boolean: 'boolean',
  Int: 'number',
  Map: 'Record',
  String: 'string',
};

/** Returns "name/parameters" in a form that is equal for Kotlin and TypeScript. */
function findSignatures(source: string, pattern: RegExp) {
  return findMatches(source, pattern).map(signature =>
    signature
      .replace(/\w+/g, word => TYPESCRIPT_TYPES[word] ?? word)
      .replace(/\s|,\s*$/g, ''),
  );
}

describe.each(['vpn', 'device'])('the %s module', moduleName => {
  const kotlin = readModuleFiles('Module.kt', [moduleName]);
  const typescript = readText(`modules/${moduleName}/index.ts`);

  test('has the name that TypeScript requires', () => {
    const [name] = findMatches(kotlin, /\bName\("(\w+)"\)/g);

    expect(typescript).toContain(`>('${name}')`);
  });

  test('defines the functions and parameters that TypeScript declares', () => {
    const declared = findSignatures(typescript, /(\w+)\(([^)]*)\): Promise/g);

    expect(declared).not.toEqual([]);
    expect(
      findSignatures(kotlin, /AsyncFunction\("(\w+)"\) Coroutine \{(.*?)->/g),
    ).toEqual(declared);
  });

  test('lists and sends the events that TypeScript declares', () => {
    const declared = findMatches(typescript, /(on\w+): \(event: \{ (\w+):/g);

    expect(findMatches(kotlin, /sendEvent\("(\w+)", mapOf\("(\w+)"/g)).toEqual(
      declared,
    );
    expect(findMatches(kotlin, /Events\("(\w+)"\)/g)).toEqual(
      declared.map(event => event.split('/')[0]),
    );
  });
});

test.each([
  ['InstalledApps.kt', 'InstalledApp'],
  ['WifiDetails.kt', 'RawWifiDetails'],
])('%s returns the fields of %s', (fileName, typeName) => {
  const [declaration] = findMatches(
    readText('src/types/platform.ts'),
    new RegExp(`interface ${typeName} \\{([^}]+)`, 'g'),
  );

  expect(findMatches(readModuleFiles(fileName), /"(\w+)" to /g)).toEqual(
    findMatches(declaration, /^ +(\w+):/gm),
  );
});

test('every JSON key in Kotlin is a key of the core contract', () => {
  const contract = listFiles('core/internal/contract', '.go')
    .map(readText)
    .join('\n');
  const contractKeys = findMatches(contract, /json:"(\w+)/g);

  const keys = findMatches(
    readModuleFiles('.kt'),
    /\.(?:put|get(?!Instance)\w+|opt\w+)\("(\w+)"/g,
  );

  expect(keys).toContain('prefixLength');
  expect(keys.filter(key => !contractKeys.includes(key))).toEqual([]);
});

test('Kotlin and Notifee share the reminder channel', () => {
  const [id] = findMatches(readModuleFiles('.kt'), /REMINDER_ID = "(.+)"/g);

  expect(readText('src/services/device/notifications.ts')).toContain(
    `REMINDER_ID = '${id}'`,
  );
});

test('Kotlin links to the VPN screen as the app declares it', () => {
  expect(findMatches(readModuleFiles('.kt'), /"(homeport:.*?)"/g)).toEqual([
    APP_LINKS.vpn,
  ]);
});

test('only Core.kt uses the generated bindings', () => {
  const files = listModuleFiles('.kt').filter(file =>
    readText(file).includes('app.homeport.core'),
  );

  expect(files).toEqual([expect.stringMatching(/\/Core\.kt$/)]);
});

test('AndroidPlatform implements each method of CorePlatform', () => {
  const pattern = /override fun (\w+\([^)]*\)(?:: \w+)?)/g;

  expect(findMatches(readModuleFiles('/AndroidPlatform.kt'), pattern)).toEqual(
    findMatches(readModuleFiles('/Core.kt'), pattern),
  );
});

test('no receiver finishes its broadcast before its task has run', () => {
  expect(
    findMatches(readModuleFiles('Receiver.kt'), /\b(post\w*Task)\b/g),
  ).toEqual(['postBroadcastTask']);
});

test("Kotlin's recovery actions are those of the core", () => {
  const actions = findMatches(readModuleFiles('.kt'), /RECOVERY_\w+ = "(.+)"/g);

  expect(['none', ...actions]).toEqual(
    findMatches(
      readText('core/internal/contract/recovery.go'),
      /RecoveryAction = "(.+)"/g,
    ),
  );
});
