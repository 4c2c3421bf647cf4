import { SAMPLE_LINKS } from '../../sampleLinks';
import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.page.getByTestId('simulation-label').click();
  await driver.capture('simulation-panel');
  await driver.press('common.close');

  await driver.setOptions({ areNotificationsDenied: true, isLockdownOn: true });
  await driver.page.evaluate(() => {
    homeport.services.system.pickDateTime = () =>
      Promise.resolve(Date.now() + 4 * 60_000);
  });
  await driver.press('common.add');
  await driver.enterText('import.linkField', SAMPLE_LINKS[0]!);
  await driver.press('import.continue');
  await driver.press('editor.noExpiry');
  await driver.press('common.save');
  await driver.waitForText('serverTest.testAll');
  await driver.press('common.back');
  await driver.press('vpn.connect');
  await driver.waitForText('reminder.title');
  await driver.capture('session-reminder');

  await driver.page.evaluate(() =>
    homeport.platform.nativeCore.session.update({ failedServerId: 'sample' }),
  );
  await driver.capture('session-failover');

  await driver.setOptions({ isOffline: true });
  await driver.capture('session-reconnecting');

  await driver.press('vpn.disconnect');
  await driver.page.evaluate(() =>
    homeport.platform.nativeCore.session.update({ isRevoked: true }),
  );
  await driver.capture('session-revoked');
};
