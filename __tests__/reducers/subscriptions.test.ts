import { commitCatalog } from '../../src/reducers/servers/catalogThunks';
import { confirmFingerprint } from '../../src/reducers/servers/confirmationThunks';
import { startSession } from '../../src/reducers/session/sessionThunks';
import {
  refreshDueSubscriptions,
  refreshSubscription,
} from '../../src/reducers/subscriptions/refreshThunks';
import {
  addSubscription,
  deleteSubscription,
} from '../../src/reducers/subscriptions/subscriptionThunks';
import {
  selectAllServers,
  selectSelectedServer,
} from '../../src/selectors/serverSelectors';
import {
  selectSession,
  selectTunnelState,
} from '../../src/selectors/sessionSelectors';
import { selectSubscriptions } from '../../src/selectors/subscriptionSelectors';
import {
  createLinkBody,
  getNames,
  setUpProvider,
} from '../support/serverFixtures';
import {
  readStatesAfterEachWrite,
  readStoredState,
  startStore,
} from '../support/startStore';

const EMPTY_CATALOG = { selectedServer: null, groups: {}, subscriptions: [] };
const provider = setUpProvider();

let app;
beforeEach(async () => {
  app = await startStore();
});
afterEach(() => jest.restoreAllMocks());

/** Resolves to the id of the new subscription. */
async function addProvider() {
  await app.dispatch(addSubscription({ url: provider.url, name: 'Plan' }));
  return app.select(selectSubscriptions)[0]?.id;
}

describe('adding', () => {
  test('stores the servers and selects the first', async () => {
    const subscriptionId = await addProvider();

    const { catalog } = await readStoredState(app.storage);
    expect(getNames(catalog.groups[subscriptionId])).toEqual(['oslo', 'riga']);
    expect(catalog.selectedServer.name).toBe('oslo');
  });

  test("servers inherit the plan's expiry", async () => {
    provider.respondWith(createLinkBody('oslo'), {
      'subscription-userinfo': 'expire=1893456000',
    });

    await addProvider();

    expect(app.select(selectSelectedServer).expiresAt).toBe(
      '2030-01-01T00:00:00.000Z',
    );
  });

  test('a URL that is already stored creates no second subscription', async () => {
    await addProvider();
    await addProvider();

    expect(getNames(app.select(selectAllServers))).toEqual(['oslo', 'riga']);
  });

  test('a failed request stores nothing', async () => {
    provider.respondWith('', {}, 500);

    await addProvider();

    expect(app.storage.entries.size).toBe(0);
  });

  test('an aborted request stores nothing', async () => {
    const controller = new AbortController();

    await app.dispatch(
      addSubscription(
        { url: provider.url, name: '' },
        { signal: controller.signal, onProgress: () => controller.abort() },
      ),
    );

    expect(app.storage.entries.size).toBe(0);
  });
});

describe('refreshing', () => {
  let subscriptionId;
  beforeEach(async () => {
    subscriptionId = await addProvider();
  });

  test('keeps the selection, fingerprint and measurement of a matched server', async () => {
    const { id } = app.select(selectSelectedServer);
    await app.dispatch(
      confirmFingerprint(id, { kind: 'certificate', pin: 'ab12' }),
    );
    await app.dispatch(
      commitCatalog({ measurements: { [id]: { latencyMs: 20 } } }),
    );
    provider.respondWith('trojan://rotated-password@oslo.example.com#oslo');

    await app.dispatch(refreshSubscription(subscriptionId));

    expect(await readStoredState(app.storage)).toMatchObject({
      catalog: {
        selectedServer: {
          id,
          password: 'rotated-password',
          confirmedCertificateSha256: 'ab12',
        },
      },
      measurements: { [id]: { latencyMs: 20 } },
    });
  });

  test('sends the same x-hwid as the first request', async () => {
    await app.dispatch(refreshSubscription(subscriptionId));

    const [firstId, secondId] = provider.requests.map(
      ({ headers }) => headers['x-hwid'],
    );
    expect(firstId).toMatch(/^[A-Za-z0-9=-]{10,64}$/);
    expect(secondId).toBe(firstId);
  });

  test.each([
    ['changes', 'trojan://rotated-password@oslo.example.com#oslo'],
    ['removes', createLinkBody('riga')],
  ])(
    'leaves the session running when it %s the active server',
    async (_verb, body) => {
      const { id } = app.select(selectSelectedServer);
      await app.dispatch(startSession('tunnel'));
      const startSessionSpy = jest.spyOn(
        app.services.nativeCore,
        'startSession',
      );
      provider.respondWith(body);

      await app.dispatch(refreshSubscription(subscriptionId));

      expect(startSessionSpy).not.toHaveBeenCalled();
      expect(app.select(selectSession).activeServerId).toBe(id);
    },
  );

  test.each([
    ['http_status', '', 503],
    ['empty_subscription', '', 200],
    ['not_a_subscription', '<html></html>', 200],
  ])('keeps the servers and records %s', async (code, body, status) => {
    const expectedServers = app.select(selectAllServers);
    provider.respondWith(body, {}, status);

    await app.dispatch(refreshSubscription(subscriptionId));

    const { catalog } = await readStoredState(app.storage);
    expect(catalog.groups[subscriptionId]).toEqual(expectedServers);
    expect(catalog.subscriptions[0].failure.code).toBe(code);
  });

  test('does not bring back a subscription that was deleted meanwhile', async () => {
    provider.handleRequest = async (_request, response) => {
      await app.dispatch(deleteSubscription(subscriptionId));
      response.end(createLinkBody('oslo'));
    };

    await app.dispatch(refreshSubscription(subscriptionId));

    expect((await readStoredState(app.storage)).catalog).toEqual(EMPTY_CATALOG);
  });

  test('an interruption after any write leaves the old or the new data whole', async () => {
    const oldState = await readStoredState(app.storage);
    const names = Array.from({ length: 1200 }, (_, index) => `node${index}`);
    provider.respondWith(createLinkBody('oslo', ...names), {
      'subscription-userinfo': 'expire=1893456000',
    });

    const states = await readStatesAfterEachWrite(
      app,
      refreshSubscription(subscriptionId),
    );

    const newState = await readStoredState(app.storage);
    expect(newState.catalog.groups[subscriptionId]).toHaveLength(1201);
    expect(states[0]).toEqual(oldState);
    states.forEach(state => expect([oldState, newState]).toContainEqual(state));
  });
});

describe('automatic refresh', () => {
  async function reopenAfter(elapsedHours, options) {
    jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + elapsedHours * 3_600_000);
    app = await startStore({ storage: app.storage, options });
  }

  beforeEach(async () => {
    provider.respondWith(createLinkBody('oslo'), {
      'profile-update-interval': '6',
    });
    await addProvider();
    provider.requests = [];
  });

  test.each([
    [5, 0],
    [7, 1],
  ])(
    '%i hours into a 6-hour interval sends %i requests',
    async (elapsedHours, expectedCount) => {
      await reopenAfter(elapsedHours);

      await Promise.all([
        app.dispatch(refreshDueSubscriptions()),
        app.dispatch(refreshDueSubscriptions()),
      ]);

      expect(provider.requests).toHaveLength(expectedCount);
    },
  );

  test('never bypasses the tunnel after a failure', async () => {
    await reopenAfter(7);
    await app.dispatch(startSession('tunnel'));
    const startProbe = jest.spyOn(app.services.nativeCore, 'startProbe');
    provider.handleRequest = request => request.socket.destroy();

    await app.dispatch(refreshDueSubscriptions());

    expect(app.select(selectSubscriptions)[0].failure).toEqual({
      code: 'unreachable',
    });
    expect(startProbe).not.toHaveBeenCalled();
  });

  test('records no failure without a network', async () => {
    await reopenAfter(7, { isOffline: true });

    await app.dispatch(refreshDueSubscriptions());

    expect(app.select(selectSubscriptions)[0].failure).toBeUndefined();
  });

  test('resolves when the write fails', async () => {
    await reopenAfter(7);
    jest
      .spyOn(app.services.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('disk full'));

    await expect(
      app.dispatch(refreshDueSubscriptions()),
    ).resolves.toBeUndefined();
  });
});

test("deleting the active server's subscription disconnects and clears the start profile", async () => {
  const subscriptionId = await addProvider();
  await app.dispatch(startSession('tunnel'));

  await app.dispatch(deleteSubscription(subscriptionId));

  expect(app.select(selectTunnelState)).toBe('disconnected');
  expect(app.services.nativeCore.getStartProfile().tunnel).toBeNull();
});
