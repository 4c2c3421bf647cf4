import { SAMPLE_SUBSCRIPTION_URL } from '../../fakes/fakeHttp';
import { UNREACHABLE_HOST } from '../../fakes/probeScripts';
import type { Scene } from '../scene';

const LINKS = [
  'trojan://password@de.example.com#Germany | Frankfurt 02 | Premium route | 48.2 GB left',
  `trojan://password@${UNREACHABLE_HOST}#Old server`,
  'vless://id@nl.example.com:443?security=tls&flow=xtls-rprx-direct#Legacy',
];

export const runScene: Scene = async driver => {
  await driver.page.evaluate(
    data =>
      homeport.services.http.interceptors.response.use(response => ({
        ...response,
        data,
      })),
    LINKS.join('\n'),
  );
  await driver.press('common.add');
  await driver.pressText(await driver.translate('subscription.add'));
  await driver.enterText('subscription.url', SAMPLE_SUBSCRIPTION_URL);
  await driver.press('common.add');
  await driver.press('serverTest.testAll');
  await driver.capture('servers-problems');

  await driver.pressText('Example Provider');
  await driver.press('common.delete');
  await driver.press('common.delete');
  await driver.capture('servers-empty');
};
