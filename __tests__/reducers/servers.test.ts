import { SAMPLE_SUBSCRIPTION_URL } from '../../dev/fakes/fakeHttp';
import { commitCatalog } from '../../src/reducers/servers/catalogThunks';
import { confirmFingerprint } from '../../src/reducers/servers/confirmationThunks';
import { selectServer } from '../../src/reducers/servers/selectionThunks';
import {
  addServer,
  deleteServer,
  importServers,
  loadServers,
  updateServer,
} from '../../src/reducers/servers/serverThunks';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { eraseUnreadableData } from '../../src/reducers/startup/startupThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectFailoverServers } from '../../src/selectors/groupSelectors';
import {
  selectAllServers,
  selectCatalog,
  selectSelectedServer,
  selectStoredMeasurements,
} from '../../src/selectors/serverSelectors';
import {
  selectSession,
  selectTunnelState,
} from '../../src/selectors/sessionSelectors';
import {
  createConfig,
  createConfigs,
  getNames,
} from '../support/serverFixtures';
import {
  createStorage,
  readStoredState,
  startStore,
} from '../support/startStore';

const HOST_KEY = { kind: 'hostKey', pin: 'ssh-ed25519 AAAAfake' };

let app;
let oslo;
beforeEach(async () => {
  app = await startStore();
  oslo = await app.dispatch(addServer(createConfig('Oslo')));
});

function addSampleSubscription() {
  return app.dispatch(
    addSubscription({ url: SAMPLE_SUBSCRIPTION_URL, name: '' }),
  );
}

describe('adding', () => {
  test('addServer selects the new server', async () => {
    const riga = await app.dispatch(addServer(createConfig('Riga')));

    expect((await readStoredState(app.storage)).catalog).toMatchObject({
      selectedServer: riga,
      groups: { manual: [oslo, riga] },
    });
  });

  test('addServer keeps the selection of a running tunnel', async () => {
    await app.dispatch(startSession('tunnel'));

    await app.dispatch(addServer(createConfig('Riga')));

    expect(app.select(selectSelectedServer)).toEqual(oslo);
  });

  test('concurrent additions before the list has loaded lose no server', async () => {
    const { dispatch } = await startStore({ storage: app.storage });

    await Promise.all(
      ['Riga', 'Bern'].map(name => dispatch(addServer(createConfig(name)))),
    );

    const { catalog } = await readStoredState(app.storage);
    expect(getNames(catalog.groups.manual)).toEqual(['Oslo', 'Riga', 'Bern']);
  });

  test('importServers counts servers that are already present', async () => {
    const counts = await app.dispatch(
      importServers([createConfig('Oslo'), createConfig('Riga')]),
    );

    expect(counts).toEqual({ addedCount: 1, duplicateCount: 1 });
    expect(getNames(app.select(selectAllServers))).toEqual(['Oslo', 'Riga']);
  });
});

describe('editing', () => {
  test.each([
    [{ host: 'other.example.com' }, undefined],
    [{ port: 8443 }, undefined],
    [{ password: 'other-password' }, HOST_KEY.pin],
  ])(
    'after the edit %j the confirmed fingerprint is %s',
    async (changes, expectedPin) => {
      await app.dispatch(confirmFingerprint(oslo.id, HOST_KEY));

      await app.dispatch(
        updateServer(oslo.id, {
          ...app.select(selectSelectedServer),
          ...changes,
        }),
      );

      expect(app.select(selectSelectedServer).confirmedHostKey).toBe(
        expectedPin,
      );
    },
  );

  test('updateServer removes the fields that its input omits', async () => {
    await app.dispatch(
      updateServer(
        oslo.id,
        createConfig('Oslo', {
          sni: 'a.example.com',
          expiresAt: '2030-01-01T00:00:00.000Z',
        }),
      ),
    );

    await app.dispatch(updateServer(oslo.id, createConfig('Oslo')));

    expect(app.select(selectAllServers)).toEqual([oslo]);
  });

  test.each([
    [{ name: 'Renamed' }, { latencyMs: 20 }],
    [{ port: 8443 }, undefined],
  ])('after the edit %j the measurement is %j', async (changes, expected) => {
    await app.dispatch(
      commitCatalog({ measurements: { [oslo.id]: { latencyMs: 20 } } }),
    );

    await app.dispatch(updateServer(oslo.id, createConfig('Oslo', changes)));

    expect(app.select(selectStoredMeasurements)[oslo.id]).toEqual(expected);
  });
});

describe('with a running tunnel', () => {
  let riga;
  let startSessionSpy;
  beforeEach(async () => {
    await app.dispatch(startSession('tunnel'));
    riga = await app.dispatch(addServer(createConfig('Riga')));
    startSessionSpy = jest.spyOn(app.services.nativeCore, 'startSession');
  });

  test('selectServer switches the session', async () => {
    await app.dispatch(selectServer(riga.id));

    expect(app.select(selectSession).activeServerId).toBe(riga.id);
  });

  test('editing the active server applies the change', async () => {
    await app.dispatch(
      updateServer(oslo.id, createConfig('Oslo', { port: 8443 })),
    );

    expect(
      JSON.parse(startSessionSpy.mock.lastCall[0]).tunnel.server.port,
    ).toBe(8443);
  });

  test('editing and deleting another server leave the session alone', async () => {
    await app.dispatch(
      updateServer(riga.id, createConfig('Riga', { port: 8443 })),
    );
    await app.dispatch(deleteServer(riga.id));

    expect(startSessionSpy).not.toHaveBeenCalled();
    expect(app.select(selectSession).activeServerId).toBe(oslo.id);
  });

  test('deleting the active server disconnects and clears the start profile', async () => {
    await app.dispatch(deleteServer(oslo.id));

    expect(app.select(selectTunnelState)).toBe('disconnected');
    expect(app.services.nativeCore.getStartProfile().tunnel).toBeNull();
  });
});

describe('failover candidates', () => {
  test('are all other servers of the same group, best first', async () => {
    await app.dispatch(importServers(createConfigs(12)));
    await addSampleSubscription();
    const measurements = Object.fromEntries(
      app
        .select(selectAllServers)
        .map(({ id }, index) => [id, { latencyMs: 100 - index }]),
    );
    await app.dispatch(commitCatalog({ measurements }));

    expect(getNames(app.select(selectFailoverServers))).toEqual(
      getNames(createConfigs(12)).reverse(),
    );
  });

  test.each([
    [{ protocol: 'ssh', security: 'none', user: 'sam' }, []],
    [
      {
        protocol: 'ssh',
        security: 'none',
        user: 'sam',
        hostKeys: HOST_KEY.pin,
      },
      ['Riga'],
    ],
    [{ allowInsecure: true }, ['Riga']],
    [{ security: 'none' }, []],
    [
      { allowInsecure: true, pinnedCertificateSha256: 'ab'.repeat(32) },
      ['Riga'],
    ],
    [{ protocol: 'vless', uuid: 'id', flow: 'xtls-rprx-direct' }, []],
  ])('with a server of %j are %j', async (fields, expectedNames) => {
    await app.dispatch(importServers([createConfig('Riga', fields)]));

    expect(getNames(app.select(selectFailoverServers))).toEqual(expectedNames);
  });
});

describe('storage', () => {
  function corruptDocument(name) {
    const { entries } = app.storage;
    entries.set(
      JSON.parse(entries.get('homeport.index')).documents[name][0],
      'AAAA',
    );
  }

  test('start does not read the server list', async () => {
    corruptDocument('servers.manual');

    const restarted = await startStore({ storage: app.storage });

    expect(restarted.select(state => state.startup)).toBe('ready');
    expect(restarted.select(selectSelectedServer)).toEqual(oslo);
  });

  test('each change writes only its own documents, in one call', async () => {
    await addSampleSubscription();
    const writeDocuments = jest.spyOn(app.services.documents, 'writeDocuments');

    await app.dispatch(updateServer(oslo.id, createConfig('Renamed')));
    await app.dispatch(selectServer(app.select(selectAllServers)[1].id));

    expect(
      writeDocuments.mock.calls.map(([documents]) => Object.keys(documents)),
    ).toEqual([['selectedServer', 'servers.manual'], ['selectedServer']]);
  });

  test('a failed write changes nothing', async () => {
    const expectedCatalog = app.select(selectCatalog);
    jest
      .spyOn(app.services.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('disk full'));

    await expect(app.dispatch(deleteServer(oslo.id))).rejects.toMatchObject({
      code: 'write_failed',
    });

    expect(app.select(selectCatalog)).toBe(expectedCatalog);
    expect((await readStoredState(app.storage)).catalog).toEqual(
      expectedCatalog,
    );
  });

  test('nothing is written while the list is unreadable', async () => {
    corruptDocument('servers.manual');
    const restarted = await startStore({ storage: createStorage(app.storage) });

    await expect(
      restarted.dispatch(addServer(createConfig('Riga'))),
    ).rejects.toMatchObject({ code: 'corrupt_data' });

    expect(restarted.storage).toEqual(app.storage);
  });

  test.each([
    ['subscriptions', 11],
    ['servers.manual', 1],
  ])(
    'after the unreadable %s is erased, Manual holds the %i readable servers',
    async (name, expectedCount) => {
      await addSampleSubscription();
      corruptDocument(name);
      const { dispatch } = await startStore({ storage: app.storage });
      await dispatch(loadServers());

      await dispatch(eraseUnreadableData());
      await dispatch(loadServers());

      expect(
        (await readStoredState(app.storage)).catalog.groups.manual,
      ).toHaveLength(expectedCount);
    },
  );

  test('the stored bytes hold no host, credential or subscription URL', async () => {
    await app.dispatch(
      addServer(
        createConfig('Home', {
          protocol: 'ssh',
          privateKey: 'private-key-material',
        }),
      ),
    );
    await addSampleSubscription();
    const secrets = app
      .select(selectAllServers)
      .flatMap(({ host, password, uuid, privateKey }) => [
        host,
        password,
        uuid,
        privateKey,
      ]);

    const storedText = [...app.storage.entries]
      .flatMap(([key, value]) => [
        key,
        value,
        Buffer.from(value, 'base64').toString('latin1'),
      ])
      .join();

    const exposedSecrets = [
      ...secrets,
      SAMPLE_SUBSCRIPTION_URL,
      ...app.storage.secrets.values(),
    ].filter(secret => secret && storedText.includes(secret));
    expect(exposedSecrets).toEqual([]);
  });
});
