import { SAMPLE_SUBSCRIPTION_URL } from '../fakes/fakeHttp';
import type { Driver } from './scene';

/** Adds a subscription of `links` from an empty VPN home, and ends on the list. */
export async function subscribeToLinks(
  driver: Driver,
  links: string[],
): Promise<void> {
  await driver.page.evaluate(
    data =>
      homeport.services.http.interceptors.response.use(response => ({
        ...response,
        data,
      })),
    links.join('\n'),
  );
  await driver.press('common.add');
  await driver.pressText(await driver.translate('subscription.add'));
  await driver.enterText('subscription.url', SAMPLE_SUBSCRIPTION_URL);
  await driver.press('common.add');
}
