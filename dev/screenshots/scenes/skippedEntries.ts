import { SAMPLE_SUBSCRIPTION_URL } from '../../fakes/fakeHttp';
import { SAMPLE_LINKS } from '../../sampleLinks';
import type { Driver, Scene } from '../scene';

const UNUSABLE_LINKS = [
  ...['Bern', 'Riga', 'Oslo', 'Lima', 'Baku', 'Doha'].map(
    name => `tuic://sample@node.example.net:443#${name}`,
  ),
  'vless://sample@node.example.net:443?security=reality',
];

async function setResponse(driver: Driver, links: string[]): Promise<void> {
  await driver.page.evaluate(
    data =>
      homeport.services.http.interceptors.response.use(response => ({
        ...response,
        data,
      })),
    links.join('\n'),
  );
}

export const runScene: Scene = async driver => {
  await driver.press('common.add');
  await driver.pressText(await driver.translate('subscription.add'));
  await driver.enterText('subscription.url', SAMPLE_SUBSCRIPTION_URL);
  await driver.capture('skipped-sheet');
  await setResponse(driver, UNUSABLE_LINKS);
  await driver.press('common.add');
  await driver.capture('skipped-only');

  await setResponse(driver, [...SAMPLE_LINKS, ...UNUSABLE_LINKS]);
  await driver.press('common.add');
  await driver.pressText('Example Provider');
  await driver.capture('skipped-details');
  await driver.press('subscription.userAgent');
  await driver.capture('skipped-user-agent');
};
