import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import {
  createFakeKeyValueStore,
  createFakeSecureStore,
} from '../../dev/fakes/fakeStorage';
import { createSimulation } from '../../dev/fakes/simulation';
import { loadServers } from '../../src/reducers/servers/serverThunks';
import { setSnapshot } from '../../src/reducers/session/sessionSlice';
import { watchSession } from '../../src/reducers/session/watchSession';
import { startApp } from '../../src/reducers/startup/startupThunks';
import { createServices } from '../../src/services/services';
import { createStore } from '../../src/store';
import { nodeCipher } from './nodeCipher';

// Its view imports react-native, which does not load in plain Node.
jest.mock('../../dev/fakes/fakeCamera', () => ({
  createFakeCamera: () => null,
}));

/** Returns the maps behind async-storage and the keystore, copied from `source`. */
export function createStorage(source = {}) {
  return { entries: new Map(source.entries), secrets: new Map(source.secrets) };
}

/** Starts the app's store without its screens. `storage` outlives a restart. */
export async function startStore({
  storage = createStorage(),
  options = {},
  services: serviceOverrides = {},
} = {}) {
  const simulation = createSimulation({ delayScale: 0, ...options });
  const platform = {
    ...createFakePlatform(simulation),
    cipher: nodeCipher,
    keyValueStore: createFakeKeyValueStore(storage.entries),
    secureStore: createFakeSecureStore(storage.secrets),
  };
  const services = { ...createServices(platform), ...serviceOverrides };
  const store = createStore(services);
  services.tunnel.onState(session => store.dispatch(setSnapshot(session)));
  await store.dispatch(startApp());
  watchSession(store);
  return {
    storage,
    simulation,
    services,
    dispatch: store.dispatch,
    select: (selector, ...parameters) =>
      selector(store.getState(), ...parameters),
  };
}

/** Returns what an app that starts on a copy of `storage` loads. */
export async function readStoredState(storage) {
  const app = await startStore({ storage: createStorage(storage) });
  await app.dispatch(loadServers());
  return app.select(({ servers, serverTests, settings }) => ({
    ...servers,
    measurements: serverTests.measurements,
    settings,
  }));
}

/** Returns the state that a process killed after each write of `thunk` would load. */
export async function readStatesAfterEachWrite(
  { services, storage, dispatch },
  thunk,
) {
  const snapshots = [];
  for (const method of ['setItem', 'multiRemove']) {
    const originalMethod = services.keyValueStore[method];
    jest
      .spyOn(services.keyValueStore, method)
      .mockImplementation(async (...parameters) => {
        await originalMethod(...parameters);
        snapshots.push(createStorage(storage));
      });
  }
  await dispatch(thunk);
  return Promise.all(snapshots.map(readStoredState));
}
