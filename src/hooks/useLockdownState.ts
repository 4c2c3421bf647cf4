import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { selectSession } from '../selectors/sessionSelectors';
import type { LockdownState } from '../types/session';
import { useForegroundEffect } from './useForegroundEffect';
import { useAppSelector } from './useStore';

/** Android reports the kill switch only while the TUN is open. */
export function useLockdownState(): LockdownState {
  const { tunnel } = useServices();
  const isTunOpen = useAppSelector(state => selectSession(state).isTunOpen);
  const [lockdownState, setLockdownState] = useState<LockdownState>('unknown');
  const readLockdownState = useCallback(
    () => void tunnel.getLockdownState().then(setLockdownState),
    [tunnel],
  );
  useForegroundEffect(readLockdownState);
  useEffect(readLockdownState, [isTunOpen, readLockdownState]);
  return lockdownState;
}
