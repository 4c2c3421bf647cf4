import { processInBatches } from '../../lib/batches';
import { buildProfile } from '../../lib/session/buildProfile';
import { getServerProblem } from '../../lib/validation/serverProblem';
import {
  selectProfileServers,
  selectSelectedGroup,
  selectUsesGroup,
} from '../../selectors/groupSelectors';
import {
  selectCatalogStatus,
  selectSelectedServer,
} from '../../selectors/serverSelectors';
import { selectBackendUrl } from '../../selectors/settingsSelectors';
import type { AppThunk } from '../../store';
import type { SessionProfile } from '../../types/profile';
import { loadServers, runCatalogTransaction } from '../servers/catalogThunks';
import { setStartProfileStale, setStartRefusal } from './sessionSlice';

const SERVERS_PER_BATCH = 100;

/** Loads the selected group, and validates it without blocking the screen. */
function prepareGroup(): AppThunk {
  return async (dispatch, getState) => {
    if (selectCatalogStatus(getState()) !== 'ready') {
      await dispatch(loadServers());
    }
    const servers = selectSelectedGroup(getState()) ?? [];
    await processInBatches(servers, SERVERS_PER_BATCH, getServerProblem);
  };
}

/** Its group is empty while the list is loading. */
export function getCurrentProfile(): AppThunk<SessionProfile> {
  return (
    _dispatch,
    getState,
    { dnsProviders, probeHosts, defaultBackendUrl, i18n },
  ) => {
    const state = getState();
    return buildProfile({
      mode: state.session.snapshot.lastMode,
      ...selectProfileServers(state),
      settings: state.settings,
      routingRevision: state.routing.publishedRevision,
      dnsProviders,
      probeHosts,
      backendUrl: selectBackendUrl(state, defaultBackendUrl),
      language: i18n.language,
      t: i18n.t,
    });
  };
}

export function getProfile(): AppThunk<Promise<SessionProfile>> {
  return async (dispatch, getState) => {
    if (selectUsesGroup(getState())) {
      await dispatch(prepareGroup());
    }
    return dispatch(getCurrentProfile());
  };
}

/** Stores what a start without JavaScript needs. It never interrupts a session. */
export function saveStartProfile(): AppThunk {
  return async (dispatch, _getState, { tunnel }) => {
    try {
      await tunnel.saveStartProfile(await dispatch(getProfile()));
      dispatch(setStartProfileStale(false));
    } catch {
      dispatch(setStartProfileStale(true));
    }
  };
}

/**
 * Applies the selected server and the settings to a running session. It may
 * reconnect, so dispatch it only for a change that the user made.
 */
export function applyProfile(): AppThunk {
  return async (dispatch, _getState, { tunnel }) => {
    const profile = await dispatch(getProfile());
    try {
      await tunnel.update(profile);
    } catch {
      dispatch(setStartRefusal({ mode: profile.mode, code: 'start_failed' }));
    }
  };
}

/**
 * Runs the user's `storeChange` as a transaction. A running session follows it
 * when it changes the selected server.
 */
export function applyServerChange(storeChange: AppThunk): AppThunk {
  return runCatalogTransaction(async (dispatch, getState) => {
    const previousServer = selectSelectedServer(getState());
    await dispatch(storeChange);
    if (selectSelectedServer(getState()) !== previousServer) {
      await dispatch(applyProfile());
    }
  });
}
