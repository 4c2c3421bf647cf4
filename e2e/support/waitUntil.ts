import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const DEFAULT_TIMEOUT_MS = 45_000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<T>(
  description: string | (() => string),
  getValue: () => T | false | undefined | Promise<T | false | undefined>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<T> {
  const deadlineMs = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (Date.now() < deadlineMs);
  const subject = typeof description === 'string' ? description : description();
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${subject}`);
}
