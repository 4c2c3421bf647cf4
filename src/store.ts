import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { sessionSlice } from './reducers/session/sessionSlice';
import { settingsSlice } from './reducers/settings/settingsSlice';
import { startupSlice } from './reducers/startup/startupSlice';
import type { Services } from './services/services';

const rootReducer = combineSlices(sessionSlice, settingsSlice, startupSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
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
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
}
