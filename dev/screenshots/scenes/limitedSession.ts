import { UNREACHABLE_RESOLVER } from '../../fakes/probeScripts';
import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.addSampleData();
  await driver.setOptions({ failure: { code: 'timeout', stage: 'port' } });
  await driver.press('vpn.connect');
  await driver.waitForText('vpn.trafficHeld');
  await driver.capture('home-first-failure');

  await driver.setOptions({
    failure: { code: 'server_offline', stage: 'traffic' },
  });
  await driver.press('common.retry');
  await driver.waitForText('vpn.states.limited');
  await driver.capture('home-no-internet');

  await driver.press('vpnSettings.title');
  await driver.press('vpnSettings.tunnelDns');
  await driver.enterText('dns.field', UNREACHABLE_RESOLVER);
  await driver.press('common.save');
  await driver.page.getByText(UNREACHABLE_RESOLVER).waitFor();
  await driver.capture('settings-dns-silent');
  await driver.press('common.save');
  await driver.press('common.back');

  await driver.press('vpn.disconnect');
  await driver.press('tabs.Control', 'tab');
  await driver.press('control.off', 'switch');
  await driver.waitForText('control.on');
  await driver.page.evaluate(() =>
    homeport.platform.nativeCore.session.update({
      failure: { code: 'resolver_failed', stage: 'traffic' },
    }),
  );
  await driver.capture('control-limited');
};
