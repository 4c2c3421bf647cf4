import { setImmediate } from 'node:timers/promises';

import { SAMPLE_SUBSCRIPTION_URL } from '../../dev/fakes/fakeHttp';
import {
  addServer,
  loadServers,
} from '../../src/reducers/servers/serverThunks';
import { startSession } from '../../src/reducers/session/sessionThunks';
import { updateSettings } from '../../src/reducers/settings/settingsThunks';
import { startApp } from '../../src/reducers/startup/startupThunks';
import { addSubscription } from '../../src/reducers/subscriptions/subscriptionThunks';
import { selectSelectedServer } from '../../src/selectors/serverSelectors';
import { selectTunnelState } from '../../src/selectors/sessionSelectors';
import { createConfig } from '../support/serverFixtures';
import { startStore } from '../support/startStore';

const NOTIFICATION_ERROR = new Error('notification service failed');
const TWO_DAYS_MS = 48 * 3_600_000;

afterEach(() => jest.restoreAllMocks());

async function startTunnel() {
  const app = await startStore();
  await app.dispatch(addServer(createConfig('Oslo')));
  await app.dispatch(startSession('tunnel'));
  await app.simulation.waitFor(0);
  return app;
}

test('a state event that overtakes the startup snapshot is kept', async () => {
  const { dispatch, select, services } = await startTunnel();
  const { nativeCore } = services;
  const connectedJson = await nativeCore.getSessionJson();
  nativeCore.getSessionJson = async () => {
    await nativeCore.stopSession();
    return connectedJson;
  };

  await dispatch(startApp());

  expect(select(selectTunnelState)).toBe('disconnected');
});

test('the server that an outdated start profile started becomes the selection', async () => {
  const { dispatch, select, services } = await startTunnel();
  const { id } = await dispatch(addServer(createConfig('Riga')));

  services.nativeCore.session.update({ activeServerId: id });
  await setImmediate();

  expect(select(selectSelectedServer).name).toBe('Riga');
});

test('the app starts when the notification permission cannot be read', async () => {
  const { dispatch, select, services } = await startStore();
  jest
    .spyOn(services.notifications, 'hasPermission')
    .mockRejectedValue(NOTIFICATION_ERROR);

  await dispatch(startApp());

  expect(select(state => state.startup)).toBe('ready');
});

test('a failed notification prompt does not reject the start', async () => {
  const { dispatch, services } = await startStore();
  jest
    .spyOn(services.notifications, 'requestPermission')
    .mockRejectedValue(NOTIFICATION_ERROR);

  await expect(dispatch(startSession('control'))).resolves.toBeUndefined();
});

test.each([{ killSwitchHint: false }, { reminderMinutes: 30 }])(
  'the change %j does not call startSession, which can reconnect',
  async changes => {
    const { dispatch, services } = await startTunnel();
    const startCoreSession = jest.spyOn(services.nativeCore, 'startSession');

    await dispatch(updateSettings('vpn', changes));

    expect(startCoreSession).not.toHaveBeenCalled();
  },
);

test('the start profile is not rewritten before its failover servers have loaded', async () => {
  const { dispatch, services, storage } = await startStore();
  await dispatch(addServer(createConfig('Oslo')));
  await dispatch(addServer(createConfig('Riga')));
  await dispatch(updateSettings('vpn', { failover: true }));
  const saveStartProfile = jest.fn(async () => {});
  const tunnel = { ...services.tunnel, saveStartProfile };

  const restarted = await startStore({ storage, services: { tunnel } });
  await restarted.dispatch(loadServers());
  await setImmediate();

  expect(saveStartProfile.mock.calls[0][0].tunnel.failoverServers).toHaveLength(
    1,
  );
});

test('Connect with failover starts before the list has loaded, and the group follows', async () => {
  const { dispatch, services, storage } = await startStore();
  await dispatch(addServer(createConfig('Oslo')));
  await dispatch(addServer(createConfig('Riga')));
  await dispatch(updateSettings('vpn', { failover: true }));
  const calls = [];
  const recordCall = name => async profile => {
    calls.push([name, profile.tunnel.failoverServers.length]);
  };
  const tunnel = {
    ...services.tunnel,
    prepare: async () => true,
    start: recordCall('start'),
    saveStartProfile: recordCall('save'),
  };
  const restarted = await startStore({ storage, services: { tunnel } });

  await restarted.dispatch(startSession('tunnel'));
  await restarted.dispatch(loadServers());
  await setImmediate();

  expect(calls.slice(0, 2)).toEqual([
    ['start', 0],
    ['save', 1],
  ]);
});

test('a due subscription is refreshed once the tunnel is verified', async () => {
  const { dispatch, services, simulation } = await startStore();
  await dispatch(addSubscription({ url: SAMPLE_SUBSCRIPTION_URL, name: '' }));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TWO_DAYS_MS);
  const sendRequest = jest.spyOn(services.http, 'get');

  await dispatch(startSession('tunnel'));
  await simulation.waitFor(0);
  await setImmediate();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('startup never sets the direction of a phone language that the user replaced', async () => {
  const { dispatch, services, storage } = await startStore();
  await dispatch(updateSettings('preferences', { language: 'fa' }));
  const system = { ...services.system, setRightToLeft: jest.fn() };

  await startStore({ storage, services: { system } });

  expect(system.setRightToLeft.mock.calls).toEqual([[true]]);
});

test('the start profile names the feature that the selected server lacks', async () => {
  const { dispatch, services } = await startStore();
  await dispatch(addServer(createConfig('Oslo', { flow: 'xtls-rprx-vision' })));

  await dispatch(startSession('tunnel'));

  expect(services.nativeCore.getStartProfile().tunnel.server).toMatchObject({
    unsupportedFeature: 'Trojan flow',
  });
});
