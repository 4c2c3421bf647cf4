import { screen } from '@testing-library/react-native';

import { stopSession } from '../../src/reducers/session/sessionThunks';
import { renderConnected } from '../support/sessionFixtures';

const SUCCESS_TEXT = 'The site loads by this route.';

async function checkSite() {
  const app = await renderConnected();
  await app.press('VPN settings');
  await app.press(/^Routing rules/);
  await app.press(/^Check a site/);
  await app.enterText('Site or address', 'example.com');
  await app.press('Check');
  await screen.findByText(SUCCESS_TEXT);
  return app;
}

test('typing another site clears the result', async () => {
  const app = await checkSite();

  await app.enterText('Site or address', 'example.org');

  expect(screen.queryByText(SUCCESS_TEXT)).toBeNull();
});

test('correcting an invalid site clears its error', async () => {
  const app = await checkSite();
  await app.enterText('Site or address', 'example..org');
  await app.press('Check');
  await screen.findByText(/^Enter a site such as/);

  await app.enterText('Site or address', 'example.org');

  expect(screen.queryByText(/^Enter a site such as/)).toBeNull();
});

test('a disconnect marks the result as outdated', async () => {
  const app = await checkSite();

  await app.dispatch(stopSession());

  expect(
    screen.getByText(app.services.i18n.t('tools.outdated')),
  ).toBeOnTheScreen();
});
