import { isAxiosError } from 'axios';

import type { ProbeErrorCode } from '../types/probes';
import type {
  SubscriptionFailure,
  SubscriptionFailureCode,
} from '../types/subscription';
import { ProbeError } from './probeRunner';

/** Carries no cause, because an HTTP client's error holds the secret URL. */
export class SubscriptionError extends Error {
  constructor(readonly failure: SubscriptionFailure) {
    super(`subscription request failed with code ${failure.code}`);
  }
}

const PROBE_FAILURE_CODES: Partial<
  Record<ProbeErrorCode, SubscriptionFailureCode>
> = {
  no_network: 'no_network',
  timeout: 'timeout',
  response_too_large: 'body_too_large',
};

/** Classifies a request that ended without a complete response. */
export function getTransportFailureCode(
  error: unknown,
): SubscriptionFailureCode {
  if (error instanceof ProbeError) {
    return PROBE_FAILURE_CODES[error.code] ?? 'unreachable';
  }
  // axios has no error code of its own for an exceeded size limit.
  return isAxiosError(error) && error.message.startsWith('maxContentLength')
    ? 'body_too_large'
    : 'unreachable';
}
