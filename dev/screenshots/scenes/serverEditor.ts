import { SAMPLE_LINKS } from '../../sampleLinks';
import type { Scene } from '../scene';

const SAMPLE_KEY =
  '-----BEGIN EC PRIVATE KEY-----\nsample\n-----END EC PRIVATE KEY-----';
const WIREGUARD_KEY = btoa('sample-wireguard-key-00000000001');

const LINKS = [
  ...SAMPLE_LINKS,
  `wireguard://${WIREGUARD_KEY}@home.example.org?publickey=${WIREGUARD_KEY}&address=10.8.0.2/32&dns=10.8.0.1#Home`,
  'anytls://sample-password@hkg.example.net#Hong%20Kong',
];

export const runScene: Scene = async driver => {
  await driver.press('common.add');
  for (const link of LINKS) {
    await driver.enterText('import.linkField', link);
    await driver.press('import.continue');
    await driver.waitForText('editor.newTitle');
    await driver.capture(`editor-${link.split(':')[0]}`);
    await driver.press('common.back');
  }

  await driver.press('import.manual');
  await driver.press('common.save');
  await driver.capture('editor-invalid');

  await driver.pressText('SSH');
  await driver.enterText('editor.fields.host', 'home.example.org');
  await driver.enterText('editor.fields.user', 'sam');
  await driver.enterText('editor.fields.privateKey', SAMPLE_KEY);
  await driver.pressText('HTTP CONNECT');
  await driver.press('editor.noExpiry');
  await driver.press('editor.sections.advanced');
  await driver.capture('editor-advanced');

  await driver.pressText('VMess');
  await driver.enterText('editor.fields.uuid', 'sample-id');
  await driver.enterText('editor.fields.alterId', '64');
  await driver.capture('editor-unsupported');
};
