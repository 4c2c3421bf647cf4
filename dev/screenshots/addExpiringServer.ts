import { SAMPLE_LINKS } from '../sampleLinks';
import type { Driver } from './scene';

/** Adds the first server, and returns to VPN home. */
export async function addExpiringServer(
  driver: Driver,
  remainingMinutes: number,
): Promise<void> {
  await driver.page.evaluate(
    expiryTimeMs => {
      homeport.services.system.pickDateTime = () =>
        Promise.resolve(expiryTimeMs);
    },
    Date.now() + remainingMinutes * 60_000,
  );
  await driver.press('common.add');
  await driver.enterText('import.linkField', SAMPLE_LINKS[0]!);
  await driver.press('import.continue');
  await driver.press('editor.noExpiry');
  await driver.press('common.save');
  await driver.waitForText('serverTest.testAll');
  await driver.press('common.back');
}
