import { EXPIRING_SUBSCRIPTION_URL } from '../../fakes/fakeHttp';
import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.press('common.add');
  await driver.pressText(await driver.translate('subscription.add'));
  await driver.press('common.add');
  await driver.capture('subscription-add-invalid');
  await driver.enterText('subscription.url', 'http://provider.example.com');
  await driver.press('common.add');
  await driver.capture('subscription-add-insecure');
  await driver.press('common.cancel');

  await driver.enterText('subscription.url', EXPIRING_SUBSCRIPTION_URL);
  await driver.setOptions({ isOffline: true });
  await driver.press('common.add');
  await driver.capture('subscription-add-failed');
  await driver.setOptions({ isOffline: false });
  await driver.press('common.add');
  await driver.waitForText('serverTest.testAll');
  await driver.press('common.back');
  await driver.press('vpn.connect');
  await driver.capture('subscription-plan-warning');

  await driver.press('common.details');
  await driver.capture('subscription');
  await driver.page.evaluate(() =>
    homeport.services.http.interceptors.response.use(response => ({
      ...response,
      status: 502,
    })),
  );
  await driver.press('subscription.refresh');
  await driver.capture('subscription-refresh-failed');
  await driver.press('common.delete');
  await driver.capture('subscription-delete');
  await driver.press('common.cancel');
  await driver.press('common.back');
  await driver.pressText('Amsterdam');
  await driver.capture('subscription-group-failed');
};
