import { act, screen, waitFor } from '@testing-library/react-native';

import {
  UNREACHABLE_HOST,
  UNREACHABLE_RESOLVER,
} from '../../dev/fakes/probeScripts';
import { selectAllServers } from '../../src/selectors/serverSelectors';
import { renderWithServer } from '../support/sessionFixtures';

jest.useFakeTimers();

async function saveTunnelDns(text, server = {}) {
  const { press, enterText, store } = await renderWithServer({ server });
  await press('VPN settings');
  await press(/Tunnel DNS/);
  await enterText('IP addresses or a DoH URL', text);
  await press('Save');
  return { press, getSaved: () => store.getState().settings.vpn.tunnelDns };
}

test('a resolver that answers through the server is saved', async () => {
  const { getSaved } = await saveTunnelDns('192.0.2.53');

  await waitFor(() => expect(getSaved()).toBe('192.0.2.53'));
});

test('an address that cannot be a server is refused', async () => {
  const { getSaved } = await saveTunnelDns('0.0.0.0');

  expect(await screen.findByText(/can’t be a DNS server/)).toBeOnTheScreen();
  expect(getSaved()).toBe('');
});

test('the silent entry of a list is named', async () => {
  const { getSaved } = await saveTunnelDns(
    `192.0.2.53, ${UNREACHABLE_RESOLVER}`,
  );

  expect(
    await screen.findByText(/192.0.2.66.* didn’t answer/),
  ).toBeOnTheScreen();
  expect(getSaved()).toBe('');
});

test('a second Save keeps a resolver that could not be checked', async () => {
  const { press, getSaved } = await saveTunnelDns('192.0.2.53', {
    host: UNREACHABLE_HOST,
  });
  await screen.findByText(/can’t be checked/);

  await press('Save');

  await waitFor(() => expect(getSaved()).toBe('192.0.2.53'));
});

describe('the Tunnel DNS of one server', () => {
  async function enterServerDns(text, server = {}) {
    const app = await renderWithServer({ server });
    await app.press(/Oslo|Choose a server/);
    await app.press('Options for Oslo');
    await app.press('Edit');
    await app.press('Advanced');
    await app.enterText('Tunnel DNS', text);
    const getSaved = () => selectAllServers(app.store.getState())[0].tunnelDns;
    return { ...app, getSaved };
  }

  test('is saved when it answers', async () => {
    const { press, getSaved } = await enterServerDns('192.0.2.53');

    await press('Save');

    await waitFor(() => expect(getSaved()).toBe('192.0.2.53'));
  });

  test('needs a second Save when it does not answer', async () => {
    const { press, getSaved } = await enterServerDns(UNREACHABLE_RESOLVER);

    await press('Save');
    await screen.findByText(/192.0.2.66.* didn’t answer/);
    expect(getSaved()).toBeUndefined();
    await press('Save');

    await waitFor(() => expect(getSaved()).toBe(UNREACHABLE_RESOLVER));
  });

  test('is not saved when it was corrected during the check', async () => {
    const app = await enterServerDns('192.0.2.53');
    let endProbe;
    jest
      .spyOn(app.services.probes, 'runProbe')
      .mockReturnValue(new Promise(resolve => (endProbe = resolve)));
    await app.press('Save');

    await app.enterText('Tunnel DNS', '192.0.2.54');
    await act(async () => endProbe());

    expect(app.getSaved()).toBeUndefined();
  });

  test('is not checked through an unconfirmed server without encryption', async () => {
    const app = await enterServerDns('192.0.2.53', { security: 'none' });
    const runProbe = jest.spyOn(app.services.probes, 'runProbe');

    await app.press('Save');

    await waitFor(() => expect(app.getSaved()).toBe('192.0.2.53'));
    expect(runProbe).not.toHaveBeenCalled();
  });
});
