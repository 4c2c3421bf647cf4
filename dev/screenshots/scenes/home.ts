import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.capture('home-empty');
  await driver.addSampleData();
  await driver.capture('home-disconnected');

  await driver.setOptions({ isConsentDenied: true });
  await driver.press('vpn.connect');
  await driver.capture('home-consent-denied');

  await driver.setOptions({ isConsentDenied: false, delayScale: 3 });
  await driver.press('vpn.connect');
  await driver.capture('home-connecting');
  await driver.waitForText('vpn.states.connected');
  await driver.capture('home-first-connection');
  await driver.press('vpn.dismiss');
  await driver.capture('home-connected');

  await driver.page.evaluate(() =>
    homeport.platform.nativeCore.session.update({
      failure: { code: 'connection_frozen', stage: 'traffic' },
      sshBanner: '<b>Welcome</b><br>Maintenance on Sunday at 03:00 UTC.',
    }),
  );
  await driver.capture('home-limited');

  await driver.press('vpn.disconnect');
  await driver.setOptions({
    delayScale: 0,
    failure: { code: 'certificate_expired', stage: 'tls' },
  });
  await driver.press('vpn.connect');
  await driver.capture('home-error');
  await driver.press('common.details');
  await driver.capture('home-diagnosis');
  await driver.press('common.close');

  await driver.setOptions({
    failure: {
      code: 'fingerprint_changed',
      stage: 'login',
      fingerprint: {
        kind: 'hostKey',
        pin: 'ssh-ed25519 c2FtcGxl',
        observed: 'SHA256:Tm90IGEgcmVhbCBrZXksIG9ubHkgYSBzYW1wbGUhIQ',
        expected: 'SHA256:QW5vdGhlciBzYW1wbGUgZmluZ2VycHJpbnQgaGVyZQ',
      },
    },
  });
  await driver.press('common.retry');
  await driver.capture('home-fingerprint');
};
