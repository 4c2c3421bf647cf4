import { METERED_LIMITS } from '../../lib/diagnostics/speedMetrics';
import type { SpeedSample, TransferResult } from '../../types/probes';
import type {
  ChartPoint,
  SpeedTestPayload,
  Transfer,
} from '../../types/toolResult';
import { ProbeError } from '../probeRunner';
import type { ToolContext } from './toolContext';
import { convertBackendErrorCode, ToolError } from './toolError';

export const EMPTY_SPEED_TEST: SpeedTestPayload = {
  series: { ping: [], download: [], upload: [] },
  usedBytes: 0,
};

/** The precision of a chart point, which keeps a stored result small. */
const SIGNIFICANT_DIGIT_COUNT = 4;

function appendSample(
  { series }: SpeedTestPayload,
  { phase, elapsedMs, value, usedBytes }: SpeedSample,
): SpeedTestPayload {
  const point: ChartPoint = [
    elapsedMs,
    Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  ];
  return {
    series: { ...series, [phase]: [...series[phase], point] },
    usedBytes,
  };
}

function convertTransfer(transfer: TransferResult | null): Transfer {
  if (transfer === null) {
    return { mbps: null, loadedLatencyMs: null, isApproximate: false };
  }
  return {
    ...transfer,
    error: transfer.error && convertBackendErrorCode(transfer.error),
  };
}

export async function runSpeedTest({
  probes,
  network,
  backendUrl,
  route,
  signal,
  onProgress,
}: ToolContext<'speedTest'>): Promise<SpeedTestPayload> {
  let progress = EMPTY_SPEED_TEST;
  function onSample(sample: SpeedSample): void {
    progress = appendSample(progress, sample);
    onProgress(progress);
  }

  const request = {
    backendUrl,
    route,
    ...(network.isMetered && METERED_LIMITS),
  };
  const { usedBytes, download, upload, pingMs, jitterMs } = await probes
    .runProbe('speedTest', request, { signal, onSample })
    .catch((error: unknown) => {
      throw error instanceof ProbeError
        ? new ToolError(convertBackendErrorCode(error.code))
        : error;
    });
  return {
    series: progress.series,
    usedBytes,
    summary: {
      pingMs,
      jitterMs,
      download: convertTransfer(download),
      upload: convertTransfer(upload),
    },
  };
}
