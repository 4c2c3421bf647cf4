import type { SpeedPhase } from '../../types/probes';
import type { SpeedTestPayload, Transfer } from '../../types/toolResult';

export const METERED_LIMITS = {
  maxDownloadBytes: 70_000_000,
  maxUploadBytes: 30_000_000,
};

const GAUGE_MAX_MBPS = 1000;
const BUFFERBLOAT_THRESHOLD_MS = 100;

/** Maps 0 to GAUGE_MAX_MBPS onto 0 to 1, logarithmically. */
export function getGaugeFraction(mbps: number): number {
  return Math.log1p(mbps) / Math.log1p(GAUGE_MAX_MBPS);
}

/** Returns the last phase that has a sample. */
export function getCurrentPhase({ series }: SpeedTestPayload): SpeedPhase {
  if (series.upload.length > 0) {
    return 'upload';
  }
  return series.download.length > 0 ? 'download' : 'ping';
}

export function getLatencyIncreaseMs(
  { loadedLatencyMs }: Transfer,
  idleLatencyMs: number | null,
): number | null {
  return loadedLatencyMs === null || idleLatencyMs === null
    ? null
    : Math.max(0, loadedLatencyMs - idleLatencyMs);
}

export function hasBufferbloat({ summary }: SpeedTestPayload): boolean {
  return (
    summary !== undefined &&
    [summary.download, summary.upload].some(
      transfer =>
        (getLatencyIncreaseMs(transfer, summary.pingMs) ?? 0) >
        BUFFERBLOAT_THRESHOLD_MS,
    )
  );
}
