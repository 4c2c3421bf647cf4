import { selectCanStartBeforeLoad } from '../../selectors/groupSelectors';
import type { AppThunk } from '../../store';
import type { SessionMode } from '../../types/session';
import { updateSettings } from '../settings/settingsThunks';
import { applyProfile, getCurrentProfile, getProfile } from './profileThunks';
import {
  cancelPendingStarts,
  setNotificationPermission,
  setStartRefusal,
} from './sessionSlice';

/** Notifications are optional, so a failed call counts as a denial. */
export function refreshNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { notifications }) => {
    const isGranted = await notifications.hasPermission().catch(() => false);
    dispatch(setNotificationPermission(isGranted));
  };
}

/** Asks once, after the first start, so that the answer never delays it. */
function requestNotificationsOnFirstRun(): AppThunk {
  return async (dispatch, getState, { notifications }) => {
    if (getState().settings.preferences.firstRunDone) {
      return;
    }
    const isGranted = await notifications
      .requestPermission()
      .catch(() => false);
    dispatch(setNotificationPermission(isGranted));
    await dispatch(updateSettings('preferences', { firstRunDone: true }));
  };
}

/** Starts `mode`, in place of the other mode if that one is running. */
export function startSession(mode: SessionMode): AppThunk {
  return async (dispatch, getState, { tunnel }) => {
    const { stopCount } = getState().session;
    dispatch(setStartRefusal(null));
    try {
      if (!(await tunnel.prepare())) {
        dispatch(setStartRefusal({ mode, code: 'consent_denied' }));
        return;
      }
      const profile = selectCanStartBeforeLoad(getState())
        ? dispatch(getCurrentProfile())
        : await dispatch(getProfile());
      if (getState().session.stopCount !== stopCount) {
        return;
      }
      await tunnel.start({ ...profile, mode });
    } catch {
      dispatch(setStartRefusal({ mode, code: 'start_failed' }));
      return;
    }
    await dispatch(requestNotificationsOnFirstRun());
  };
}

export function stopSession(): AppThunk {
  return (dispatch, _getState, { tunnel }) => {
    dispatch(cancelPendingStarts());
    return tunnel.stop();
  };
}

/** Retries with the selected server, which a refresh may have replaced. */
export function retrySession(): AppThunk {
  return async (dispatch, _getState, { tunnel }) => {
    await dispatch(applyProfile());
    await tunnel.retry();
  };
}
