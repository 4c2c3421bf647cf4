import { setMaxListeners } from 'node:events';

import { ApiError } from './errors';

/** Leaves 1 s of the app's 5 s timeout for the network. */
const UPSTREAM_DEADLINE_MS = 4000;

/**
 * Runs upstream work and converts its failure to an ApiError. `signal` aborts
 * at the deadline and on completion, which closes every socket bound to it.
 */
export async function runWithDeadline<T>(
  operation: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  const timer = setTimeout(() => controller.abort(), UPSTREAM_DEADLINE_MS);
  try {
    return await operation(controller.signal);
  } catch (error) {
    if (controller.signal.aborted) {
      const message = `no upstream response within ${UPSTREAM_DEADLINE_MS} ms`;
      throw new ApiError('upstream_timeout', message);
    }
    if (error instanceof ApiError) throw error;
    throw new ApiError('upstream_failure', 'the upstream request failed');
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
