import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.addSampleData();
  await driver.press('vpn.connect');
  for (const tab of ['Vpn', 'Diagnose', 'Tools', 'Control', 'About']) {
    await driver.press(`tabs.${tab}`, 'tab');
    await driver.capture(`tab-${tab}`);
  }
};
