import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

export interface ProgressOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Lets pending touches and renders run. A resolved promise alone would not, and
 * on Android a timer waits for the next frame and never fires in the background.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    unstable_scheduleCallback(unstable_LowPriority, () => resolve());
  });
}

/**
 * Calls `processItem` for each item, and yields to the event loop after every
 * `batchSize` items. Stops early when `signal` is aborted.
 */
export async function processInBatches<T>(
  items: readonly T[],
  batchSize: number,
  processItem: (item: T) => void,
  { onProgress, signal }: ProgressOptions = {},
): Promise<void> {
  for (
    let start = 0;
    start < items.length && !signal?.aborted;
    start += batchSize
  ) {
    const end = Math.min(start + batchSize, items.length);
    items.slice(start, end).forEach(item => processItem(item));
    onProgress?.(end / items.length);
    if (end < items.length) {
      await yieldToEventLoop();
    }
  }
}

/** Like `items.map(mapItem)`, but yields after every `batchSize` items. */
export async function mapInBatches<T, Result>(
  items: readonly T[],
  batchSize: number,
  mapItem: (item: T) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await processInBatches(items, batchSize, item => results.push(mapItem(item)));
  return results;
}
