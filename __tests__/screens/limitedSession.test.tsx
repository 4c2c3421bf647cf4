import { act, screen } from '@testing-library/react-native';

import { startSession } from '../../src/reducers/session/sessionThunks';
import { renderApp } from '../support/renderApp';
import { renderWithServer } from '../support/sessionFixtures';

jest.useFakeTimers();

async function connectWithFailure(failure) {
  const app = await renderWithServer({ options: { failure } });
  await app.press('Connect');
  return app;
}

test.each([
  ['server_offline', /internet can’t be reached through this server/],
  ['tunnel_dns_failed', /Tunnel DNS doesn’t answer/],
])('%s is a limited connection with its cause', async (code, cause) => {
  await connectWithFailure({ code, stage: 'traffic' });

  expect(await screen.findByText(cause)).toBeOnTheScreen();
  expect(screen.getByText('Connected, limited')).toBeOnTheScreen();
  expect(screen.queryByText(/Traffic is blocked/)).toBeNull();
});

test('a failed first attempt reads Connecting and says that traffic is blocked', async () => {
  await connectWithFailure({ code: 'timeout', stage: 'port' });

  expect(await screen.findByText(/Traffic is blocked while/)).toBeOnTheScreen();
  expect(screen.getByText('Connecting')).toBeOnTheScreen();
});

test('Retry connects once a changed fingerprint is back to the known one', async () => {
  const { press, pressInDialog, simulation } = await connectWithFailure({
    code: 'fingerprint_changed',
    fingerprint: { kind: 'hostKey', pin: 'a', observed: 'a', expected: 'b' },
  });
  await pressInDialog('Cancel');
  act(() => simulation.setOptions({ failure: null }));

  await press('Retry');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('Control claims no internet access while its resolver fails', async () => {
  const { platform, dispatch, press } = await renderApp();
  await press(/Control/, 'tab');
  await dispatch(startSession('control'));

  act(() =>
    platform.nativeCore.session.update({
      failure: { code: 'resolver_failed', stage: 'traffic' },
    }),
  );

  expect(screen.getByText(/DNS provider doesn’t answer/)).toBeOnTheScreen();
  expect(screen.queryByText('Every app has internet access')).toBeNull();
});
