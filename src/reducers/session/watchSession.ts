import { shallowEqual } from 'react-redux';

import {
  selectCatalogStatus,
  selectFailoverServers,
  selectSelectedServer,
} from '../../selectors/serverSelectors';
import {
  selectIsReminderActive,
  selectTunnelState,
} from '../../selectors/sessionSelectors';
import type { AppStore, AppThunk, RootState } from '../../store';
import type { Unsubscribe } from '../../types/nativeCore';
import { adoptActiveServer } from '../servers/serverThunks';
import { refreshDueSubscriptions } from '../subscriptions/subscriptionThunks';
import { getProfile, saveStartProfile } from './profileThunks';
import {
  setNotificationPermission,
  setStartProfileStale,
} from './sessionSlice';

/** Dispatches `thunk` now, and whenever one of the selected values changes. */
function watchState(
  store: AppStore,
  selectValues: (state: RootState) => unknown[],
  thunk: AppThunk,
): Unsubscribe {
  let previousValues: unknown[] | undefined;
  function checkState(): void {
    const values = selectValues(store.getState());
    if (!shallowEqual(values, previousValues)) {
      previousValues = values;
      void store.dispatch(thunk);
    }
  }
  checkState();
  return store.subscribe(checkState);
}

function selectAreFailoverServersLoading(state: RootState): boolean {
  return (
    state.settings.vpn.failover && selectCatalogStatus(state) === 'loading'
  );
}

function selectProfileValues(state: RootState): unknown[] {
  return [
    state.settings,
    state.session.snapshot.lastMode,
    selectSelectedServer(state),
    selectAreFailoverServersLoading(state),
    ...(state.settings.vpn.failover ? selectFailoverServers(state) : []),
  ];
}

function selectReminderValues(state: RootState): unknown[] {
  return [
    selectIsReminderActive(state) && state.session.hasNotificationPermission,
    selectSelectedServer(state)?.id,
    selectSelectedServer(state)?.expiresAt,
    state.settings.vpn.reminderMinutes,
    state.settings.preferences.language,
  ];
}

function selectActiveServerValues({ session }: RootState): unknown[] {
  return [session.snapshot.activeServerId];
}

/** An earlier write would remove the failover servers of a running session. */
function updateStartProfile(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectAreFailoverServersLoading(getState())) {
      await dispatch(saveStartProfile());
    }
  };
}

/** On a filtered network, a provider may be reachable only through the tunnel. */
function refreshThroughTunnel(): AppThunk {
  return async (dispatch, getState) => {
    if (selectTunnelState(getState()) === 'connected') {
      await dispatch(refreshDueSubscriptions());
    }
  };
}

function updateReminder(): AppThunk {
  return async (dispatch, getState, { notifications }) => {
    const state = getState();
    const reminder =
      selectIsReminderActive(state) &&
      state.session.hasNotificationPermission &&
      dispatch(getProfile()).tunnel?.reminder;
    try {
      await (reminder
        ? notifications.scheduleReminder(reminder)
        : notifications.cancelReminder());
    } catch {
      // VPN home then shows the reminder as a banner.
      dispatch(setNotificationPermission(false));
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

/** Synchronises the selection, start profile, subscriptions and reminder with the state. */
export function watchSession(store: AppStore): Unsubscribe {
  const subscriptions = [
    watchState(store, selectActiveServerValues, followActiveServer()),
    watchState(store, selectProfileValues, updateStartProfile()),
    watchState(
      store,
      state => [selectTunnelState(state)],
      refreshThroughTunnel(),
    ),
    watchState(store, selectReminderValues, updateReminder()),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
