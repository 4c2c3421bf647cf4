import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.addSampleData();
  await driver.press('vpn.connect');
  await driver.waitForText('vpn.states.connected');
  await driver.page.evaluate(() =>
    homeport.platform.nativeCore.session.update({
      state: 'connecting',
      isSearching: true,
    }),
  );
  await driver.capture('filter-searching');

  await driver.page.evaluate(() =>
    homeport.platform.nativeCore.session.update({
      state: 'connected',
      isSearching: false,
      workaround: {
        interferences: ['dns_forged', 'handshake_reset'],
        strategies: ['tlsRecords'],
        addressSource: 'doh',
      },
    }),
  );
  await driver.capture('filter-connected');
  await driver.press('common.details');
  await driver.capture('filter-details');
  await driver.press('common.close');

  await driver.press('vpnSettings.title');
  await driver.press('strategy.title');
  await driver.capture('filter-setting');
  await driver.press('strategy.modes.tcpSegments', 'radio');
  await driver.enterText('strategy.fields.pieceLength', '0');
  await driver.press('common.save');
  await driver.capture('filter-setting-invalid');
};
