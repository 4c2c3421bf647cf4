import { commitCatalog } from '../../src/reducers/servers/catalogThunks';
import { loadServers } from '../../src/reducers/servers/serverThunks';
import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectCatalog } from '../../src/selectors/serverSelectors';
import { createDocumentStore } from '../../src/services/storage/documentStore';
import { createLinkBody, setUpProvider } from '../support/serverFixtures';
import { readStoredState, startStore } from '../support/startStore';

const provider = setUpProvider();

async function startWithSubscription(headers = {}) {
  const app = await startStore();
  provider.respondWith(createLinkBody('oslo'), headers);
  await app.dispatch(addSubscription({ url: provider.url, name: 'Plan' }));
  return app;
}

const writeUnvalidated = (app, documents) =>
  createDocumentStore(app.services).writeDocuments(documents);

test('a usage header whose sum overflows is stored without a usage', async () => {
  const app = await startWithSubscription({
    'subscription-userinfo': 'upload=1e308; download=1e308; total=100',
  });

  const [subscription] = (await readStoredState(app.storage)).catalog
    .subscriptions;
  expect([subscription.usedBytes, subscription.totalBytes]).toEqual([
    undefined,
    100,
  ]);
});

test('a subscription that was stored with an overflowed usage opens', async () => {
  const app = await startWithSubscription();
  const [subscription] = app.select(selectCatalog).subscriptions;
  await writeUnvalidated(app, {
    subscriptions: [{ ...subscription, usedBytes: Infinity }],
  });

  const { catalog } = await readStoredState(app.storage);

  expect(catalog.subscriptions).toEqual([subscription]);
});

test.each([
  ['setting', () => updateSettings('vpn', { reminderMinutes: NaN })],
  [
    'measurement',
    () => commitCatalog({ measurements: { id: { latencyMs: Infinity } } }),
  ],
  [
    'subscription',
    catalog =>
      commitCatalog({
        catalog: {
          ...catalog,
          subscriptions: [{ ...catalog.subscriptions[0], url: 1 }],
        },
      }),
  ],
  [
    'server',
    catalog => {
      const [server] = Object.values(catalog.groups).flat();
      const groups = { manual: [{ ...server, port: NaN }] };
      return commitCatalog({ catalog: { ...catalog, groups } });
    },
  ],
])('an invalid %s is not written', async (_kind, createThunk) => {
  const app = await startWithSubscription();
  const entriesBefore = [...app.storage.entries];

  await expect(
    app.dispatch(createThunk(app.select(selectCatalog))),
  ).rejects.toMatchObject({ code: 'write_failed' });

  expect([...app.storage.entries]).toEqual(entriesBefore);
});

test.each(['measurements', 'serverListOptions'])(
  'the servers load when the document %s is damaged',
  async name => {
    const app = await startWithSubscription();
    await writeUnvalidated(app, { [name]: 'damaged' });

    const { status, catalog } = await readStoredState(app.storage);

    expect([status, catalog]).toEqual(['ready', app.select(selectCatalog)]);
  },
);

test('the app starts when the published routing revision is damaged', async () => {
  const app = await startWithSubscription();
  await writeUnvalidated(app, { routingRevision: 1 });

  const restarted = await startStore({ storage: app.storage });

  expect(restarted.select(state => state.startup)).toBe('ready');
});

test('new measurements replace damaged ones', async () => {
  const { storage, services } = await startWithSubscription();
  await writeUnvalidated({ services }, { measurements: 'damaged' });
  const app = await startStore({ storage });
  await app.dispatch(loadServers());
  const measurements = { id: { latencyMs: 40 } };

  await app.dispatch(commitCatalog({ measurements }));

  expect((await readStoredState(storage)).measurements).toEqual(measurements);
});
