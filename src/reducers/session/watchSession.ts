import { addListener } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  selectIsAutomatic,
  selectSelectedGroup,
  selectUsesGroup,
} from '../../selectors/groupSelectors';
import { selectRoutingRevision } from '../../selectors/routingSelectors';
import {
  selectCatalogStatus,
  selectSelectedServer,
  selectStoredMeasurements,
} from '../../selectors/serverSelectors';
import { selectTunnelState } from '../../selectors/sessionSelectors';
import type { AppStore, AppThunk, RootState } from '../../store';
import type { Unsubscribe } from '../../types/nativeCore';
import { publishRules } from '../routing/publishThunks';
import { adoptActiveServer } from '../servers/selectionThunks';
import { refreshDueSubscriptions } from '../subscriptions/refreshThunks';
import { saveStartProfile } from './profileThunks';
import { setStartProfileStale } from './sessionSlice';

const addAppListener = addListener.withTypes<RootState>();

/** Dispatches `thunk` now, and whenever one of the selected values changes. */
function watchState(
  store: AppStore,
  selectValues: (state: RootState) => unknown[],
  thunk: AppThunk,
): Unsubscribe {
  const effect = (): Promise<void> => store.dispatch(thunk);
  void effect();
  return store.dispatch(
    addAppListener({
      predicate: (_action, state, previousState) =>
        !shallowEqual(selectValues(state), selectValues(previousState)),
      effect,
    }),
  );
}

function selectProfileValues(state: RootState): unknown[] {
  return [
    state.settings,
    state.session.snapshot.lastMode,
    selectSelectedServer(state),
    selectIsAutomatic(state),
    selectUsesGroup(state) && selectSelectedGroup(state),
    selectUsesGroup(state) && selectStoredMeasurements(state),
  ];
}

function selectRoutingValues(state: RootState): unknown[] {
  return [selectCatalogStatus(state), selectRoutingRevision(state)];
}

function selectActiveServerValues({ session }: RootState): unknown[] {
  return [session.snapshot.activeServerId];
}

/** On a filtered network, a provider may be reachable only through the tunnel. */
function refreshThroughTunnel(): AppThunk {
  return async (dispatch, getState) => {
    if (selectTunnelState(getState()) === 'connected') {
      await dispatch(refreshDueSubscriptions());
    }
  };
}

/** Selects the server that the core runs, after a failover or a start without the app. */
function followActiveServer(): AppThunk {
  return async (dispatch, getState) => {
    const { activeServerId } = getState().session.snapshot;
    if (!activeServerId) {
      return;
    }
    try {
      await dispatch(adoptActiveServer(activeServerId));
    } catch {
      if (selectSelectedServer(getState())?.id !== activeServerId) {
        dispatch(setStartProfileStale(true));
      }
    }
  };
}

/** Synchronises the selection, start profile and subscriptions with the state. */
export function watchSession(store: AppStore): Unsubscribe {
  const subscriptions = [
    watchState(store, selectActiveServerValues, followActiveServer()),
    watchState(store, selectProfileValues, saveStartProfile()),
    watchState(store, selectRoutingValues, publishRules()),
    watchState(
      store,
      state => [selectTunnelState(state)],
      refreshThroughTunnel(),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
