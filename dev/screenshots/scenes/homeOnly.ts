import type { Scene } from '../scene';

const KEY = encodeURIComponent(`${'B'.repeat(42)}A=`);
const LINK = `wireguard://${KEY}@home.example.net:51820?publickey=${KEY}&address=10.8.0.2&allowedips=192.168.7.0/24,10.8.0.0/24,fd08:1234:5678::/64#Home`;

export const runScene: Scene = async driver => {
  await driver.press('common.add');
  await driver.enterText('import.linkField', LINK);
  await driver.press('import.continue');
  await driver.press('common.save');
  await driver.press('common.back');
  await driver.press('vpn.connect');
  await driver.capture('home-only-question');

  await driver.press('homeOnly.confirm');
  await driver.waitForText('vpn.states.connected');
  await driver.capture('home-only-connected');
};
