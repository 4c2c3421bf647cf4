import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.press('tabs.Diagnose', 'tab');
  await driver.press('diagnose.run');
  await driver.waitForText('tools.copyResult');
  await driver.press('tabs.Tools', 'tab');

  await driver.press('tools.names.dnsLookup');
  await driver.capture('toolNotices-idle');
  await driver.enterText('tools.fields.domain', 'example.com');
  await driver.press('tools.run');
  await driver.waitForText('dnsLookup.agreement.different');
  await driver.setOptions({ isOffline: true });
  await driver.setOptions({ isOffline: false });
  await driver.capture('toolNotices-outdated');
  await driver.press('common.back');

  await driver.press('tabs.Diagnose', 'tab');
  await driver.capture('toolNotices-diagnose-outdated');

  await driver.page.evaluate(() => {
    const transfer = { mbps: 94, loadedLatencyMs: 46, isApproximate: false };
    const result = {
      pingMs: 24,
      jitterMs: 2,
      usedBytes: 70e6,
      download: transfer,
      upload: { ...transfer, mbps: null, error: 'rate_limited' as const },
    };
    homeport.services.probes.runProbe = () => Promise.resolve(result);
  });
  await driver.press('tabs.Tools', 'tab');
  await driver.press('tools.names.speedTest');
  await driver.press('speedTest.start');
  await driver.capture('toolNotices-failed-upload');
};
