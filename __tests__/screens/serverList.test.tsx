import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { UNREACHABLE_HOST } from '../../dev/fakes/probeScripts';
import * as appTextModule from '../../src/components/AppText';
import { parseLink } from '../../src/lib/import/parseLink';
import { importServers } from '../../src/reducers/servers/serverThunks';
import {
  addTestResults,
  stopTest,
} from '../../src/reducers/serverTests/serverTestsSlice';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { selectAllServers } from '../../src/selectors/serverSelectors';
import { selectTunnelState } from '../../src/selectors/sessionSelectors';
import { renderApp } from '../support/renderApp';
import { createConfig } from '../support/serverFixtures';

async function renderServerList(
  configs = [createConfig('Riga'), createConfig('Oslo')],
) {
  const app = await renderApp();
  await app.dispatch(importServers(configs));
  await app.press(/Riga/);
  await screen.findByRole('radio', { name: /Riga/ });
  return app;
}

function getRow(name) {
  return screen.getByRole('radio', { name });
}

function waitForRowCount(expectedCount) {
  return waitFor(() =>
    expect(screen.queryAllByRole('radio').length).toBe(expectedCount),
  );
}

afterEach(() => jest.restoreAllMocks());

test('tapping a row selects its server', async () => {
  const app = await renderServerList();

  await app.press(/Oslo/, 'radio');

  await waitFor(() => expect(getRow(/Oslo/)).toBeChecked());
});

test('swipe to delete asks first, and the last deletion shows the empty prompt', async () => {
  const app = await renderServerList([createConfig('Riga')]);

  fireEvent.press(
    screen.getByTestId('swipe-delete', { includeHiddenElements: true }),
  );
  await app.pressInDialog('Delete');

  expect(
    await screen.findByText('No servers yet. Add one you own'),
  ).toBeOnTheScreen();
});

test('deleting the active server warns that the VPN disconnects', async () => {
  const app = await renderServerList();
  await app.dispatch(startSession('tunnel'));

  await app.press('Options for Riga');
  await app.press('Delete');
  await screen.findByText('The VPN is using it and will disconnect.');
  await app.pressInDialog('Delete');

  await waitFor(() =>
    expect(selectTunnelState(app.store.getState())).toBe('disconnected'),
  );
});

test('search finds a server inside a collapsed group', async () => {
  const app = await renderServerList();
  await app.press('Collapse Manual');
  await waitForRowCount(0);

  await app.enterText('Search servers', 'osl');

  await waitForRowCount(1);
  expect(getRow(/Oslo/)).toBeOnTheScreen();
});

test('Test all marks an unreachable server, and Select fastest leaves it', async () => {
  const app = await renderServerList([
    createConfig('Riga', { host: UNREACHABLE_HOST }),
    createConfig('Oslo'),
  ]);

  await app.press('Test all');
  await within(getRow(/Oslo/)).findByText(/Mbps/);
  await app.press('Select fastest');

  expect(getRow(/Riga/)).toHaveTextContent(/Unreachable/);
  await waitFor(() => expect(getRow(/Oslo/)).toBeChecked());
});

test('the offline notice of Test all ends when the network returns', async () => {
  const app = await renderServerList();
  await act(async () => app.simulation.setOptions({ isOffline: true }));
  await app.press('Test all');
  await screen.findByText('No internet connection');

  await act(async () => app.simulation.setOptions({ isOffline: false }));

  expect(screen.queryByText('No internet connection')).toBeNull();
});

describe('a running test', () => {
  let app;
  beforeEach(async () => {
    app = await renderServerList();
    jest
      .spyOn(app.simulation, 'waitFor')
      .mockReturnValue(new Promise(() => {}));
    jest.spyOn(app.platform.nativeCore, 'cancelProbe');
    await app.press('Test all');
    await screen.findByText('Testing latency: 0 of 2');
  });

  afterEach(() => app.dispatch(stopTest()));

  test('is cancelled by Stop', async () => {
    await app.press('Stop');

    await waitFor(() =>
      expect(app.store.getState().serverTests.progress).toBeNull(),
    );
    expect(app.platform.nativeCore.cancelProbe).toHaveBeenCalledTimes(1);
  });

  test('continues on VPN home after the list closes', async () => {
    await app.press('Back');

    expect(await screen.findByText('Testing latency: 0 of 2')).toBeVisible();
    expect(app.platform.nativeCore.cancelProbe).not.toHaveBeenCalled();
  });
});

test('one test result re-renders only its own row', async () => {
  const appText = jest.spyOn(appTextModule, 'AppText');
  const app = await renderServerList();
  const [riga] = selectAllServers(app.store.getState());
  await screen.findByRole('radio', { name: /Oslo/ });
  appText.mockClear();

  act(
    () =>
      void app.store.dispatch(
        addTestResults({ [riga.id]: { latencyMs: 42, speedMbps: 8 } }),
      ),
  );

  expect(appText.mock.calls.map(([props]) => props.children)).toEqual([
    'Riga',
    'Trojan',
    '42 ms',
    '8 Mbps',
  ]);
});

test('an unsupported server is marked', async () => {
  await renderServerList([
    createConfig('Riga'),
    createConfig('Oslo', {
      protocol: 'vless',
      uuid: 'id',
      flow: 'xtls-rprx-direct',
    }),
  ]);

  expect(getRow(/Oslo/)).toHaveTextContent(/Not supported/);
});

test('Share shows a QR code and hands over the link of the same server', async () => {
  const app = await renderServerList();
  const shareText = jest.spyOn(app.platform.files, 'shareText');

  await app.press('Options for Oslo');
  await app.press(/Share/);
  await screen.findByLabelText('QR code');
  await app.press('Share');

  expect(parseLink(shareText.mock.lastCall[0]).config).toMatchObject(
    createConfig('Oslo'),
  );
});

test('Share explains a link that exceeds the capacity of a QR code', async () => {
  const app = await renderServerList([
    createConfig('Riga', { password: 'p'.repeat(3000) }),
  ]);

  await app.press('Options for Riga');
  await app.press(/Share/);

  expect(
    await screen.findByText('This link is too long for a QR code.'),
  ).toBeOnTheScreen();
});

test('a speed that the data cap cut short is marked as approximate', async () => {
  const app = await renderServerList([createConfig('Riga')]);
  act(() => app.simulation.setOptions({ isMetered: true }));

  await app.press('Test all');

  expect(await screen.findByText(/^≈ .* Mbps$/)).toBeOnTheScreen();
});
