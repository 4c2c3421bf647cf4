import { ApiError } from '../errors';

const WINDOW_MS = 3_600_000;
const MAX_WINDOW_COUNT = 100_000;
const CONCURRENCY_RETRY_SECONDS = 1;

interface UsageWindow {
  byteCount: number;
  expiresAtMs: number;
}

/** Limits each client's concurrent transfers and bytes per hour. */
export class TransferQuota {
  private readonly transferCounts = new Map<string, number>();
  /** In insertion order, which is also expiry order. */
  private readonly windows = new Map<string, UsageWindow>();

  constructor(
    private readonly maxTransferCount: number,
    private readonly maxBytesPerHour: number,
  ) {}

  /**
   * Admits a transfer or throws `rate_limited`. expectedBytes is checked but
   * not counted. The caller must call endTransfer once after an admission.
   */
  startTransfer(clientKey: string, expectedBytes: number): void {
    const transferCount = this.transferCounts.get(clientKey) ?? 0;
    if (transferCount >= this.maxTransferCount) {
      const message = `the limit is ${this.maxTransferCount} concurrent transfers`;
      throw new ApiError('rate_limited', message, CONCURRENCY_RETRY_SECONDS);
    }
    this.assertCapacity(this.getWindow(clientKey), expectedBytes);
    this.transferCounts.set(clientKey, transferCount + 1);
  }

  /** Counts byteCount, or throws `rate_limited` if it exceeds the quota. */
  countBytes(clientKey: string, byteCount: number): void {
    const window = this.getWindow(clientKey);
    this.assertCapacity(window, byteCount);
    window.byteCount += byteCount;
  }

  endTransfer(clientKey: string): void {
    const transferCount = (this.transferCounts.get(clientKey) ?? 0) - 1;
    if (transferCount > 0) this.transferCounts.set(clientKey, transferCount);
    else this.transferCounts.delete(clientKey);
  }

  private assertCapacity(window: UsageWindow, byteCount: number): void {
    if (window.byteCount + byteCount <= this.maxBytesPerHour) return;
    throw new ApiError(
      'rate_limited',
      `the limit is ${this.maxBytesPerHour} bytes per hour`,
      Math.ceil((window.expiresAtMs - Date.now()) / 1000),
    );
  }

  private getWindow(clientKey: string): UsageWindow {
    const nowMs = Date.now();
    const current = this.windows.get(clientKey);
    if (current && current.expiresAtMs > nowMs) return current;
    this.evictWindows(nowMs);
    const window = { byteCount: 0, expiresAtMs: nowMs + WINDOW_MS };
    this.windows.set(clientKey, window);
    return window;
  }

  private evictWindows(nowMs: number): void {
    for (const [clientKey, { expiresAtMs }] of this.windows) {
      if (expiresAtMs > nowMs && this.windows.size < MAX_WINDOW_COUNT) return;
      this.windows.delete(clientKey);
    }
  }
}
