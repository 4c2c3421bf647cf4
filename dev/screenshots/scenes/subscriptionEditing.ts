import {
  EXPIRING_SUBSCRIPTION_URL,
  SAMPLE_SUBSCRIPTION_URL,
} from '../../fakes/fakeHttp';
import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  async function chooseFromMenu(name: string, key: string): Promise<void> {
    const label = await driver.translate('serverList.options', { name });
    await driver.page.getByLabel(label).click();
    await driver.press(key);
  }

  await driver.press('common.add');
  await driver.pressText(await driver.translate('subscription.add'));
  await driver.enterText('subscription.url', EXPIRING_SUBSCRIPTION_URL);
  await driver.press('common.add');
  await chooseFromMenu('Amsterdam', 'serverList.edit');
  await driver.enterText('editor.fields.port', '8443');
  await driver.press('common.save');
  await chooseFromMenu('Amsterdam', 'serverList.edit');
  await driver.press('common.reset');
  await driver.capture('editing-reset');
  await driver.press('common.cancel');
  await driver.press('common.back');

  await chooseFromMenu('Frankfurt', 'common.delete');
  await driver.page
    .getByTestId('dialog')
    .getByRole('button', { name: await driver.translate('common.delete') })
    .click();
  await driver.capture('editing-undo');

  await driver.pressText('Example Provider');
  await driver.capture('editing-subscription');
  await driver.press('subscription.edit');
  await driver.capture('editing-sheet');
  await driver.page.evaluate(() =>
    homeport.services.http.interceptors.response.use(response => ({
      ...response,
      data: 'trojan://notice@127.0.0.1:1#Your plan has ended',
    })),
  );
  await driver.enterText('subscription.url', SAMPLE_SUBSCRIPTION_URL);
  await driver.press('common.save');
  await driver.capture('editing-sheet-failed');
};
