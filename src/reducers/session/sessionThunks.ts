import type { AppThunk } from '../../store';
import type { SessionMode } from '../../types/session';
import { updateSettings } from '../settings/settingsThunks';
import { applyProfile, getProfile } from './profileThunks';
import { setNotificationPermission, setStartRefusal } from './sessionSlice';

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
  return async (dispatch, _getState, { tunnel }) => {
    dispatch(setStartRefusal(null));
    try {
      if (!(await tunnel.prepare())) {
        dispatch(setStartRefusal({ mode, code: 'consent_denied' }));
        return;
      }
      await tunnel.start({ ...dispatch(getProfile()), mode });
    } catch {
      dispatch(setStartRefusal({ mode, code: 'start_failed' }));
      return;
    }
    await dispatch(requestNotificationsOnFirstRun());
  };
}

export function stopSession(): AppThunk {
  return (_dispatch, _getState, { tunnel }) => tunnel.stop();
}

/** Retries with the selected server, which a refresh may have replaced. */
export function retrySession(): AppThunk {
  return async (dispatch, _getState, { tunnel }) => {
    await dispatch(applyProfile());
    await tunnel.retry();
  };
}
