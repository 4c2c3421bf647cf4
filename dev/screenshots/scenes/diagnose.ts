import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.press('tabs.Diagnose', 'tab');
  await driver.capture('diagnose-idle');

  await driver.setOptions({ backendMode: 'fake', delayScale: 10 });
  await driver.press('diagnose.run');
  await driver.page.getByText('203.0.113.7').waitFor();
  await driver.capture('diagnose-running');
  await driver.setOptions({ delayScale: 0 });
  await driver.waitForText('tools.copyResult');
  await driver.capture('diagnose-good');

  await driver.setOptions({ backendMode: 'refused' });
  await driver.press('diagnose.run');
  await driver.capture('diagnose-no-backend');

  await driver.setOptions({ isOffline: true });
  await driver.press('diagnose.run');
  await driver.capture('diagnose-offline');
};
