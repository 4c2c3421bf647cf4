import type { Tool, ToolPayloads, ToolResult } from '../../types/toolResult';

export const MAX_RESULTS_PER_TOOL = 200;

const SAVE_CONDITIONS: { [T in Tool]?: (payload: ToolPayloads[T]) => boolean } =
  {
    // That score of 0 describes the backend, not the user's connection.
    diagnose: ({ verdict }) => verdict?.message !== 'backend_unreachable',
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
