import { UNREACHABLE_HOST } from '../../fakes/probeScripts';
import type { Scene } from '../scene';
import { subscribeToLinks } from '../subscribe';

const LINKS = [
  'trojan://password@de.example.com#Germany | Frankfurt 02 | Premium route | 48.2 GB left',
  `trojan://password@${UNREACHABLE_HOST}#Old server`,
  'vless://id@nl.example.com:443?security=tls&flow=xtls-rprx-direct#Legacy',
];

export const runScene: Scene = async driver => {
  await subscribeToLinks(driver, LINKS);
  await driver.press('serverTest.testAll');
  await driver.capture('servers-problems');

  await driver.pressText('Example Provider');
  await driver.press('common.delete');
  await driver.press('common.delete');
  await driver.capture('servers-empty');
};
