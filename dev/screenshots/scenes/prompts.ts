import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.press('vpnSettings.title');
  await driver.press('vpnSettings.reminder');
  await driver.enterText('vpnSettings.reminderField', 'soon');
  await driver.press('common.save');
  await driver.capture('prompt-reminder-invalid');
  await driver.press('common.close');
  await driver.capture('prompt-discard');
  await driver.press('common.discard');

  await driver.page.evaluate(() => {
    homeport.services.installedApps.listApps = () =>
      Promise.reject(new Error('simulated PackageManager failure'));
  });
  await driver.press('vpnSettings.splitModes.include', 'radio');
  await driver.capture('apps-load-failed');
  await driver.press('common.back');
  await driver.press('common.back');

  await driver.press('tabs.Diagnose', 'tab');
  await driver.press('diagnose.run');
  await driver.waitForText('tools.copyResult');
  await driver.press('history.title');
  await driver.press('history.clearAll');
  await driver.capture('prompt-clear-history');
  await driver.press('common.cancel');
  await driver.press('common.back');

  await driver.setOptions({ isOffline: true });
  await driver.press('tabs.Tools', 'tab');
  await driver.capture('tools-grid-offline');

  await driver.press('tabs.Control', 'tab');
  await driver.press('control.provider');
  await driver.press('control.custom', 'radio');
  await driver.capture('prompt-custom-dns');
};
