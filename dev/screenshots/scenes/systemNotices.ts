import { addExpiringServer } from '../addExpiringServer';
import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.setOptions({
    wasSessionKilled: true,
    isConsentDenied: true,
    areExactAlarmsDenied: true,
    isAppListDenied: true,
    isLockdownOn: true,
  });
  // Mounts the screens again, as a start of the app does.
  for (const payload of ['loading', 'ready']) {
    await driver.page.evaluate(action => homeport.dispatch(action), {
      type: 'startup/setStartupStatus',
      payload,
    });
  }
  await driver.waitForText('killedSession.title');
  await driver.capture('system-killed');
  await driver.press('vpn.dismiss');

  await addExpiringServer(driver, 60);
  await driver.press('vpn.connect');
  await driver.capture('system-always-on');

  await driver.setOptions({ isConsentDenied: false });
  await driver.press('vpn.connect');
  await driver.waitForText('reminder.allowAlarms');
  await driver.capture('system-exact-alarm');

  await driver.press('vpnSettings.title');
  await driver.capture('system-settings');
  await driver.press('vpnSettings.splitModes.include', 'radio');
  await driver.capture('system-hidden-apps');
};
