import { commitCatalog } from '../../src/reducers/servers/catalogThunks';
import { confirmUnencrypted } from '../../src/reducers/servers/confirmationThunks';
import {
  selectAutomatic,
  selectServer,
} from '../../src/reducers/servers/selectionThunks';
import {
  addServer,
  updateServer,
} from '../../src/reducers/servers/serverThunks';
import { trustGroup } from '../../src/reducers/servers/trustThunks';
import { testServers } from '../../src/reducers/serverTests/serverTestThunks';
import { getProfile } from '../../src/reducers/session/profileThunks';
import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { refreshSubscription } from '../../src/reducers/subscriptions/refreshThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import {
  selectAllServers,
  selectSelectedServer,
} from '../../src/selectors/serverSelectors';
import {
  createConfig,
  createLinkBody,
  getNames,
  setUpProvider,
} from '../support/serverFixtures';
import { startStore } from '../support/startStore';

const UNENCRYPTED_LINK =
  'trojan://test-password@oslo.example.com:443?security=none#oslo';
const provider = setUpProvider();

let app;
beforeEach(async () => {
  app = await startStore();
});

async function subscribe(body) {
  provider.respondWith(body);
  await app.dispatch(addSubscription({ url: provider.url, name: '' }));
  return app.select(selectAllServers);
}

async function getTunnelProfile({ dispatch } = app) {
  return (await dispatch(getProfile())).tunnel;
}

async function getProfileNames(source) {
  const { server, failoverServers } = await getTunnelProfile(source);
  return getNames([server, ...failoverServers]);
}

describe('Automatic', () => {
  test('is selected with the first subscription', async () => {
    await subscribe(createLinkBody('oslo', 'riga'));

    expect((await getTunnelProfile()).isAutomatic).toBe(true);
  });

  test('covers a group of 60 servers after a restart', async () => {
    const names = Array.from({ length: 60 }, (_, index) => `node${index}`);
    await subscribe(createLinkBody(...names));

    const restarted = await startStore({ storage: app.storage });

    expect(await getProfileNames(restarted)).toEqual(names);
  });

  test('lists the best known server first and a failed one last', async () => {
    const [oslo, , bern] = await subscribe(
      createLinkBody('oslo', 'riga', 'bern'),
    );
    const measurements = {
      [oslo.id]: { failureCode: 'timeout' },
      [bern.id]: { latencyMs: 40 },
    };

    await app.dispatch(commitCatalog({ measurements }));

    expect(await getProfileNames()).toEqual(['bern', 'riga', 'oslo']);
  });

  test('ends when a server is chosen by hand', async () => {
    const [oslo] = await subscribe(createLinkBody('oslo', 'riga'));

    await app.dispatch(selectServer(oslo.id));

    expect(await getProfileNames()).toEqual(['oslo']);
  });

  test('can be selected for the Manual group', async () => {
    await app.dispatch(addServer(createConfig('Oslo')));
    await app.dispatch(addServer(createConfig('Riga')));

    await app.dispatch(selectAutomatic('manual'));

    expect(await getProfileNames()).toEqual(['Riga', 'Oslo']);
  });

  test('outlives a refresh that replaces every server', async () => {
    const [{ subscriptionId }] = await subscribe(
      createLinkBody('oslo', 'riga'),
    );
    provider.respondWith(
      createLinkBody('bern', 'rome').replaceAll('443', '8443'),
    );

    await app.dispatch(refreshSubscription(subscriptionId));

    expect(await getProfileNames()).toEqual(['bern', 'rome']);
  });
});

describe('trustGroup', () => {
  async function trustServersThatShow(code) {
    const body = createLinkBody('oslo', 'riga').replaceAll(
      '#',
      '?allowInsecure=1#',
    );
    const [{ subscriptionId }] = await subscribe(body);
    jest
      .spyOn(app.services.probes, 'runProbe')
      .mockImplementation(async (_kind, { servers }, { onSample }) =>
        servers.forEach(({ id, name }) =>
          onSample({
            serverId: id,
            latencyMs: null,
            failure: {
              code,
              fingerprint: { kind: 'certificate', pin: `${name}-pin` },
            },
          }),
        ),
      );
    await app.dispatch(trustGroup(subscriptionId));
    return app
      .select(selectAllServers)
      .map(server => server.confirmedCertificateSha256);
  }

  test('pins the certificate that each server shows', async () => {
    expect(await trustServersThatShow('fingerprint_unconfirmed')).toEqual([
      'oslo-pin',
      'riga-pin',
    ]);
  });

  test('uses the connection strategy of the settings', async () => {
    const strategy = {
      ...app.select(state => state.settings.vpn.strategy),
      mode: 'off',
    };
    await app.dispatch(updateSettings('vpn', { strategy }));

    await trustServersThatShow('fingerprint_unconfirmed');

    const [, request] = app.services.probes.runProbe.mock.lastCall;
    expect(request.strategy).toEqual(strategy);
  });

  test('does not pin a changed fingerprint', async () => {
    expect(await trustServersThatShow('fingerprint_changed')).toEqual([
      undefined,
      undefined,
    ]);
  });
});

describe('an unconfirmed server without encryption', () => {
  const config = createConfig('Oslo', { security: 'none' });

  test('is not selected when it is added', async () => {
    await app.dispatch(addServer(config));

    expect(app.select(selectSelectedServer)).toBeNull();
  });

  test('takes no part in Automatic', async () => {
    await subscribe(`${UNENCRYPTED_LINK}\n${createLinkBody('riga', 'bern')}`);

    expect(await getProfileNames()).toEqual(['riga', 'bern']);
  });

  test('is not tested', async () => {
    const server = await app.dispatch(addServer(config));
    const runProbe = jest.spyOn(app.services.probes, 'runProbe');

    await app.dispatch(testServers([server]));

    expect(JSON.stringify(runProbe.mock.calls)).not.toContain(config.password);
  });

  test('stays out of the profile after an edit removed its TLS', async () => {
    const server = await app.dispatch(addServer(createConfig('Oslo')));

    await app.dispatch(updateServer(server.id, config));

    expect(await getTunnelProfile()).toBeNull();
  });
});

test('the confirmation of an unencrypted server outlives a refresh', async () => {
  const [oslo] = await subscribe(
    `${UNENCRYPTED_LINK}\n${createLinkBody('riga')}`,
  );
  await app.dispatch(confirmUnencrypted(oslo.id));

  await app.dispatch(refreshSubscription(oslo.subscriptionId));

  expect(await getProfileNames()).toContain('oslo');
});
