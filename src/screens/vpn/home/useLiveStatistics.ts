import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../contexts/ServicesContext';
import { useAppDispatch } from '../../../hooks/useStore';
import { setStatistics } from '../../../reducers/session/sessionSlice';
import type { Unsubscribe } from '../../../types/nativeCore';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Receives statistics only while the user can see them, to save battery. */
export function useLiveStatistics(isRunning: boolean): void {
  const { tunnel } = useServices();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isVisible = isRunning && isFocused && isForeground;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    // The first tick is a second away, and the last one may be hours old.
    void tunnel
      .getSession()
      .then(({ statistics }) => dispatch(setStatistics(statistics)));
    return tunnel.onStats(statistics => dispatch(setStatistics(statistics)));
  }, [dispatch, isVisible, tunnel]);
}
