import { buildProfile } from '../../lib/session/buildProfile';
import {
  selectFailoverServers,
  selectSelectedServer,
} from '../../selectors/serverSelectors';
import { selectBackendUrl } from '../../selectors/settingsSelectors';
import type { AppThunk } from '../../store';
import type { SessionProfile } from '../../types/profile';
import { setStartProfileStale, setStartRefusal } from './sessionSlice';

export function getProfile(): AppThunk<SessionProfile> {
  return (_dispatch, getState, { dnsProviders, defaultBackendUrl, i18n }) => {
    const state = getState();
    return buildProfile({
      mode: state.session.snapshot.lastMode,
      server: selectSelectedServer(state),
      failoverServers: selectFailoverServers(state),
      settings: state.settings,
      dnsProviders,
      backendUrl: selectBackendUrl(state, defaultBackendUrl),
      nowMs: Date.now(),
      language: i18n.language,
      t: i18n.t,
    });
  };
}

/** Stores what a start without JavaScript needs. It never interrupts a session. */
export function saveStartProfile(): AppThunk {
  return async (dispatch, _getState, { tunnel }) => {
    try {
      await tunnel.saveStartProfile(dispatch(getProfile()));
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
    const profile = dispatch(getProfile());
    try {
      await tunnel.update(profile);
    } catch {
      dispatch(setStartRefusal({ mode: profile.mode, code: 'start_failed' }));
    }
  };
}
