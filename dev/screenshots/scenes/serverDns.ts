import { UNREACHABLE_RESOLVER } from '../../fakes/probeScripts';
import type { Driver, Scene } from '../scene';
import { subscribeToLinks } from '../subscribe';

async function openEditor(driver: Driver): Promise<void> {
  await driver.press(
    await driver.translate('serverList.options', { name: 'Oslo' }),
  );
  await driver.press('serverList.edit');
}

export const runScene: Scene = async driver => {
  await subscribeToLinks(driver, ['trojan://password@no.example.com:443#Oslo']);
  await openEditor(driver);
  await driver.press('editor.sections.advanced');
  await driver.enterText('editor.fields.tunnelDns', UNREACHABLE_RESOLVER);
  await driver.press('common.save');
  await driver.capture('server-dns-editor');
  await driver.press('common.save');
  await driver.press('serverTest.testAll');
  await driver.capture('server-dns-list');

  await driver.press('vpn.connect');
  await openEditor(driver);
  await driver.pressText(await driver.translate('editor.none'));
  await driver.press('common.save');
  await driver.waitForText('serverTest.testAll');
  await driver.press('common.back');
  await driver.capture('unencrypted-not-applied');
};
