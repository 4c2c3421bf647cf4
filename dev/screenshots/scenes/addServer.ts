import { MAX_SERVER_COUNT } from '../../../src/lib/import/limits';
import { SAMPLE_LINKS } from '../../sampleLinks';
import type { Driver, Scene } from '../scene';

const UNUSABLE_LINKS = [
  'tuic://sample@bern.example.net:443#Bern',
  'wireguard://sample@riga.example.net:51820#Riga',
  'snell://sample@lima.example.net:443',
  'happ://crypt/c2FtcGxl',
  'ss://rc4-md5:sample@oslo.example.net:8388#Oslo',
];

async function importFile(driver: Driver, fileText: string): Promise<void> {
  await driver.page.evaluate(
    text => homeport.services.files.shareFile('servers.txt', text),
    fileText,
  );
  await driver.press('import.file');
}

export const runScene: Scene = async driver => {
  await driver.press('common.add');
  await driver.capture('add-server');

  await driver.enterText('import.linkField', 'vpn.example.net 443');
  await driver.press('import.continue');
  await driver.capture('add-server-invalid');

  await driver.press('import.scan');
  await driver.capture('add-server-scanner');
  await driver.press('common.close');
  await driver.setOptions({ isCameraDenied: true });
  await driver.press('import.scan');
  await driver.capture('add-server-camera-denied');

  await importFile(driver, 'Shopping list');
  await driver.capture('add-server-file-error');

  await importFile(driver, [...SAMPLE_LINKS, ...UNUSABLE_LINKS].join('\n'));
  await driver.capture('add-server-result');
  await driver.press('common.close');

  await importFile(
    driver,
    SAMPLE_LINKS.join('\n').replaceAll('sample-password', 'new-password'),
  );
  await driver.capture('add-server-replace');
  await driver.press('common.close');

  await driver.enterText('import.linkField', SAMPLE_LINKS[0] ?? '');
  await driver.press('import.continue');
  await driver.capture('add-server-already-saved');
  await driver.press('common.back');

  await importFile(
    driver,
    btoa(`${SAMPLE_LINKS[0]}\n`.repeat(MAX_SERVER_COUNT)),
  );
  await driver.capture('add-server-progress');
};
