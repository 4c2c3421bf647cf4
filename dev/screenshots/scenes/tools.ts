import type { Tool } from '../../../src/types/toolResult';
import type { Driver, Scene } from '../scene';

const HOSTS: [Tool, string][] = [
  ['ping', 'example.com'],
  ['dnsLookup', 'example.com'],
  ['whois', 'example.com'],
  ['sslCheck', 'expired.example.com'],
  ['traceroute', 'example.com'],
];

async function captureResult(driver: Driver, tool: Tool): Promise<void> {
  await driver.waitForText('tools.copyResult');
  await driver.capture(`tools-${tool}`);
  await driver.press('common.back');
}

export const runScene: Scene = async driver => {
  await driver.setOptions({ backendMode: 'fake' });
  await driver.press('tabs.Tools', 'tab');
  await driver.capture('tools-grid');

  for (const [tool, host] of HOSTS) {
    await driver.press(`tools.names.${tool}`);
    await driver.page.getByPlaceholder('example.com').fill(host);
    await driver.press('tools.run');
    await captureResult(driver, tool);
  }
  await driver.press('tools.names.speedTest');
  await driver.press('speedTest.start');
  await captureResult(driver, 'speedTest');
  await driver.press('tools.names.dnsBenchmark');
  await driver.press('tools.run');
  await captureResult(driver, 'dnsBenchmark');
  for (const tool of ['wifi', 'ipInfo'] as const) {
    await driver.press(`tools.names.${tool}`);
    await captureResult(driver, tool);
  }

  await driver.press('history.title');
  await driver.capture('tools-history');
  await driver.press('tools.names.speedTest');
  await driver.capture('tools-history-result');
};
