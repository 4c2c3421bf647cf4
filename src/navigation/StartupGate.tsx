import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { RecoveryPage } from '../components/RecoveryPage';
import { StorageFailure } from '../components/StorageFailure';
import { useServices } from '../contexts/ServicesContext';
import { useDirectionRestart } from '../hooks/useDirectionRestart';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { setSnapshot } from '../reducers/session/sessionSlice';
import { refreshNotificationPermission } from '../reducers/session/sessionThunks';
import { watchSession } from '../reducers/session/watchSession';
import { startApp } from '../reducers/startup/startupThunks';
import { refreshDueSubscriptions } from '../reducers/subscriptions/refreshThunks';
import type { AppStore } from '../store';
import { RootNavigator } from './RootNavigator';

const useAppStore = useStore.withTypes<AppStore>();

function StartedApp(): ReactNode {
  const store = useAppStore();
  useEffect(() => watchSession(store), [store]);
  // React Native's first start is left to right in every language of the phone.
  const offerRestart = useEffectEvent(useDirectionRestart().offerRestart);
  useEffect(() => void offerRestart(), []);
  useForegroundEffect(() => {
    void store.dispatch(refreshNotificationPermission());
    void store.dispatch(refreshDueSubscriptions());
  });
  return <RootNavigator />;
}

/** Shows the screens once the stored data and the running session are known. */
export function StartupGate(): ReactNode {
  const { tunnel } = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.startup);

  useEffect(() => {
    void dispatch(startApp());
    return tunnel.onState(session => dispatch(setSnapshot(session)));
  }, [dispatch, tunnel]);

  if (status === 'ready') {
    return <StartedApp />;
  }
  return (
    <RecoveryPage>
      {status !== 'loading' && (
        <StorageFailure code={status} onRetry={() => dispatch(startApp())} />
      )}
    </RecoveryPage>
  );
}
