import type { Scene } from '../scene';

/** The sources of docs/images. */
export const runScene: Scene = async driver => {
  await driver.page.addStyleTag({
    content: '[data-testid=simulation-label] { display: none }',
  });
  await driver.addSampleData();
  await driver.setOptions({ isLockdownOn: true });
  await driver.press('tabs.Tools', 'tab');
  await driver.capture('readme-tools');
  await driver.press('tabs.Diagnose', 'tab');
  await driver.press('diagnose.run');
  await driver.waitForText('tools.copyResult');
  await driver.capture('readme-diagnose');

  await driver.press('tabs.Vpn', 'tab');
  await driver.press('vpn.connect');
  await driver.pressText('Frankfurt');
  await driver.press('serverTest.testAll');
  await driver.waitForText('common.stop');
  await driver.page
    .getByRole('button', { name: await driver.translate('common.stop') })
    .waitFor({ state: 'hidden' });
  await driver.capture('readme-servers');
  await driver.press('common.back');
  await driver.capture('readme-home');
};
