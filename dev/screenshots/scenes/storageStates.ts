import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  const dispatchAction = (type: string, payload: unknown): Promise<unknown> =>
    driver.page.evaluate(action => homeport.dispatch(action), {
      type,
      payload,
    });

  await driver.addSampleData();
  await driver.pressText('Frankfurt');
  await dispatchAction('servers/setCatalogStatus', 'loading');
  await driver.capture('storage-servers-loading');
  await dispatchAction('servers/setCatalogStatus', 'corrupt_data');
  await driver.capture('storage-servers-failure');
  await driver.press('storage.erase');
  await driver.capture('storage-erase');
  await driver.press('common.cancel');
  await driver.press('common.back');

  await driver.press('tabs.Tools', 'tab');
  await driver.press('history.title');
  await driver.waitForText('history.openTools');
  await dispatchAction('history/setHistoryStatus', 'loading');
  await driver.capture('storage-history-loading');
  await dispatchAction('history/setHistoryStatus', 'read_failed');
  await driver.capture('storage-history-failure');
  await driver.press('common.back');

  await driver.page.evaluate(() => {
    homeport.platform.keyValueStore.setItem = () =>
      Promise.reject(new Error('database or disk is full'));
  });
  await driver.press('tabs.Vpn', 'tab');
  await driver.press('vpnSettings.title');
  await driver.press('vpnSettings.tunnelDns');
  await driver.enterText('dns.field', '192.0.2.53');
  await driver.press('common.save');
  await driver.capture('storage-write-failure');
  await driver.enterText('dns.field', '');
  await driver.press('common.close');

  await driver.page.evaluate(() => {
    Object.defineProperty(homeport.services.system, 'appVersion', {
      get() {
        throw new Error('simulated render failure');
      },
    });
  });
  await driver.press('common.back');
  await driver.press('tabs.About', 'tab');
  await driver.waitForText('crash.title');
  await driver.capture('crash');
};
