import { act, screen } from '@testing-library/react-native';

import { createFakeSecureStore } from '../../dev/fakes/fakeStorage';
import * as badgeModule from '../../src/components/Badge';
import { renderApp } from '../support/renderApp';
import { renderConnected, renderWithServer } from '../support/sessionFixtures';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

async function reopenWithoutKey() {
  const { platform, unmount } = await renderWithServer();
  unmount();
  return renderApp({
    platform: { ...platform, secureStore: createFakeSecureStore() },
  });
}

test('a missing key is explained instead of showing an empty list', async () => {
  await reopenWithoutKey();

  expect(
    screen.getByText(/key that protects your data is missing/),
  ).toBeOnTheScreen();
});

test('erasing unreadable data starts the app afresh', async () => {
  const { press, pressInDialog } = await reopenWithoutKey();
  await press('Delete unreadable data');

  await pressInDialog('Delete');

  expect(await screen.findByText(/No servers yet/)).toBeOnTheScreen();
});

test('a rendering error offers a restart', async () => {
  const { platform, press } = await renderConnected();
  const restartApp = jest.spyOn(platform.system, 'restartApp');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(badgeModule, 'Badge').mockImplementation(() => {
    throw new Error('rendering failed');
  });
  act(() => platform.nativeCore.session.update({ state: 'reconnecting' }));

  await press('Restart');

  expect(restartApp).toHaveBeenCalledTimes(1);
});
