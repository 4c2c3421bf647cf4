import { upsertSubscription } from '../../src/lib/servers/catalog';
import { restoreBackup } from '../../src/reducers/backup/backupThunks';
import { changeCatalog } from '../../src/reducers/servers/catalogThunks';
import { deleteServer } from '../../src/reducers/servers/serverThunks';
import { refreshSubscription } from '../../src/reducers/subscriptions/refreshThunks';
import {
  addSubscription,
  changeSubscriptionUrl,
  deleteSubscription,
} from '../../src/reducers/subscriptions/subscriptionThunks';
import { createLinkBody, setUpProvider } from '../support/serverFixtures';
import { readStoredState, startStore } from '../support/startStore';
import { setUpSubscriber } from '../support/subscriptionFixture';

const subscriber = setUpSubscriber();
const { provider, dispatch, editServer, getServer, getNames, getSubscription } =
  subscriber;
const otherProvider = setUpProvider();

const addUrl = url => dispatch(addSubscription({ url, name: '' }));
const changeUrl = url =>
  dispatch(changeSubscriptionUrl(getSubscription().id, { url, name: '' }));
const removeSubscription = () =>
  dispatch(deleteSubscription(getSubscription().id));
const getClientIds = ({ requests }) =>
  requests.map(({ headers }) => headers['x-hwid']);

describe('x-hwid', () => {
  let clientId;
  beforeEach(async () => {
    await addUrl(provider.url);
    [clientId] = getClientIds(provider);
  });

  test.each([
    ['the same link', ''],
    ['a new link of the same provider', '-renewed'],
  ])(
    'stays the same after deleting, restarting and adding %s',
    async (_title, suffix) => {
      await removeSubscription();
      await subscriber.restartApp();

      await addUrl(provider.url + suffix);

      expect(getClientIds(provider)).toEqual([clientId, clientId]);
    },
  );

  test('differs on another phone', async () => {
    subscriber.app = await startStore();

    await addUrl(provider.url);

    expect(new Set(getClientIds(provider)).size).toBe(2);
  });

  test.each([
    ['added', addUrl],
    ['entered in place of the first', changeUrl],
  ])('differs for another provider that is %s', async (_title, submitUrl) => {
    await submitUrl(otherProvider.url);

    expect(getClientIds(otherProvider)).toEqual([
      expect.not.stringContaining(clientId),
    ]);
  });

  test('follows a token that moves to another host', async () => {
    const query = '?token=0123456789abcdef';
    await changeUrl(provider.url + query);

    await changeUrl(otherProvider.url + query);

    expect(getClientIds(otherProvider)).toEqual([clientId]);
  });

  async function restoreEmptyBackup() {
    await dispatch(restoreBackup(await readStoredState({})));
  }

  test.each([
    ['a deletion', removeSubscription],
    ['a change of the URL', () => changeUrl(otherProvider.url)],
    ['a restore without the subscription', restoreEmptyBackup],
  ])('keeps a stored random value after %s', async (_title, removeUrl) => {
    const subscription = { ...getSubscription(), clientId: 'stored-random-id' };
    await dispatch(
      changeCatalog(catalog => upsertSubscription(catalog, subscription)),
    );
    await removeUrl();
    await subscriber.restartApp();

    await addUrl(provider.url);

    expect(getClientIds(provider).at(-1)).toBe('stored-random-id');
  });

  test('is not replaced because of a Keystore error', async () => {
    await removeSubscription();
    jest
      .spyOn(subscriber.app.services.secureStore, 'get')
      .mockRejectedValueOnce(new Error('keystore is busy'));

    await expect(addUrl(provider.url)).rejects.toMatchObject({
      code: 'read_failed',
    });
    await addUrl(provider.url);

    expect(getClientIds(provider)).toEqual([clientId, clientId]);
  });
});

describe('x-hwid after a redirect', () => {
  const redirector = setUpProvider();
  const mirror = setUpProvider();
  const redirectTo = location => redirector.respondWith('', { location }, 302);
  const refresh = () => dispatch(refreshSubscription(getSubscription().id));
  let clientId;

  beforeEach(async () => {
    redirectTo(provider.url);
    await addUrl(redirector.url);
    [clientId] = getClientIds(provider);
  });

  test('differs between two providers behind one link shortener', async () => {
    redirectTo(otherProvider.url);

    await addUrl(`${redirector.url}-2`);

    expect(getClientIds(otherProvider)).toEqual([
      expect.stringMatching(`^(?!${clientId})[0-9a-f]{32}$`),
    ]);
  });

  test('differs between two providers that redirect to one file host', async () => {
    otherProvider.respondWith('', { location: `${provider.url}-2` }, 302);

    await addUrl(otherProvider.url);

    expect(getClientIds(provider)).toEqual([
      clientId,
      expect.stringMatching(`^(?!${clientId})[0-9a-f]{32}$`),
    ]);
  });

  test("is the same for a short link to a stored subscription's provider", async () => {
    await addUrl(otherProvider.url);
    const [otherClientId] = getClientIds(otherProvider);
    redirectTo(`${otherProvider.url}-renewed`);

    await addUrl(`${redirector.url}-2`);

    expect(getClientIds(otherProvider)).toEqual([otherClientId, otherClientId]);
  });

  test("is the same for the provider's own link", async () => {
    await removeSubscription();

    await addUrl(provider.url);

    expect(getClientIds(provider)).toEqual([clientId, clientId]);
  });

  test('follows a refresh to another mirror', async () => {
    redirectTo(otherProvider.url);

    await refresh();

    expect(getClientIds(otherProvider)).toEqual([clientId]);
  });

  test('follows a link that is deleted and added again to another mirror', async () => {
    await removeSubscription();
    redirectTo(otherProvider.url);

    await addUrl(redirector.url);

    expect(getClientIds(otherProvider)).toEqual([clientId]);
  });

  test.each([
    ['stored', () => subscriber.restartApp()],
    ['deleted', removeSubscription],
  ])(
    'is the same for a new link to the last mirror of a %s subscription',
    async (_title, prepareState) => {
      redirectTo(otherProvider.url);
      await refresh();
      await prepareState();

      await addUrl(`${redirector.url}-2`);

      expect(getClientIds(otherProvider)).toEqual([clientId, clientId]);
    },
  );

  test.each([
    ['entered in place of the first', changeUrl],
    [
      'added after a deletion',
      url => removeSubscription().then(() => addUrl(url)),
    ],
  ])(
    'of a subscription without finalHost stays for a new link that is %s',
    async (_title, enterUrl) => {
      const stored = {
        ...getSubscription(),
        clientId: 'stored-id',
        finalHost: undefined,
      };
      await dispatch(
        changeCatalog(catalog => upsertSubscription(catalog, stored)),
      );

      await enterUrl(`${redirector.url}-renewed`);

      expect(getClientIds(provider)).toEqual([clientId, 'stored-id']);
    },
  );

  test('follows a new link of a provider that did not redirect before', async () => {
    await addUrl(otherProvider.url);
    const [otherClientId] = getClientIds(otherProvider);
    otherProvider.respondWith('', { location: mirror.url }, 302);

    await addUrl(`${otherProvider.url}-renewed`);

    expect(getClientIds(mirror)).toEqual([otherClientId]);
  });

  test('follows a new link whose token moves to another host', async () => {
    const query = '?token=0123456789abcdef';
    provider.respondWith('', { location: otherProvider.url + query }, 302);

    await addUrl(provider.url + query);

    expect(getClientIds(otherProvider)).toEqual([clientId]);
  });
});

describe('changing the URL', () => {
  const ROTATED_BODY =
    'trojan://rotated@a.test#oslo\ntrojan://rotated@b.test#riga';

  beforeEach(async () => {
    await addUrl(provider.url.replace('//', '//user:secret@'));
    await editServer('oslo', { host: '192.0.2.7' });
    await dispatch(deleteServer(getServer('riga').id));
  });

  test('keeps edits and deletions with the same provider', async () => {
    provider.respondWith(ROTATED_BODY);

    await changeUrl(`${provider.url}-renewed`);

    expect(subscriber.getServers()).toMatchObject([
      { host: '192.0.2.7', password: 'rotated' },
    ]);
  });

  test("applies neither to another provider's servers of the same names", async () => {
    otherProvider.respondWith(ROTATED_BODY);

    await changeUrl(otherProvider.url);

    expect(subscriber.getServers()).toMatchObject([
      { host: 'a.test' },
      { host: 'b.test' },
    ]);
  });

  test('sends the old login and token to nobody afterwards', async () => {
    await changeUrl(new URL('/other', otherProvider.url).href);
    await dispatch(refreshSubscription(getSubscription().id));

    expect(provider.requests).toHaveLength(1);
    expect(
      otherProvider.requests.map(({ url, headers }) => [
        url,
        headers.authorization,
      ]),
    ).toEqual([
      ['/other', undefined],
      ['/other', undefined],
    ]);
  });

  test('changes nothing when the new URL fails', async () => {
    const expectedState = await readStoredState(subscriber.app.storage);
    otherProvider.respondWith('', {}, 404);

    await changeUrl(otherProvider.url);

    expect(await readStoredState(subscriber.app.storage)).toEqual(
      expectedState,
    );
  });

  test('discards a late response from the old URL', async () => {
    otherProvider.respondWith(createLinkBody('bern'));
    provider.handleRequest = async (_request, response) => {
      await changeUrl(otherProvider.url);
      response.end(createLinkBody('oslo'));
    };

    await dispatch(refreshSubscription(getSubscription().id));

    expect(getNames()).toEqual(['bern']);
  });
});

describe('a response without servers', () => {
  const NOTICE = 'trojan://p@127.0.0.1:1#Plan ended';
  const PLAN = {
    usedBytes: 100,
    totalBytes: 100,
    expiresAt: '2020-01-01T00:00:00.000Z',
  };
  const HEADERS = {
    'subscription-userinfo':
      'upload=40; download=60; total=100; expire=1577836800',
  };

  beforeEach(() => addUrl(provider.url));

  test.each([
    ['a notice', NOTICE, {}, 200],
    ['an empty body', '', {}, 200],
    ['a device limit', NOTICE, { 'x-hwid-max-devices-reached': 'true' }, 200],
    ['HTTP 403', '', {}, 403],
  ])(
    'updates the plan and the expiry of the servers with %s',
    async (_title, body, headers, status) => {
      await subscriber.refreshWith(body, { ...HEADERS, ...headers }, status);
      await subscriber.restartApp();

      expect(getSubscription()).toMatchObject(PLAN);
      expect(getServer('oslo').expiresAt).toBe(PLAN.expiresAt);
    },
  );

  test('keeps the known plan when it states none', async () => {
    await subscriber.refreshWith(createLinkBody('oslo'), HEADERS);

    await subscriber.refreshWith(NOTICE, { announce: 'Maintenance' });

    expect(getSubscription()).toMatchObject({
      ...PLAN,
      announcement: 'Maintenance',
    });
  });
});
