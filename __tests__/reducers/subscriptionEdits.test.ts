import { decryptBackup } from '../../src/lib/backup/backupFile';
import {
  exportBackup,
  restoreBackup,
} from '../../src/reducers/backup/backupThunks';
import {
  resetSubscriptionServers,
  restoreSubscriptionServers,
} from '../../src/reducers/servers/restoreThunks';
import {
  deleteServer,
  resetServer,
} from '../../src/reducers/servers/serverThunks';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { createLinkBody } from '../support/serverFixtures';
import { startStore } from '../support/startStore';
import { setUpSubscriber } from '../support/subscriptionFixture';

const subscriber = setUpSubscriber();
const {
  dispatch,
  subscribeTo,
  refreshWith,
  editServer,
  getServer,
  getNames,
  getSubscription,
} = subscriber;

const BODY = createLinkBody('oslo', 'riga');

beforeEach(() => subscribeTo(BODY));

describe('a refresh', () => {
  test("keeps a rename across a restart, and applies the provider's new address", async () => {
    await editServer('oslo', { name: 'Home' });
    await subscriber.restartApp();

    await refreshWith('trojan://rotated@new.example.com#oslo');

    expect(getServer('Home')).toMatchObject({
      host: 'new.example.com',
      password: 'rotated',
    });
  });

  test("keeps an edited address, and applies the provider's new password", async () => {
    await editServer('oslo', { host: '192.0.2.7' });

    await refreshWith('trojan://rotated@oslo.example.com#oslo');

    expect(getServer('oslo')).toMatchObject({
      host: '192.0.2.7',
      password: 'rotated',
    });
  });

  test('keeps a cleared field empty', async () => {
    const body = 'trojan://p@oslo.example.com?alpn=h2#oslo';
    await refreshWith(body);
    await editServer('oslo', { alpn: '' });
    await subscriber.restartApp();

    await refreshWith(body);

    expect(getServer('oslo').alpn).toBeUndefined();
  });

  test("keeps an expiry that the user set in place of the plan's", async () => {
    const expiresAt = '2029-01-01T00:00:00.000Z';
    await editServer('oslo', { expiresAt });

    await refreshWith(BODY, { 'subscription-userinfo': 'expire=1893456000' });

    expect(getServer('oslo').expiresAt).toBe(expiresAt);
  });

  test('never moves a login that the user typed to another address', async () => {
    await refreshWith('ssh://a.example.com#shell');
    await editServer('shell', { user: 'me', password: 'private' });

    await refreshWith('ssh://b.example.com#shell');

    expect(getServer('shell')).toMatchObject({
      host: 'a.example.com',
      password: 'private',
    });
  });

  test('never moves a proxy login that the user typed to another proxy', async () => {
    const formatLink = proxyHost =>
      `ssh://me:p@a.example.com?type=httpconnect&proxyHost=${proxyHost}&proxyPort=8080#shell`;
    await refreshWith(formatLink('one.example.com'));
    await editServer('shell', {
      httpProxyUser: 'me',
      httpProxyPassword: 'private',
    });

    await refreshWith(formatLink('two.example.com'));

    expect(getServer('shell')).toMatchObject({
      httpProxyHost: 'one.example.com',
      httpProxyPassword: 'private',
    });
  });

  test("never gives the provider's new secret to the user's own server", async () => {
    await refreshWith('hy2://p@a.example.com#quic');
    await editServer('quic', { host: 'own.example.org', password: 'own' });

    await refreshWith(
      'hy2://p@a.example.com?obfs=salamander&obfs-password=secret#quic',
    );

    expect(getServer('quic').obfsPassword).toBeUndefined();
  });

  test('keeps a deletion across a restart and a rotated password', async () => {
    await dispatch(deleteServer(getServer('oslo').id));
    await subscriber.restartApp();

    await refreshWith(BODY.replaceAll('test-password', 'rotated'));

    expect(getNames()).toEqual(['riga']);
  });

  test('shows a new server that replaces a deleted one', async () => {
    await dispatch(deleteServer(getServer('oslo').id));

    await refreshWith(createLinkBody('bern', 'riga'));

    expect(getNames()).toEqual(['bern', 'riga']);
  });
});

describe('after a rename and a deletion', () => {
  beforeEach(async () => {
    await editServer('oslo', { name: 'Home' });
    await dispatch(deleteServer(getServer('riga').id));
  });

  test('both survive a refresh that omits their servers', async () => {
    await refreshWith(createLinkBody('bern'));

    await refreshWith(BODY);

    expect(getNames()).toEqual(['Home']);
  });

  test('both survive a backup and a refresh on another phone', async () => {
    const { files, cipher } = subscriber.app.services;
    const shareFile = jest.spyOn(files, 'shareFile');
    await dispatch(exportBackup('passphrase'));
    const envelope = JSON.parse(shareFile.mock.lastCall[1]);
    subscriber.app = await startStore();
    await dispatch(
      restoreBackup(await decryptBackup(cipher, envelope, 'passphrase')),
    );

    await refreshWith(BODY);

    expect(getNames()).toEqual(['Home']);
  });

  test("a restored server has the provider's latest password", async () => {
    await refreshWith(BODY.replaceAll('test-password', 'rotated'));

    await dispatch(restoreSubscriptionServers(getSubscription().id));

    expect(getServer('riga').password).toBe('rotated');
  });

  test('a deleted server that the provider has removed is not restored', async () => {
    await refreshWith(createLinkBody('oslo'));

    await dispatch(restoreSubscriptionServers(getSubscription().id));

    expect(getNames()).toEqual(['Home']);
  });

  test('neither returns at a refresh once it is reverted', async () => {
    await dispatch(restoreSubscriptionServers(getSubscription().id));
    await dispatch(resetSubscriptionServers(getSubscription().id));

    await refreshWith(BODY);

    expect(getNames()).toEqual(['oslo', 'riga']);
  });
});

test.each([
  ['one server', () => resetServer(getServer('oslo').id)],
  ['a subscription', () => resetSubscriptionServers(getSubscription().id)],
])(
  "resetting %s moves the tunnel to the provider's latest version",
  async (_title, getReset) => {
    await editServer('oslo', { port: '8443' });
    await refreshWith('trojan://test-password@oslo.example.com:2053#oslo');
    await dispatch(startSession('tunnel'));
    const startSessionSpy = jest.spyOn(
      subscriber.app.services.nativeCore,
      'startSession',
    );

    await dispatch(getReset());

    expect(
      JSON.parse(startSessionSpy.mock.lastCall[0]).tunnel.server.port,
    ).toBe(2053);
  },
);
