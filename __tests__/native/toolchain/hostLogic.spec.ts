import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { nodeCipher } from '../../support/nodeCipher';
import { listModuleFiles, PROJECT_ROOT } from '../support/sourceFiles';
import { createTemporaryDirectory } from './commands';
import { buildJavaCommand, compileKotlin } from './kotlin';

const classDirectory = createTemporaryDirectory();
let jvm;
let socket;
let outputLines;
let blobDirectory;

async function callFunction(...fields) {
  socket.write(`${fields.join('\t')}\n`);
  return (await outputLines.next()).value;
}

const readBlob = name => callFunction('readBlob', blobDirectory, name);
const writeBlob = (name, text) =>
  callFunction('writeBlob', blobDirectory, name, text);
const getPath = fileName => path.join(blobDirectory, fileName);

/** Format 1 is an IV, the ciphertext under the Keystore key, and the tag. */
function writeFormat1Profile(text) {
  const key = nodeCipher.generateKey();
  writeFileSync(getPath('start-profile.key'), key, 'base64');
  writeFileSync(
    getPath('start-profile'),
    nodeCipher.encryptText(key, text),
    'base64',
  );
}

beforeAll(async () => {
  compileKotlin(classDirectory, [
    ...listModuleFiles('/BlobStore.kt'),
    ...listModuleFiles('/Uids.kt'),
    path.join(__dirname, 'HostLogicMain.kt'),
  ]);
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const [program, ...programArguments] = buildJavaCommand(
    classDirectory,
    'HostLogicMainKt',
    [server.address().port],
  );
  jvm = spawn(program, programArguments, { cwd: PROJECT_ROOT });
  [socket] = await once(server, 'connection');
  server.close();
  outputLines = createInterface({ input: socket })[Symbol.asyncIterator]();
});

beforeEach(() => {
  blobDirectory = mkdtempSync(path.join(classDirectory, 'blobs-'));
});

afterAll(async () => {
  socket.end();
  await once(jvm, 'exit');
});

test('a blob of 6 MB reads back unchanged', async () => {
  const text = 'rule,'.repeat(1_200_000);
  await writeBlob('rules', text);

  expect((await readBlob('rules')) === `Success(${text})`).toBe(true);
});

test('the stored bytes hold no plaintext', async () => {
  await writeBlob('note', 'secret-password');

  expect(readFileSync(getPath('note.blob'), 'latin1')).not.toContain('secret');
});

test('empty data deletes a blob', async () => {
  await writeBlob('note', 'old');
  await writeBlob('note', '');

  expect(await readBlob('note')).toBe('Success(null)');
});

test.each([20, 75])('a modified byte at index %i is detected', async index => {
  await writeBlob('note', 'some text');
  const bytes = readFileSync(getPath('note.blob'));
  bytes[index] ^= 1;
  writeFileSync(getPath('note.blob'), bytes);

  expect(await readBlob('note')).toContain('AEADBadTagException');
});

test('a write after the loss of one key leaves the other blobs readable', async () => {
  await writeBlob('first', 'intact');
  await writeBlob('second', 'old');
  rmSync(getPath('second.key'));

  await writeBlob('second', 'new');

  expect(await readBlob('first')).toBe('Success(intact)');
  expect(await readBlob('second')).toBe('Success(new)');
});

test('a name that is a path is refused', async () => {
  expect(await writeBlob('../note', 'text')).toContain('name must match');
});

test('a start profile of format 1 opens', async () => {
  writeFormat1Profile('{"formatVersion":1}');

  expect(await readBlob('start-profile')).toBe('Success({"formatVersion":1})');
});

test('a save replaces the start profile of format 1', async () => {
  writeFormat1Profile('old');

  await writeBlob('start-profile', 'new');

  expect(await readBlob('start-profile')).toBe('Success(new)');
  expect(readdirSync(blobDirectory)).not.toContain('start-profile');
});

test.each([
  ['a cloned app', 99910123, 10050, 10123],
  ['an app of the same user', 1010123, 1010050, 1010123],
  ['the system resolver', 1051, 10050, 1051],
])('the UID of %s maps into the own user', async (_, uid, ownUid, expected) => {
  expect(await callFunction('mapUidToOwnUser', uid, ownUid)).toBe(
    `Success(${expected})`,
  );
});
