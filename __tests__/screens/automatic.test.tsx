import { act, screen, waitFor } from '@testing-library/react-native';

import { UNREACHABLE_RESOLVER } from '../../dev/fakes/probeScripts';
import { removeServer } from '../../src/lib/servers/deletions';
import { changeCatalog } from '../../src/reducers/servers/catalogThunks';
import {
  importServers,
  updateServer,
} from '../../src/reducers/servers/serverThunks';
import { selectSelectedServer } from '../../src/selectors/serverSelectors';
import { renderApp } from '../support/renderApp';
import { createConfig } from '../support/serverFixtures';
import { renderConnected, TROJAN_SERVER } from '../support/sessionFixtures';

async function renderServerList(osloFields) {
  const app = await renderApp();
  await app.dispatch(
    importServers([createConfig('Riga'), createConfig('Oslo', osloFields)]),
  );
  await app.press(/Riga/);
  return app;
}

/** Removes the selected server as a refresh does, which leaves the session alone. */
function removeSelectedServer() {
  return changeCatalog(catalog =>
    removeServer(catalog, catalog.selectedServer),
  );
}

test('Connect in the list shows the state and the server that Automatic uses', async () => {
  const app = await renderServerList();
  await app.press(/Automatic/, 'radio');

  await app.press('Connect');

  expect(await screen.findByText('Using Riga')).toBeOnTheScreen();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('VPN home says that no server of the group works', async () => {
  const app = await renderServerList();
  await app.press(/Automatic/, 'radio');
  act(() =>
    app.simulation.setOptions({ failure: { code: 'timeout', stage: 'port' } }),
  );
  await app.press('Connect');

  await app.press('Details');

  expect(
    await screen.findByText(/^No server of this group works/),
  ).toBeOnTheScreen();
});

test('the selected Automatic row stays when one server is left', async () => {
  const app = await renderServerList();
  await app.press(/Automatic/, 'radio');

  await app.dispatch(removeSelectedServer());

  expect(screen.getByRole('radio', { name: /Automatic/ })).toBeChecked();
});

test('VPN home says that Automatic will replace a removed server', async () => {
  const app = await renderServerList();
  await app.press(/Automatic/, 'radio');
  await app.press('Connect');
  await screen.findByText('Using Riga');
  await app.press('Back');

  await app.dispatch(removeSelectedServer());

  expect(screen.getByText(/Automatic finds another/)).toBeOnTheScreen();
});

test('Test all names the Tunnel DNS when only that fails', async () => {
  const app = await renderServerList({ tunnelDns: UNREACHABLE_RESOLVER });

  await app.press('Test all');

  expect(
    await screen.findByText('Tunnel DNS doesn’t answer'),
  ).toBeOnTheScreen();
});

describe('a server without encryption', () => {
  const getRow = () => screen.getByRole('radio', { name: /Oslo/ });

  test('is marked in the list', async () => {
    await renderServerList({ security: 'none' });

    expect(
      await screen.findByRole('radio', { name: /Oslo/ }),
    ).toHaveTextContent(/Not encrypted/);
  });

  test('stays unselected when the user declines', async () => {
    const app = await renderServerList({ security: 'none' });

    await app.press(/Oslo/, 'radio');
    await app.pressInDialog('Cancel');

    expect(getRow()).not.toBeChecked();
  });

  test('is reported as not applied after an edit during a session', async () => {
    const app = await renderConnected();
    const { id } = selectSelectedServer(app.store.getState());

    await app.dispatch(
      updateServer(id, { ...TROJAN_SERVER, security: 'none' }),
    );

    expect(screen.getByText(/keeps its earlier server/)).toBeOnTheScreen();
  });

  test('is marked on VPN home once the user has confirmed it', async () => {
    const app = await renderServerList({ security: 'none' });
    await app.press(/Oslo/, 'radio');
    await app.pressInDialog('Use anyway');
    await waitFor(() => expect(getRow()).toBeChecked());

    await app.press('Back');

    expect(screen.getByRole('button', { name: /Oslo/ })).toHaveTextContent(
      /Not encrypted/,
    );
  });
});
