import {
  type DiagnoseMessage,
  type DiagnosePayload,
  type QualityBand,
  UNSCORED_MESSAGES,
} from '../../types/toolResult';

export const MAX_SCORE = 100;
const MIN_GOOD_SCORE = 80;
const MIN_FAIR_SCORE = 50;
const LATENCY_THRESHOLD_MS = 50;
const LATENCY_MS_PER_POINT = 5;
const MAX_LATENCY_PENALTY = 40;
const POINTS_PER_LOSS_PCT = 3;
const MAX_LOSS_PENALTY = 30;
export const SLOW_DNS_THRESHOLD_MS = 300;
const DNS_PENALTY = 15;

/** The order breaks ties between equal penalties. */
const FACTORS = ['dns_failure', 'loss', 'latency', 'dns_slow'] as const;

/** Null is a failed check. */
export interface Measurements {
  ip: string | null;
  dnsMs: number | null;
  latencyMs: number | null;
  lossPct: number;
}

export interface Quality {
  score: number;
  band: QualityBand;
  worstFactor: DiagnoseMessage;
}

export function getLatencyPenalty(latencyMs: number | null): number {
  const excessMs = Math.max(0, (latencyMs ?? Infinity) - LATENCY_THRESHOLD_MS);
  return Math.min(MAX_LATENCY_PENALTY, excessMs / LATENCY_MS_PER_POINT);
}

export function getBand(score: number): QualityBand {
  if (score >= MIN_GOOD_SCORE) {
    return 'good';
  }
  return score >= MIN_FAIR_SCORE ? 'fair' : 'poor';
}

export function computeQuality({
  ip,
  dnsMs,
  latencyMs,
  lossPct,
}: Measurements): Quality {
  if (ip === null) {
    return { score: 0, band: 'offline', worstFactor: 'offline' };
  }
  const penalties = {
    dns_failure: dnsMs === null ? DNS_PENALTY : 0,
    loss: Math.min(MAX_LOSS_PENALTY, lossPct * POINTS_PER_LOSS_PCT),
    latency: getLatencyPenalty(latencyMs),
    dns_slow: dnsMs !== null && dnsMs > SLOW_DNS_THRESHOLD_MS ? DNS_PENALTY : 0,
  };
  const totalPenalty = FACTORS.reduce(
    (sum, factor) => sum + penalties[factor],
    0,
  );
  const score = Math.round(MAX_SCORE - totalPenalty);
  const band = getBand(score);
  if (score === MAX_SCORE) {
    return { score, band, worstFactor: 'none' };
  }
  const largestFactor = FACTORS.reduce((largest, factor) =>
    penalties[factor] > penalties[largest] ? factor : largest,
  );
  return {
    score,
    band,
    worstFactor: latencyMs === null ? 'loss' : largestFactor,
  };
}

/** Returns the verdict of `payload` if its score describes the connection. */
export function getScoredVerdict({
  verdict,
}: DiagnosePayload): DiagnosePayload['verdict'] {
  return UNSCORED_MESSAGES.some(message => message === verdict?.message)
    ? undefined
    : verdict;
}
