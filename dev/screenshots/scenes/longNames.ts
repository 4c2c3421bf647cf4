import type { Scene } from '../scene';

const NAME = 'Великобритания Высокоскоростной Premium';

export const runScene: Scene = async driver => {
  await driver.press('common.add');
  await driver.enterText(
    'import.linkField',
    `ssh://user:sample@vpn.example.com#${encodeURIComponent(NAME)}`,
  );
  await driver.press('import.continue');
  await driver.press('common.save');
  await driver.waitForText('serverTest.testAll');
  await driver.capture('long-name-list');
  await driver.page
    .getByLabel(await driver.translate('serverList.options', { name: NAME }))
    .click();
  await driver.capture('long-name-menu');
  await driver.press('common.delete');
  await driver.capture('long-name-delete');
  await driver.press('common.cancel');
  await driver.press('common.back');
  await driver.capture('long-name-home');

  await driver.setOptions({
    failure: {
      code: 'fingerprint_unconfirmed',
      stage: 'login',
      fingerprint: {
        kind: 'hostKey',
        pin: 'ssh-ed25519 c2FtcGxl',
        observed: 'SHA256:Il1O0GEgcmVhbCBrZXksIG9ubHkgYSBzYW1wbGUhlI',
      },
    },
  });
  await driver.press('vpn.connect');
  await driver.capture('long-name-fingerprint');
};
