import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.addSampleData();
  await driver.press('vpnSettings.title');
  await driver.press('routing.rules');
  await driver.capture('routing-empty');

  await driver.press('routing.localSites', 'switch');
  await driver.page.getByRole('checkbox').nth(1).click();
  await driver.capture('routing-countries');
  await driver.press('common.save');

  await driver.press('routing.addRule');
  await driver.enterText('routing.ruleField', 'bank.example.com\nyoutube');
  await driver.press('common.save');
  await driver.capture('routing-add-invalid');
  await driver.enterText(
    'routing.ruleField',
    'https://online-banking.accounts.example.com/login\n192.168.1.0/24\n2001:db8::/32\n.lan',
  );
  await driver.press('common.save');

  await driver.press('routing.importList');
  await driver.capture('routing-import');
  await driver.page.evaluate(() =>
    homeport.services.files.shareFile('local-sites.txt', 'a.example\n???'),
  );
  await driver.press('routing.chooseFile');
  await driver.press('routing.useProviderRules', 'switch');
  await driver.capture('routing-agree');
  await driver.press('routing.agree');
  await driver.capture('routing');

  await driver.press('routeCheck.title');
  await driver.enterText('routeCheck.field', 'bank.example.com');
  await driver.press('routeCheck.check');
  await driver.waitForText('routeCheck.decidedBy');
  await driver.capture('routing-check');
};
