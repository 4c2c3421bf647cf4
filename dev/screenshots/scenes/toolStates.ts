import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.addSampleData();
  await driver.press('vpn.connect');
  await driver.press('tabs.Tools', 'tab');
  await driver.press('tools.names.ping');
  await driver.enterText('tools.fields.host', 'exa mple.com');
  await driver.press('tools.run');
  await driver.capture('toolStates-invalid');
  await driver.press('history.title');
  await driver.capture('toolStates-empty-history');
  await driver.press('history.openTools');

  await driver.setOptions({ backendMode: 'refused' });
  await driver.press('tools.names.dnsLookup');
  await driver.enterText('tools.fields.domain', 'example.com');
  await driver.pressText('TXT');
  await driver.press('tools.run');
  await driver.capture('toolStates-no-backend');
  await driver.press('common.back');

  await driver.setOptions({
    backendMode: 'fake',
    isMetered: true,
    delayScale: 2,
  });
  await driver.press('tools.names.speedTest');
  await driver.capture('toolStates-metered');
  await driver.press('speedTest.start');
  await driver.page.waitForTimeout(8000);
  await driver.capture('toolStates-running');
  await driver.press('common.back');

  await driver.setOptions({ isOffline: true });
  await driver.press('tools.names.wifi');
  await driver.capture('toolStates-offline');
};
