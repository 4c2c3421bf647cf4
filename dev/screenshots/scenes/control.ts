import type { Scene } from '../scene';

export const runScene: Scene = async driver => {
  await driver.press('tabs.Control', 'tab');
  await driver.capture('control-off');
  await driver.press('control.appModes.allow', 'radio');
  await driver.press('control.off', 'switch');
  await driver.capture('control-refused');

  await driver.press('appPicker.title');
  await driver.pressText('com.example.video');
  await driver.pressText('com.example.racinggame');
  await driver.press('common.save');
  await driver.capture('control-apps');
  await driver.press('appPicker.title');
  await driver.capture('control-picker');
  await driver.press('common.back');

  await driver.press('control.provider');
  await driver.capture('control-providers');
  await driver.press('control.auto', 'radio');
  await driver.press('control.appModes.off', 'radio');
  await driver.press('control.off', 'switch');
  await driver.capture('control-on');

  await driver.addSampleData();
  await driver.setOptions({ privateDnsName: 'dns.example.net' });
  await driver.press('tabs.Vpn', 'tab');
  await driver.press('vpn.connect');
  await driver.capture('control-switch-prompt');
  await driver.press('switchPrompt.confirm');
  await driver.press('tabs.Control', 'tab');
  await driver.capture('control-disabled');
};
