import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_SUBSCRIPTION_URL } from '../../dev/fakes/fakeHttp';
import { parseLink } from '../../src/lib/import/parseLink';
import { importServers } from '../../src/reducers/servers/serverThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectAllServers } from '../../src/selectors/serverSelectors';
import backup from '../fixtures/format-1/backup.json';
import { renderApp } from '../support/renderApp';
import { createLinkBody } from '../support/serverFixtures';

const OLD_LINK = 'trojan://old@oslo.example.com:8443#Oslo';
const NEW_LINK = OLD_LINK.replace('old', 'new');
const UNSUPPORTED_LINKS =
  'tuic://a@example.com:443#Bern\nsnell://a@example.com:443';

let app;
beforeEach(async () => {
  app = await renderApp();
  await app.press('Add');
});

function getPasswords() {
  return selectAllServers(app.store.getState()).map(({ password }) => password);
}

function mockResponse(data) {
  return jest
    .spyOn(app.services.http, 'get')
    .mockResolvedValue({ status: 200, headers: {}, data });
}

test('a QR code in an image opens the editor', async () => {
  await app.press(/QR code in an image/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Frankfurt');
});

test('an image without a QR code is reported', async () => {
  app.platform.camera.scanImage = async () => [];

  await app.press(/QR code in an image/);

  expect(await screen.findByText(/No QR code found/)).toBeOnTheScreen();
});

test('a backup file leads to Restore', async () => {
  await app.platform.files.shareFile('file.json', JSON.stringify(backup));

  await app.press(/Import file/);

  expect(
    await screen.findByRole('heading', { name: /Restore/ }),
  ).toBeOnTheScreen();
});

describe('with a saved server', () => {
  beforeEach(() => app.dispatch(importServers([parseLink(OLD_LINK).config])));

  async function pasteLink(link) {
    await app.platform.clipboard.setText(link);
    await app.press('Paste link');
  }

  test.each([
    ['Replace', ['new']],
    ['Keep both', ['old', 'new']],
  ])(
    'its new link and "%s" leave the passwords %j',
    async (answer, expected) => {
      await pasteLink(NEW_LINK);
      await app.press('Save');

      await app.press(answer);

      await screen.findByRole('heading', { name: 'Servers' });
      expect(getPasswords()).toEqual(expected);
    },
  );

  test('its own link is reported as saved, and adds no row', async () => {
    await pasteLink(OLD_LINK);
    await screen.findByText(/already saved as Oslo/);

    await app.press('Save');

    await screen.findByRole('heading', { name: 'Servers' });
    expect(getPasswords()).toEqual(['old']);
  });

  test('a file with its new link can replace it too', async () => {
    await app.platform.files.shareFile(
      'servers.txt',
      `${NEW_LINK}\n${createLinkBody('riga')}`,
    );
    await app.press(/Import file/);

    await app.press('Replace');

    expect(await screen.findByLabelText('Replaced, 1')).toBeOnTheScreen();
    expect(getPasswords()).toEqual(['new', 'test-password']);
  });
});

describe('a subscription', () => {
  async function openSheet() {
    await app.press(/Add subscription/);
    await app.enterText('Subscription URL', SAMPLE_SUBSCRIPTION_URL);
  }

  test('with only unsupported servers lists them', async () => {
    mockResponse(UNSUPPORTED_LINKS);
    await openSheet();

    await app.press('Add');

    expect(
      await screen.findByText(/can’t use any of the servers/),
    ).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Bern|Line 2)$/)).toHaveLength(2);
  });

  test('lists its skipped entries in its details', async () => {
    mockResponse(`${UNSUPPORTED_LINKS}\n${OLD_LINK}`);
    await app.dispatch(
      addSubscription({ url: SAMPLE_SUBSCRIPTION_URL, name: 'Family' }),
    );
    await app.press('Back');
    await app.user.press(await screen.findByText('Oslo'));

    await app.press(/^Family/);

    expect(await screen.findAllByText(/^(Bern|Line 2)$/)).toHaveLength(2);
  });

  test('is requested with its User-Agent, which can be changed', async () => {
    const sendRequest = mockResponse(`#profile-title: Family\n${OLD_LINK}`);
    await openSheet();
    await app.enterText('User-Agent (optional)', 'v2rayNG/1.9');
    await app.press('Add');
    await app.press(/^Family/);

    await app.press(/v2rayNG/);
    await app.enterText('User-Agent (optional)', 'clash.meta');
    await app.press('Save');
    await app.press('Refresh');

    await waitFor(() =>
      expect(
        sendRequest.mock.calls.map(([, { headers }]) => headers['User-Agent']),
      ).toEqual(['v2rayNG/1.9', 'clash.meta']),
    );
  });
});
