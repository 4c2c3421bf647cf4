import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.press('vpnSettings.title');
  await driver.capture('settings');
  await driver.press('vpnSettings.killSwitch');
  await driver.capture('settings-kill-switch');
  await driver.press('common.close');

  await driver.press('vpnSettings.tunnelDns');
  await driver.enterText('dns.field', '192.0.2');
  await driver.press('common.save');
  await driver.capture('settings-dns-invalid');
  await driver.enterText('dns.field', '192.0.2.53');
  await driver.press('common.save');

  await driver.setOptions({ delayScale: 8 });
  await driver.press('vpnSettings.splitModes.include', 'radio');
  await driver.capture('apps-loading');
  await driver.waitForText('appPicker.all');
  await driver.press('common.save');
  await driver.capture('apps-refused');
  await driver.pressText('com.example.browser');
  await driver.capture('apps');
  await driver.enterText('appPicker.search', 'zzz');
  await driver.capture('apps-no-match');
};
