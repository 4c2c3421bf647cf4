import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DISCONNECTED_SESSION } from '../../constants/session';
import type {
  SessionMode,
  SessionSnapshot,
  TrafficStatistics,
} from '../../types/session';

/** Why a start ended before the core had a session to report on. */
export interface StartRefusal {
  mode: SessionMode;
  code: 'consent_denied' | 'start_failed';
}

interface SessionSliceState {
  snapshot: SessionSnapshot;
  /** Apart from `snapshot`, so that a tick re-renders only its own readers. */
  statistics: TrafficStatistics;
  startRefusal: StartRefusal | null;
  hasNotificationPermission: boolean;
  /** True while the tile and always-on would start an outdated profile. */
  isStartProfileStale: boolean;
  /** A start that is still being prepared is cancelled when this changes. */
  stopCount: number;
}

const initialState: SessionSliceState = {
  snapshot: DISCONNECTED_SESSION,
  statistics: DISCONNECTED_SESSION.statistics,
  startRefusal: null,
  hasNotificationPermission: false,
  isStartProfileStale: false,
  stopCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSnapshot(state, { payload }: PayloadAction<SessionSnapshot>) {
      state.snapshot = payload;
      state.statistics = payload.statistics;
      if (payload.mode === state.startRefusal?.mode) {
        state.startRefusal = null;
      }
    },
    setStatistics(state, { payload }: PayloadAction<TrafficStatistics>) {
      state.statistics = payload;
    },
    setStartRefusal(state, { payload }: PayloadAction<StartRefusal | null>) {
      state.startRefusal = payload;
    },
    setNotificationPermission(state, { payload }: PayloadAction<boolean>) {
      state.hasNotificationPermission = payload;
    },
    setStartProfileStale(state, { payload }: PayloadAction<boolean>) {
      state.isStartProfileStale = payload;
    },
    cancelPendingStarts(state) {
      state.stopCount += 1;
    },
  },
});

export const {
  setSnapshot,
  setStatistics,
  setStartRefusal,
  setNotificationPermission,
  setStartProfileStale,
  cancelPendingStarts,
} = sessionSlice.actions;
