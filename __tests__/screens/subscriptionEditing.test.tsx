import { screen } from '@testing-library/react-native';

import { SAMPLE_SUBSCRIPTION_URL } from '../../dev/fakes/fakeHttp';
import { refreshSubscription } from '../../src/reducers/subscriptions/refreshThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectSelectedServer } from '../../src/selectors/serverSelectors';
import { renderApp } from '../support/renderApp';
import { createLinkBody } from '../support/serverFixtures';

const OTHER_URL = 'https://other.example.com/sub';
const HEADERS = {
  announce: 'Maintenance on Friday',
  'support-url': 'https://example.com/help',
  'subscription-userinfo': `download=${1.5 * 2 ** 30}; total=${100 * 2 ** 30}`,
};

let app;
let sendRequest;

function respondWith(data) {
  sendRequest.mockResolvedValue({ status: 200, headers: HEADERS, data });
}

async function deleteOslo() {
  await app.press('Options for oslo');
  await app.press('Delete');
  await app.pressInDialog('Delete');
  await screen.findByText('Deleted oslo');
}

async function openEditSheet() {
  await app.press(/^Plan/);
  await app.press('Edit subscription');
}

beforeEach(async () => {
  app = await renderApp();
  sendRequest = jest.spyOn(app.services.http, 'get');
  respondWith(createLinkBody('oslo'));
  await app.dispatch(
    addSubscription({ url: SAMPLE_SUBSCRIPTION_URL, name: 'Plan' }),
  );
  await app.press(/oslo/);
});

test('Undo brings back a deleted server', async () => {
  await deleteOslo();

  await app.press('Undo');

  expect(await screen.findByRole('radio', { name: /oslo/ })).toBeChecked();
});

test('Undo brings back a deleted subscription', async () => {
  await app.press(/^Plan/);
  await app.press('Delete');
  await app.pressInDialog('Delete');

  await app.press('Undo');

  expect(await screen.findByRole('radio', { name: /oslo/ })).toBeChecked();
});

test('the subscription restores its deleted servers', async () => {
  await deleteOslo();
  await app.press(/^Plan/);

  await app.press(/Restore deleted servers/);

  expect(await screen.findByLabelText('Servers, 1')).toBeOnTheScreen();
});

test("the editor resets a server to the provider's version", async () => {
  await app.press('Options for oslo');
  await app.press('Edit');
  await app.enterText(/^Name/, 'Home');
  await app.press('Save');
  await app.press('Options for Home');
  await app.press('Edit');

  await app.press('Reset');
  await app.pressInDialog('Reset');

  expect(await screen.findByRole('radio', { name: /oslo/ })).toBeOnTheScreen();
});

test('Save keeps a password that a refresh changed while the editor was open', async () => {
  const getServer = () => selectSelectedServer(app.store.getState());
  await app.press('Options for oslo');
  await app.press('Edit');
  await app.enterText(/^Name/, 'Home');
  respondWith('trojan://rotated@oslo.example.com#oslo');
  await app.dispatch(refreshSubscription(getServer().subscriptionId));

  await app.press('Save');

  await screen.findByRole('radio', { name: /Home/ });
  expect(getServer().password).toBe('rotated');
});

test('a subscription is renamed without a request', async () => {
  await openEditSheet();
  await app.enterText('Name (optional)', 'Family');

  await app.press('Save');

  await screen.findByRole('heading', { name: 'Family' });
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('a new URL replaces the servers', async () => {
  respondWith(createLinkBody('bern', 'riga'));
  await openEditSheet();
  await app.enterText('Subscription URL', OTHER_URL);

  await app.press('Save');

  await screen.findByLabelText('Servers, 2');
  expect(sendRequest.mock.lastCall[0]).toBe(OTHER_URL);
});

test('the URL of another subscription is refused beside its field', async () => {
  await app.dispatch(addSubscription({ url: OTHER_URL, name: 'Work' }));
  await openEditSheet();
  await app.enterText('Subscription URL', OTHER_URL);

  await app.press('Save');

  expect(
    await screen.findByText(/^Work already uses this link/),
  ).toBeOnTheScreen();
});

test("the subscription shows the provider's quota number and announcement", async () => {
  await app.press(/Maintenance on Friday/);

  await screen.findByText('1.5 GB of 100 GB used');
  expect(screen.getByText('Maintenance on Friday')).toBeOnTheScreen();
});

test("Contact support opens the provider's link", async () => {
  const openUrl = jest.spyOn(app.services.system, 'openUrl');
  await app.press(/^Plan/);

  await app.press(/Contact support/, 'link');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/help');
});
