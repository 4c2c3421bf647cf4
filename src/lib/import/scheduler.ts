export interface ProgressOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Lets pending touches and renders run. A resolved promise alone would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Calls `processItem` for each item, and yields to the event loop after every
 * `batchSize` items. Stops early when `signal` is aborted.
 */
export async function processInBatches<T>(
  items: readonly T[],
  batchSize: number,
  processItem: (item: T) => void,
  { onProgress, signal }: ProgressOptions,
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
