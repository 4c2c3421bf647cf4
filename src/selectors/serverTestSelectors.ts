import type { Measurement, Measurements } from '../lib/servers/measurements';
import type { TestProgress } from '../reducers/serverTests/serverTestsSlice';
import type { RootState } from '../store';

export function selectTestProgress(state: RootState): TestProgress | null {
  return state.serverTests.progress;
}

export function selectIsTestRunning(state: RootState): boolean {
  return selectTestProgress(state) !== null;
}

export function selectIsServerUnderTest(
  state: RootState,
  serverId: string,
): boolean {
  const { activeServerIds, unsavedMeasurements } = state.serverTests;
  return serverId in activeServerIds && !(serverId in unsavedMeasurements);
}

export function selectMeasurement(
  { serverTests }: RootState,
  serverId: string,
): Measurement | undefined {
  return (
    serverTests.unsavedMeasurements[serverId] ??
    serverTests.measurements[serverId]
  );
}

/** Returns a new object on every call, so it is for thunks only. */
export function selectLatestMeasurements({
  serverTests,
}: RootState): Measurements {
  return { ...serverTests.measurements, ...serverTests.unsavedMeasurements };
}
