import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { createSimulation } from '../../dev/fakes/simulation';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

async function chooseLanguage(name) {
  const app = await renderApp();
  await app.press(/About/, 'tab');
  await app.press(/Language/);
  await app.press(name, 'radio');
  return app;
}

async function saveBackendAddress(address, options) {
  const backend = createFakeBackend(createSimulation(options));
  const app = await renderApp({ options, services: { backend } });
  await app.press(/About/, 'tab');
  await app.press(/App server/);
  await app.enterText('Address of your own app server', address);
  await app.press('Save');
  return app;
}

test('the app starts in the language of the phone, and loads no other', async () => {
  const { platform, unmount } = await renderApp();
  unmount();
  platform.system.getLanguageTags = () => ['de-AT'];

  const { services } = await renderApp({ platform });

  expect(screen.getByRole('button', { name: 'Verbinden' })).toBeOnTheScreen();
  expect(Object.keys(services.i18n.store.data)).toEqual(['de']);
});

test('a chosen language survives a restart', async () => {
  const { platform, unmount } = await chooseLanguage('Deutsch');
  await screen.findByText('Sprache');
  unmount();

  await renderApp({ platform });

  expect(screen.getByRole('button', { name: 'Verbinden' })).toBeOnTheScreen();
});

test('a chosen language reaches the notification, tile and widget', async () => {
  const { platform } = await chooseLanguage('Deutsch');

  await waitFor(() =>
    expect(platform.nativeCore.getStartProfile().text.connected).toBe(
      'Verbunden',
    ),
  );
});

test('a right-to-left language restarts the app after a confirmation', async () => {
  const { platform, pressInDialog } = await chooseLanguage('فارسی');
  const setRightToLeft = jest.spyOn(platform.system, 'setRightToLeft');
  const restartApp = jest.spyOn(platform.system, 'restartApp');

  await pressInDialog('Restart');

  await waitFor(() => expect(restartApp).toHaveBeenCalled());
  expect(setRightToLeft).toHaveBeenLastCalledWith(true);
});

test('a backend that answers is saved', async () => {
  await saveBackendAddress('api.example.com/');

  expect(await screen.findByText('https://api.example.com')).toBeOnTheScreen();
});

test('a backend that refuses is not saved', async () => {
  const { store } = await saveBackendAddress('api.example.com', {
    backendMode: 'refused',
  });

  expect(await screen.findByText(/No Homeport app server/)).toBeOnTheScreen();
  expect(store.getState().settings.preferences.backendUrl).toBeNull();
});

test('offline, the backend address is not named as the cause', async () => {
  await saveBackendAddress('api.example.com', { isOffline: true });

  expect(
    await screen.findByText(/^No internet connection, so/),
  ).toBeOnTheScreen();
});

test.each([
  ['https://api.example.com:99999', 'The port must be from 1 to 65535'],
  ['https://api..example.com', 'This isn’t a valid hostname or IP address'],
  ['https://api.example.com/?a=1', /^Enter only the address/],
  ['http://api.example.com', 'Enter an address that starts with https://'],
])(
  'the backend address %s is refused with its cause',
  async (address, expectedText) => {
    await saveBackendAddress(address);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
