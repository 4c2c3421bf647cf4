import { addExpiringServer } from '../addExpiringServer';
import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.page.getByTestId('simulation-label').click();
  await driver.capture('simulation-panel');
  await driver.press('common.close');

  await driver.setOptions({ areNotificationsDenied: true, isLockdownOn: true });
  await addExpiringServer(driver, 4);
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
