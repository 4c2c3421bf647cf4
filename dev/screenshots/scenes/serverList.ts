import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  const openMenu = async (name: string): Promise<void> =>
    driver.page
      .getByLabel(await driver.translate('serverList.options', { name }))
      .first()
      .click();

  await driver.addSampleData();
  await driver.pressText('Frankfurt');
  await driver.capture('servers');

  await driver.setOptions({ delayScale: 1, isMetered: true });
  await driver.press('serverTest.testAll');
  await driver.capture('servers-testing-latency');
  await driver.page.waitForTimeout(6000);
  await driver.capture('servers-testing-speed');
  await driver.setOptions({ delayScale: 0, isMetered: false });
  await driver.page
    .getByRole('progressbar')
    .last()
    .waitFor({ state: 'hidden' });

  await driver.press('serverList.sort');
  await driver.capture('servers-sort');
  await driver.press('serverList.sortOrders.speed', 'radio');
  await driver.capture('servers-tested');

  await openMenu('Frankfurt');
  await driver.capture('servers-menu');
  await driver.press('common.share');
  await driver.capture('servers-share');
  await driver.press('common.close');
  await openMenu('Frankfurt');
  await driver.press('common.delete');
  await driver.capture('servers-delete');
  await driver.press('common.cancel');

  await driver.setOptions({ isOffline: true });
  await driver.press('serverTest.testAll');
  await driver.enterText('serverList.search', 'zzz');
  await driver.capture('servers-no-match-offline');
};
