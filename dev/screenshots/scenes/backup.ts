import type { Scene } from '../scene';

const PASSPHRASE = 'sample passphrase';

export const runScene: Scene = async driver => {
  await driver.addSampleData();
  await driver.press('vpnSettings.title');
  await driver.press('vpnSettings.backup');
  await driver.capture('backup');

  await driver.enterText('backup.passphrase', 'short');
  await driver.press('backup.export');
  await driver.press('backup.chooseFile');
  await driver.capture('backup-invalid');

  await driver.enterText('backup.passphrase', PASSPHRASE);
  await driver.enterText('backup.repeatPassphrase', PASSPHRASE);
  await driver.press('backup.export');
  await driver.press('backup.chooseFile');
  await driver.press('backup.open');
  await driver.capture('backup-wrong-passphrase');
  await driver.enterText('backup.filePassphrase', PASSPHRASE);
  await driver.press('backup.open');
  await driver.capture('backup-confirm');
};
