import { act, screen, waitFor } from '@testing-library/react-native';

import { renderConnected, renderWithServer } from '../support/sessionFixtures';

jest.useFakeTimers();

async function renderSession(changes) {
  const app = await renderConnected();
  act(() => app.platform.nativeCore.session.update(changes));
  return app;
}

async function savePieceSize(app, text) {
  await app.press('VPN settings');
  await app.press(/Filtered networks/);
  await app.press(/Split into TLS records/, 'radio');
  await app.enterText('Piece size in bytes', text);
  await app.press('Save');
}

test('Home says that another way is being tried', async () => {
  await renderSession({ state: 'connecting', isSearching: true });

  expect(screen.getByText(/Trying another way/)).toBeOnTheScreen();
});

test('Details says what the network did and what worked', async () => {
  const app = await renderSession({
    workaround: { interferences: ['handshake_reset'], strategies: ['firefox'] },
  });

  await app.press('Details');

  expect(screen.getByText('The usual handshake was cut off')).toBeOnTheScreen();
  expect(screen.getByText('Look like Firefox')).toBeOnTheScreen();
});

test('the notice of a workaround can be dismissed', async () => {
  const app = await renderSession({
    workaround: { interferences: ['handshake_reset'], strategies: ['firefox'] },
  });
  const notice = screen.getByText(/found another/);

  // The hint about the kill switch follows with the same button.
  await app.user.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]);

  expect(notice).not.toBeOnTheScreen();
});

test('a failure names the filter that the evidence shows', async () => {
  const failure = {
    code: 'port_refused',
    stage: 'port',
    interference: 'dns_forged',
  };
  const app = await renderWithServer({ options: { failure } });

  await app.press('Connect');

  expect(await screen.findByText(/with a private address/)).toBeOnTheScreen();
});

test('a fixed strategy reaches the running session with its values', async () => {
  const app = await renderConnected();
  const startSession = jest.spyOn(app.platform.nativeCore, 'startSession');

  await savePieceSize(app, '۸ – ۱۲');

  await waitFor(() => expect(startSession).toHaveBeenCalled());
  expect(JSON.parse(startSession.mock.lastCall[0]).tunnel.strategy).toEqual({
    mode: 'tlsRecords',
    length: { min: 8, max: 12 },
    delayMs: { min: 10, max: 20 },
  });
});

test('a value outside its range is refused beside its field', async () => {
  const app = await renderWithServer();

  await savePieceSize(app, '0-5');

  expect(screen.getByText(/Enter a number from 1 to 1,000/)).toBeOnTheScreen();
  expect(app.store.getState().settings.vpn.strategy.mode).toBe('automatic');
});
