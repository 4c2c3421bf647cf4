import { SAMPLE_SUBSCRIPTION_URL } from '../../dev/fakes/fakeHttp';
import {
  decryptBackup,
  MAX_BACKUP_BYTES,
  readBackupEnvelope,
} from '../../src/lib/backup/backupFile';
import {
  exportBackup,
  restoreBackup,
} from '../../src/reducers/backup/backupThunks';
import { addServer } from '../../src/reducers/servers/serverThunks';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import {
  selectSession,
  selectTunnelState,
} from '../../src/selectors/sessionSelectors';
import { settingsSchema } from '../../src/types/settings';
import version1Backup from '../fixtures/format-1/backup.json';
import version1State from '../fixtures/format-1/expected.json';
import version1Storage from '../fixtures/format-1/storage.json';
import { nodeCipher } from '../support/nodeCipher';
import { createConfig } from '../support/serverFixtures';
import {
  createStorage,
  readStatesAfterEachWrite,
  readStoredState,
  startStore,
} from '../support/startStore';

const PASSPHRASE = 'fixture passphrase é';
const { listOptions, ...BACKUP_CONTENT } = version1State;
const BACKUP_TEXT = JSON.stringify(version1Backup);

async function openBackup(fileText, passphrase = PASSPHRASE) {
  const envelope = await readBackupEnvelope({
    sizeBytes: fileText.length,
    readText: async () => fileText,
  });
  return decryptBackup(nodeCipher, envelope, passphrase);
}

async function exportFileText(app) {
  const shareFile = jest.spyOn(app.services.files, 'shareFile');
  await app.dispatch(exportBackup(PASSPHRASE));
  return shareFile.mock.lastCall[1];
}

// Users hold data in this format, so these fixtures are never regenerated.
describe('format version 1', () => {
  test('stored bytes load', async () => {
    expect(await readStoredState(version1Storage)).toMatchObject(version1State);
  });

  test('a backup file opens', async () => {
    expect(await openBackup(BACKUP_TEXT)).toMatchObject(BACKUP_CONTENT);
  });
});

describe('export', () => {
  let app;
  beforeEach(async () => {
    app = await startStore({ storage: createStorage(version1Storage) });
  });

  test('the file restores everything on a phone with another key', async () => {
    const newPhone = await startStore();

    await newPhone.dispatch(
      restoreBackup(await openBackup(await exportFileText(app))),
    );

    expect(await readStoredState(newPhone.storage)).toMatchObject(
      BACKUP_CONTENT,
    );
  });

  test('the file holds no readable host or password', async () => {
    const fileText = await exportFileText(app);

    expect(fileText + atob(JSON.parse(fileText).ciphertext)).not.toMatch(
      /example|password/,
    );
  });
});

describe('opening', () => {
  test('ignores a BOM, surrounding spaces and the Unicode form of the passphrase', async () => {
    const content = await openBackup(
      `\ufeff${BACKUP_TEXT}\r\n`,
      `${PASSPHRASE.normalize('NFD')} `,
    );

    expect(content).toMatchObject(BACKUP_CONTENT);
  });

  test('rejects a wrong passphrase', async () => {
    await expect(
      openBackup(BACKUP_TEXT, 'wrong passphrase'),
    ).rejects.toMatchObject({ code: 'wrong_passphrase' });
  });

  test.each([
    ['a list of links', 'not_a_backup', 'trojan://password@example.com'],
    ['a truncated file', 'not_a_backup', BACKUP_TEXT.slice(0, -20)],
    [
      'a later version',
      'newer_format',
      JSON.stringify({ ...version1Backup, formatVersion: 2 }),
    ],
    [
      'a modified ciphertext',
      'wrong_passphrase',
      JSON.stringify({
        ...version1Backup,
        ciphertext: version1Backup.ciphertext.slice(4),
      }),
    ],
  ])('rejects %s as %s', async (_title, code, fileText) => {
    await expect(openBackup(fileText)).rejects.toMatchObject({ code });
  });

  test('rejects an oversized file without reading it', async () => {
    await expect(
      readBackupEnvelope({ sizeBytes: MAX_BACKUP_BYTES + 1 }),
    ).rejects.toMatchObject({ code: 'too_large' });
  });
});

describe('restore', () => {
  let app;
  beforeEach(async () => {
    app = await startStore();
    await app.dispatch(addServer(createConfig('Oslo')));
    await app.dispatch(
      addSubscription({ url: SAMPLE_SUBSCRIPTION_URL, name: 'Old plan' }),
    );
    await app.dispatch(updateSettings('vpn', { reminderMinutes: 99 }));
  });

  test('leaves none of the previous servers and subscriptions', async () => {
    await app.dispatch(restoreBackup(BACKUP_CONTENT));

    expect((await readStoredState(app.storage)).catalog).toEqual(
      BACKUP_CONTENT.catalog,
    );
  });

  test('an interruption after any write leaves the old or the new data whole', async () => {
    const oldState = await readStoredState(app.storage);
    const settings = settingsSchema.parse(BACKUP_CONTENT.settings);
    const newState = { ...oldState, ...BACKUP_CONTENT, settings };

    const states = await readStatesAfterEachWrite(
      app,
      restoreBackup(BACKUP_CONTENT),
    );

    expect([states[0], states.at(-1)]).toEqual([oldState, newState]);
    states.forEach(state => expect([oldState, newState]).toContainEqual(state));
  });

  test("moves a running tunnel to the backup's selected server", async () => {
    await app.dispatch(startSession('tunnel'));

    await app.dispatch(restoreBackup(BACKUP_CONTENT));

    expect(app.select(selectSession).activeServerId).toBe(
      BACKUP_CONTENT.catalog.selectedServer.id,
    );
  });

  test('stops a running tunnel when the backup has no selected server', async () => {
    await app.dispatch(startSession('tunnel'));

    await app.dispatch(
      restoreBackup({
        ...BACKUP_CONTENT,
        catalog: { ...BACKUP_CONTENT.catalog, selectedServer: null },
      }),
    );

    expect(app.select(selectTunnelState)).toBe('disconnected');
  });
});
