import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.press('tabs.About', 'tab');
  await driver.capture('about');
  for (const sheet of ['language', 'backend', 'licenses']) {
    await driver.press(`about.${sheet}`);
    await driver.capture(`about-${sheet}`);
    await driver.press('common.close');
  }
  await driver.page.evaluate(() =>
    homeport.dispatch({
      type: 'startup/setStartupStatus',
      payload: 'missing_key',
    }),
  );
  await driver.capture('storage-failure');
};
