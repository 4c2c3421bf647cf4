import { expoModules } from '../support/nativeModules';

import { File, Paths } from 'expo-file-system';

import {
  createFileExchange,
  SHARED_FILE_LIFETIME_MS,
} from '../../../src/services/device/files';

const { getDocumentAsync } = expoModules.ExpoDocumentPicker;

jest.useFakeTimers();

async function shareBackup() {
  await createFileExchange().shareFile('backup.json', 'content');
  return new File(expoModules.ExpoSharing.shareAsync.mock.lastCall[0]);
}

test('pickFile reads the document without a copy in the cache', async () => {
  const document = new File(Paths.document, 'id_ed25519');
  document.write('key');
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ name: 'id_ed25519', uri: document.uri, size: 3 }],
  });

  const file = await createFileExchange().pickFile();

  expect(await file.readText()).toBe('key');
  expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({
    type: ['*/*'],
    copyToCacheDirectory: false,
  });
});

test('pickFile resolves to null on cancel', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await createFileExchange().pickFile()).toBeNull();
});

test('a shared file is readable after the share sheet closes', async () => {
  const file = await shareBackup();

  expect(await file.text()).toBe('content');
});

test('a shared file is deleted after its lifetime', async () => {
  const file = await shareBackup();

  jest.advanceTimersByTime(SHARED_FILE_LIFETIME_MS);

  expect(file.exists).toBe(false);
});

test('a shared file is deleted at the next start', async () => {
  const file = await shareBackup();

  createFileExchange();

  expect(file.exists).toBe(false);
});
