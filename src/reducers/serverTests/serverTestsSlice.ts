import {
  createAction,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Measurements } from '../../lib/servers/measurements';

export type TestFailure =
  | 'no_network'
  | 'network_changed'
  | 'rate_limited'
  | 'speed_unavailable'
  | 'internal_error';

export interface TestProgress {
  phase: 'latency' | 'speed';
  completedCount: number;
  totalCount: number;
  usedBytes: number;
}

interface ServerTestsState {
  /** The stored measurements, which order the list. */
  measurements: Measurements;
  /** Results of the running phase. Only their own rows read them. */
  unsavedMeasurements: Measurements;
  /** These servers are under test until `unsavedMeasurements` has their result. */
  activeServerIds: Record<string, true>;
  /** Null while no test runs. */
  progress: TestProgress | null;
  /** Why the latest test ended early. */
  failure: TestFailure | null;
}

const initialState: ServerTestsState = {
  measurements: {},
  unsavedMeasurements: {},
  activeServerIds: {},
  progress: null,
  failure: null,
};

// The records have up to 20,000 keys. Immer does not traverse a frozen value.
export const serverTestsSlice = createSlice({
  name: 'serverTests',
  initialState,
  reducers: {
    setMeasurements(state, { payload }: PayloadAction<Measurements>) {
      state.measurements = freeze(payload);
    },
    startTestPhase(
      state,
      { payload }: PayloadAction<Pick<TestProgress, 'phase' | 'totalCount'>>,
    ) {
      state.progress = { ...payload, completedCount: 0, usedBytes: 0 };
      state.unsavedMeasurements = {};
    },
    setActiveServers(state, { payload }: PayloadAction<string[]>) {
      state.activeServerIds = freeze(
        Object.fromEntries(payload.map(id => [id, true])),
      );
    },
    addTestResults(state, { payload }: PayloadAction<Measurements>) {
      state.unsavedMeasurements = freeze({
        ...original(state.unsavedMeasurements),
        ...payload,
      });
      const { progress } = state;
      if (progress) {
        progress.completedCount += Object.keys(payload).length;
        // On a metered network, a failed download adds another server to the phase.
        progress.totalCount = Math.max(
          progress.totalCount,
          progress.completedCount,
        );
      }
    },
    discardTestResults(state) {
      state.unsavedMeasurements = {};
    },
    setTestFailure(state, { payload }: PayloadAction<TestFailure | null>) {
      state.failure = payload;
    },
    setUsedBytes(state, { payload }: PayloadAction<number>) {
      if (state.progress) {
        state.progress.usedBytes = payload;
      }
    },
    endTest(state) {
      state.unsavedMeasurements = {};
      state.activeServerIds = {};
      state.progress = null;
    },
  },
});

export const {
  setMeasurements,
  startTestPhase,
  setActiveServers,
  addTestResults,
  discardTestResults,
  setTestFailure,
  setUsedBytes,
  endTest,
} = serverTestsSlice.actions;

export const stopTest = createAction('serverTests/stopTest');
