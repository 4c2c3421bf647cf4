import type { Tool, ToolPayloads, ToolResult } from '../../types/toolResult';
import { getScoredVerdict } from './qualityScore';

export const MAX_RESULTS_PER_TOOL = 200;

const SAVE_CONDITIONS: { [T in Tool]?: (payload: ToolPayloads[T]) => boolean } =
  {
    diagnose: payload => getScoredVerdict(payload) !== undefined,
    dnsLookup: ({ device, backend }) =>
      [device, backend].some(outcome => outcome && 'rcode' in outcome),
  };

/** Returns whether a completed run holds a true measurement. */
export function shouldSaveResult<T extends Tool>({
  tool,
  payload,
}: ToolResult<T>): boolean {
  return SAVE_CONDITIONS[tool]?.(payload) ?? true;
}

/** These tools run on every visit, so only a change of this value is recorded. */
const IDENTITY_GETTERS: {
  [T in Tool]?: (payload: ToolPayloads[T]) => string | null;
} = {
  ipInfo: ({ ip }) => ip,
  wifi: ({ ssid, gateway }) => ssid ?? gateway,
};

/** Returns whether `result` adds nothing to the `latestResult` of its tool. */
export function isRepeatedResult<T extends Tool>(
  result: ToolResult<T>,
  latestResult: ToolResult<T>,
): boolean {
  const getIdentity = IDENTITY_GETTERS[result.tool];
  return (
    getIdentity !== undefined &&
    getIdentity(result.payload) === getIdentity(latestResult.payload)
  );
}
