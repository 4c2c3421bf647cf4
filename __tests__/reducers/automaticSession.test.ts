import { commitCatalog } from '../../src/reducers/servers/catalogThunks';
import {
  adoptActiveServer,
  selectAutomatic,
} from '../../src/reducers/servers/selectionThunks';
import {
  deleteServer,
  importServers,
  updateServer,
} from '../../src/reducers/servers/serverThunks';
import { getProfile } from '../../src/reducers/session/profileThunks';
import {
  startSession,
  stopSession,
} from '../../src/reducers/session/sessionThunks';
import { selectCurrentServer } from '../../src/selectors/serverSelectors';
import { selectTunnelState } from '../../src/selectors/sessionSelectors';
import {
  createConfigs,
  createLinkBody,
  getNames,
} from '../support/serverFixtures';
import { startStore } from '../support/startStore';
import { setUpSubscriber } from '../support/subscriptionFixture';

const ENDED_PLAN = { 'subscription-userinfo': 'expire=1600000000' };
const RENEWED_PLAN = { 'subscription-userinfo': 'expire=4000000000' };
const BODY = createLinkBody('oslo', 'riga', 'bern');

const subscriber = setUpSubscriber();
const { dispatch, getServer } = subscriber;

async function waitUntilConnected() {
  while (subscriber.app.select(selectTunnelState) !== 'connected') {
    await new Promise(resolve => setTimeout(resolve));
  }
}

async function connectToOslo() {
  await subscriber.subscribeTo(BODY);
  await dispatch(startSession('tunnel'));
  await waitUntilConnected();
}

async function getTunnelProfile() {
  return (await dispatch(getProfile())).tunnel;
}

function getProfileNames({ server, failoverServers }) {
  return getNames([server, ...failoverServers]);
}

/** Returns a function that gives the tunnel profile of the session's latest update. */
function spyOnUpdates() {
  const update = jest.spyOn(subscriber.app.services.tunnel, 'update');
  return () => update.mock.lastCall?.[0].tunnel;
}

test('deleting the active server moves the session to another one', async () => {
  await connectToOslo();

  await dispatch(deleteServer(getServer('oslo').id));

  expect(subscriber.app.select(selectTunnelState)).not.toBe('disconnected');
  await waitUntilConnected();
  expect(subscriber.app.select(selectCurrentServer).name).toBe('riga');
});

test('an edit that removes the encryption of the active server moves the session', async () => {
  await connectToOslo();
  const getUpdate = spyOnUpdates();

  await subscriber.editServer('oslo', { security: 'none' });

  expect(getUpdate()?.server.name).toBe('riga');
});

test('a refresh that leaves one new server keeps the profile automatic', async () => {
  await connectToOslo();

  await subscriber.refreshWith(createLinkBody('rome'));

  expect(await getTunnelProfile()).toMatchObject({
    server: { name: 'rome' },
    isAutomatic: true,
  });
});

test('the profile has one reminder for each expiry in the group', async () => {
  await subscriber.subscribeTo(BODY, RENEWED_PLAN);
  const server = getServer('bern');
  const expiresAt = '2090-01-01T00:00:00.000Z';

  await dispatch(updateServer(server.id, { ...server, expiresAt }));

  const body = expect.stringContaining('{{name}} expires');
  expect((await getTunnelProfile()).reminders).toEqual({
    [getServer('oslo').expiresAt]: expect.objectContaining({
      expiryTimeMs: 4_000_000_000_000,
      body,
    }),
    [expiresAt]: expect.objectContaining({
      expiryTimeMs: Date.parse(expiresAt),
      body,
    }),
  });
});

test('a server that rejected the login takes part again after a renewal', async () => {
  await subscriber.subscribeTo(BODY, ENDED_PLAN);
  const measurements = {
    [getServer('oslo').id]: { failureCode: 'login_rejected' },
  };
  await dispatch(commitCatalog({ measurements }));

  await subscriber.refreshWith(BODY, RENEWED_PLAN);

  expect(getProfileNames(await getTunnelProfile())).toContain('oslo');
});

test('the winner of an earlier race does not replace a new selection', async () => {
  await connectToOslo();
  await dispatch(importServers(createConfigs(250)));
  const getUpdate = spyOnUpdates();

  await Promise.all([
    dispatch(selectAutomatic('manual')),
    dispatch(adoptActiveServer(getServer('riga').id)),
  ]);

  expect(getUpdate().server.name).toBe('Node 0');
});

test('a stop cancels a start whose profile is still being built', async () => {
  await subscriber.subscribeTo(BODY);

  await Promise.all([
    dispatch(startSession('tunnel')),
    dispatch(stopSession()),
  ]);

  expect(subscriber.app.select(selectTunnelState)).toBe('disconnected');
});

test('the profile covers the group after a temporary read error', async () => {
  await subscriber.subscribeTo(BODY);
  const { storage, services } = subscriber.app;
  jest
    .spyOn(services.documents, 'listDocuments')
    .mockRejectedValueOnce(new Error('storage is busy'));
  subscriber.app = await startStore({
    storage,
    services: { documents: services.documents },
  });
  await subscriber.app.services.runTransaction(async () => {});

  expect(getProfileNames(await getTunnelProfile())).toHaveLength(3);
});
