import {
  type Action,
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';

import { historySlice } from './reducers/history/historySlice';
import { routingSlice } from './reducers/routing/routingSlice';
import { serversSlice } from './reducers/servers/serversSlice';
import { serverTestsSlice } from './reducers/serverTests/serverTestsSlice';
import { sessionSlice } from './reducers/session/sessionSlice';
import { settingsSlice } from './reducers/settings/settingsSlice';
import { startupSlice } from './reducers/startup/startupSlice';
import { subscriptionsSlice } from './reducers/subscriptions/subscriptionsSlice';
import type { Services } from './services/services';

const rootReducer = combineSlices(
  historySlice,
  routingSlice,
  serversSlice,
  serverTestsSlice,
  subscriptionsSlice,
  sessionSlice,
  settingsSlice,
  startupSlice,
);

/** The development checks would traverse up to 20,000 entries of each per action. */
const LARGE_STATE_PATHS = [
  'servers.catalog.groups',
  'serverTests.measurements',
  'serverTests.unsavedMeasurements',
  'serverTests.activeServerIds',
];

export type RootState = ReturnType<typeof rootReducer>;
type ListenerDispatch = (
  action: Action<'listenerMiddleware/add'>,
) => UnsubscribeListener;
export type AppDispatch = ListenerDispatch &
  ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The state holds credentials, which must not reach a debugging tool.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { ignoredPaths: LARGE_STATE_PATHS },
        serializableCheck: {
          ignoredPaths: LARGE_STATE_PATHS,
          ignoredActionPaths: ['payload.groups'],
        },
      }).prepend(createListenerMiddleware().middleware),
  });
}
