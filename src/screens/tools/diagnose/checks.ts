import {
  getBand,
  getLatencyPenalty,
  MAX_SCORE,
  SLOW_DNS_THRESHOLD_MS,
} from '../../../lib/diagnostics/qualityScore';
import { MISSING_VALUE } from '../../../lib/format/formatter';
import type { Tone } from '../../../theme/colors';
import type { DiagnosePayload } from '../../../types/toolResult';
import type { TextContext } from '../common/presenter';

interface CheckOutcome {
  /** Absent while the check has not ended. */
  tone?: Tone;
  value?: string;
  note?: string;
}

export interface Check extends CheckOutcome {
  label: string;
}

/** An IPv6 address is too long for the end of a row. */
function describeIp(ip: string): CheckOutcome {
  return ip.includes(':')
    ? { tone: 'success', note: ip }
    : { tone: 'success', value: ip };
}

function describeDns(
  dnsMs: number,
  { t, formatMs }: TextContext,
): CheckOutcome {
  const value = formatMs(dnsMs);
  return dnsMs > SLOW_DNS_THRESHOLD_MS
    ? { tone: 'warning', value, note: t('diagnose.slow') }
    : { tone: 'success', value };
}

function describeLatency(
  { method, latencyMs, lossPct }: NonNullable<DiagnosePayload['latency']>,
  { t, formatMs, formatPercent }: TextContext,
): CheckOutcome {
  const isSlow = getBand(MAX_SCORE - getLatencyPenalty(latencyMs)) !== 'good';
  return {
    tone: isSlow || lossPct > 0 ? 'warning' : 'success',
    value: formatMs(latencyMs),
    note: t(`diagnose.methods.${method}`, { loss: formatPercent(lossPct) }),
  };
}

/** Lists the checks in the order in which they run. */
export function listChecks(
  { ip, dnsMs, latency }: DiagnosePayload,
  text: TextContext,
): Check[] {
  const { t } = text;

  function createCheck<Value>(
    label: string,
    value: Value | null | undefined,
    describeValue: (value: Value, text: TextContext) => CheckOutcome,
  ): Check {
    if (value === undefined) {
      return { label, value: MISSING_VALUE };
    }
    return value === null
      ? { label, tone: 'error', value: t('tools.failed') }
      : { label, ...describeValue(value, text) };
  }

  return [
    createCheck(t('diagnose.publicIp'), ip, describeIp),
    createCheck(t('diagnose.dns'), dnsMs, describeDns),
    createCheck(
      t('diagnose.latency'),
      latency?.latencyMs === null ? null : latency,
      describeLatency,
    ),
  ];
}
