import { screen, waitFor } from '@testing-library/react-native';

import { selectSelectedServer } from '../../src/selectors/serverSelectors';
import version1Backup from '../fixtures/format-1/backup.json';
import version1State from '../fixtures/format-1/expected.json';
import { renderWithServer } from '../support/sessionFixtures';

let app;
beforeEach(async () => {
  app = await renderWithServer();
  await app.press('VPN settings');
  await app.press(/Back up and restore/);
});

function chooseFile(text) {
  jest
    .spyOn(app.platform.files, 'pickFile')
    .mockResolvedValue({ sizeBytes: text.length, readText: async () => text });
  return app.press('Choose backup file');
}

async function openBackup(passphrase) {
  await chooseFile(JSON.stringify(version1Backup));
  await app.enterText('Passphrase of this backup', passphrase);
  await app.press('Open backup');
}

test('export shares a file only once both passphrases match', async () => {
  const shareFile = jest.spyOn(app.platform.files, 'shareFile');
  await app.enterText('Passphrase', 'correct horse');
  await app.press('Export backup');
  await screen.findByText('The passphrases don’t match');

  await app.enterText('Repeat passphrase', 'correct horse');
  await app.press('Export backup');

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
});

test('restore says what it replaces before it replaces anything', async () => {
  await openBackup('fixture passphrase é');
  await screen.findByLabelText(
    'On this phone now, Servers: 1, subscriptions: 0',
  );
  expect(selectSelectedServer(app.store.getState()).name).toBe('Oslo');

  await app.press('Replace and restore');

  await screen.findByText('Backup restored');
  expect(selectSelectedServer(app.store.getState())).toEqual(
    version1State.catalog.selectedServer,
  );
});

test('a wrong passphrase is reported at its field', async () => {
  await openBackup('wrong passphrase');

  expect(await screen.findByText(/The passphrase is wrong/)).toBeOnTheScreen();
});

test('another kind of file is refused before a passphrase is asked', async () => {
  await chooseFile('trojan://password@example.com');

  expect(
    await screen.findByText(/isn’t a complete Homeport backup/),
  ).toBeOnTheScreen();
});
