import { getLatencyIncreaseMs } from '../../../lib/diagnostics/speedMetrics';
import type { SpeedPhase } from '../../../types/probes';
import type { SpeedTestPayload } from '../../../types/toolResult';
import type { Field, TextContext } from '../common/presenter';

export const DIRECTIONS = ['download', 'upload'] as const;
export const PHASES = ['ping', ...DIRECTIONS] as const;

export const PHASE_STYLES = {
  ping: { icon: 'network-ping', color: 'success' },
  download: { icon: 'arrow-downward', color: 'primary' },
  upload: { icon: 'arrow-upward', color: 'upload' },
} as const;

/** Returns the final value of `phase`, or its latest sample in an unfinished run. */
export function getPhaseValue(
  { series, summary }: SpeedTestPayload,
  phase: SpeedPhase,
): number | null | undefined {
  if (!summary) {
    return series[phase].at(-1)?.[1];
  }
  return phase === 'ping' ? summary.pingMs : summary[phase].mbps;
}

function describeMeasurement(
  payload: SpeedTestPayload,
  phase: SpeedPhase,
  formatValue: TextContext['formatNumber'],
  { t }: TextContext,
): Field {
  const label = t(`speedTest.phases.${phase}`);
  const measurement = getPhaseValue(payload, phase);
  if (measurement === null) {
    return { label, value: t('tools.failed') };
  }
  const value = formatValue(measurement);
  const isApproximate =
    phase !== 'ping' && payload.summary?.[phase].isApproximate;
  return {
    label,
    value: isApproximate ? t('speedTest.approximate', { value }) : value,
  };
}

export function describePhase(
  payload: SpeedTestPayload,
  phase: SpeedPhase,
  text: TextContext,
): Field {
  const formatValue = phase === 'ping' ? text.formatMs : text.formatMbps;
  return describeMeasurement(payload, phase, formatValue, text);
}

/** The same with the unit apart from the value, for the gauge and the tiles. */
export function describeReadout(
  payload: SpeedTestPayload,
  phase: SpeedPhase,
  text: TextContext,
): Field & { unit?: string } {
  const { t, formatNumber } = text;
  const unit =
    phase === 'ping' ? t('speedTest.pingUnit') : t('speedTest.rateUnit');
  return {
    ...describeMeasurement(payload, phase, formatNumber, text),
    unit: getPhaseValue(payload, phase) === null ? undefined : unit,
  };
}

export function listDetails(
  { summary, usedBytes }: SpeedTestPayload,
  { t, formatMs, formatBytes }: TextContext,
): Field[] {
  const dataUsed = {
    label: t('speedTest.dataUsed'),
    value: formatBytes(usedBytes),
  };
  if (!summary) {
    return [dataUsed];
  }
  const loadedLatencies = DIRECTIONS.map(direction => {
    const latency = formatMs(summary[direction].loadedLatencyMs);
    const increaseMs = getLatencyIncreaseMs(summary[direction], summary.pingMs);
    return {
      label: t(`speedTest.loadedLatency.${direction}`),
      value:
        increaseMs === null ? latency : `${latency} (+${formatMs(increaseMs)})`,
    };
  });
  return [
    { label: t('tools.jitter'), value: formatMs(summary.jitterMs) },
    ...loadedLatencies,
    dataUsed,
  ];
}

/** Lists the cause of each failed direction. */
export function listFailures(
  { summary }: SpeedTestPayload,
  { t }: TextContext,
): string[] {
  const errorCodes = DIRECTIONS.flatMap(
    direction => summary?.[direction].error ?? [],
  );
  return [...new Set(errorCodes)].map(code => t(`tools.errors.${code}`));
}
