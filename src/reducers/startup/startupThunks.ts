import { selectSession } from '../../selectors/sessionSelectors';
import { StorageError } from '../../services/storage/storageError';
import type { AppThunk } from '../../store';
import { loadPublishedRevision } from '../routing/publishThunks';
import { loadSelectedServer } from '../servers/catalogThunks';
import { setSnapshot } from '../session/sessionSlice';
import { refreshNotificationPermission } from '../session/sessionThunks';
import { applyLanguage, loadSettings } from '../settings/settingsThunks';
import { setStartupStatus } from './startupSlice';

function loadSession(): AppThunk {
  return async (dispatch, getState, { tunnel }) => {
    const previousSnapshot = selectSession(getState());
    const snapshot = await tunnel.getSession();
    // A state event can overtake the reply, and events alone end in the latest state.
    if (selectSession(getState()) === previousSnapshot) {
      dispatch(setSnapshot(snapshot));
    }
  };
}

/** Loads only what VPN home needs. The server list and History load later. */
export function startApp(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(applyLanguage(getState().settings.preferences.language));
    try {
      await Promise.all([
        dispatch(loadSettings()),
        dispatch(loadSelectedServer()),
        dispatch(loadPublishedRevision()),
        dispatch(loadSession()),
        dispatch(refreshNotificationPermission()),
      ]);
      dispatch(setStartupStatus('ready'));
    } catch (error) {
      dispatch(
        setStartupStatus(
          error instanceof StorageError ? error.code : 'read_failed',
        ),
      );
    }
  };
}

/** Dispatch this only after the user has confirmed it. */
export function eraseUnreadableData(): AppThunk {
  return (_dispatch, _getState, { documents }) =>
    documents.eraseUnreadableDocuments();
}
