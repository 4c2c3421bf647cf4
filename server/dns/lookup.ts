import { setTimeout as delay } from 'node:timers/promises';

import type { Endpoint } from '../config';
import { queryResolver, type DnsQuestion } from './exchange';
import { convertAnswer, type DnsRecord } from './records';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_INTERVAL_MS = 1000;

/** These describe the name. Any other rcode is a failure of the resolver. */
const RESULT_RCODES = ['NOERROR', 'NXDOMAIN', 'SERVFAIL'];

export interface DnsResult {
  records: DnsRecord[];
  rcode: string;
}

async function attemptLookup(
  question: DnsQuestion,
  resolver: Endpoint,
  signal: AbortSignal,
): Promise<DnsResult> {
  const { rcode, answers } = await queryResolver(question, resolver, signal);
  if (!RESULT_RCODES.includes(rcode)) {
    throw new Error(`resolver returned rcode ${rcode}`);
  }
  const records = answers?.flatMap(answer => convertAnswer(answer) ?? []);
  return { records: records ?? [], rcode };
}

/**
 * Returns the first result from `resolvers`, which are tried in rotation. The
 * next attempt starts on failure or after RETRY_INTERVAL_MS, and earlier
 * attempts stay open.
 */
export async function lookupDns(
  question: DnsQuestion,
  resolvers: Endpoint[],
  signal: AbortSignal,
): Promise<DnsResult> {
  const rotation = Array.from({ length: MAX_ATTEMPT_COUNT }, () => resolvers);
  const attempts: Promise<DnsResult>[] = [];
  for (const resolver of rotation.flat().slice(0, MAX_ATTEMPT_COUNT)) {
    attempts.push(attemptLookup(question, resolver, signal));
    const result = await Promise.race([
      Promise.any(attempts).catch(() => null),
      delay(RETRY_INTERVAL_MS, null, { ref: false }),
    ]);
    if (result) return result;
  }
  return Promise.any(attempts);
}
