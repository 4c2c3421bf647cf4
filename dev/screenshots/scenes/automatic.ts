import type { Scene } from '../scene';
import { subscribeToLinks } from '../subscribe';

const LINKS = [
  'trojan://password@de.example.com?allowInsecure=1#Frankfurt',
  'trojan://password@fi.example.com?security=none#Helsinki',
  ...Array.from(
    { length: 30 },
    (_, index) =>
      `trojan://password@nl${index}.example.com?allowInsecure=1#Amsterdam ${index + 1}`,
  ),
];

export const runScene: Scene = async driver => {
  await subscribeToLinks(driver, LINKS);
  await driver.capture('automatic-list');
  await driver.press('fingerprint.group.trustAll');
  await driver.capture('automatic-trust-all');
  await driver.press('common.cancel');
  await driver.press('common.back');
  await driver.capture('automatic-home');

  await driver.setOptions({
    failure: {
      code: 'fingerprint_unconfirmed',
      stage: 'tls',
      fingerprint: {
        kind: 'certificate',
        pin: 'ab'.repeat(32),
        observed: Array(32).fill('AB').join(':'),
      },
    },
  });
  await driver.press('vpn.connect');
  await driver.capture('automatic-fingerprint');
  await driver.press('common.cancel');
  await driver.capture('automatic-group-failed');

  await driver.setOptions({ failure: null });
  await driver.press('failure.checkFingerprint');
  await driver.press('fingerprint.trust');
  await driver.capture('automatic-connected');

  await driver.pressText('Frankfurt');
  await driver.pressText('Helsinki');
  await driver.capture('unencrypted-dialog');
  await driver.press('unencrypted.confirm');
  await driver.press('common.back');
  await driver.capture('unencrypted-home');
};
